import { FRAME_MS } from '../../core/audioFormat.js';
import { RENEW_WINDOW_MS, STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { KEPT_SOUND_MS } from '../../core/protocol/sockets.js';

/** A hub reports five times a second, so it is seldom known to lack more than this of what the server has. */
const USUALLY_UNREPORTED_MS = 350;
/** Beyond the hub's buffer: the way there, and the sound card. */
const PLAY_OUT_MARGIN_MS = 500;

/** A bad grade stays this long, so that the label does not flicker. */
const GRADE_HOLD_MS = 4000;

/** Worst first. `gapMs` is sound missing since the last report. */
const GRADES = [
  { name: 'poor', behindMs: 1000, gapMs: 150 },
  { name: 'fair', behindMs: 350, gapMs: 40 },
];

/** How the broadcast is arriving, by the hub's reports. */
export class Reception {
  #report = { level: 0, bufferMs: 0, concealedMs: 0, droppedMs: 0, warnings: [] };
  #behindMs = 0;
  #gradedUntilMs = {};

  /** The frames before this have arrived. */
  arrived = 0;
  /** When the latest of them did. */
  arrivedAtMs = 0;

  get report() {
    return this.#report;
  }

  takeReport(report, sentFrames, nowMs) {
    // On a central call no one hub's link may count against the speaker's.
    const arrived = report.audience ? report.relayed : report.received;
    if (arrived > this.arrived) [this.arrived, this.arrivedAtMs] = [arrived, nowMs];
    this.#behindMs = (sentFrames - this.arrived) * FRAME_MS + report.bufferMs;

    const missingMs = ({ concealedMs, droppedMs }) => concealedMs + droppedMs;
    const gapMs = missingMs(report) - missingMs(this.#report);
    const grade = GRADES.find((limits) => this.#behindMs >= limits.behindMs || gapMs >= limits.gapMs);
    if (grade) this.#gradedUntilMs[grade.name] = nowMs + GRADE_HOLD_MS;
    this.#report = report;
  }

  /** When the hub must have played all that can reach it, if nothing more is sent. */
  surelySilentAtMs({ confirmed, inFlight }, nowMs) {
    const unreportedMs = (confirmed - this.arrived) * FRAME_MS;
    const heldMs = Math.min(KEPT_SOUND_MS, this.#report.bufferMs + unreportedMs + inFlight * FRAME_MS);
    // If the mosque's link has stalled too, the hub takes what waits there for as long as it rides out a stall.
    const arrivesByMs = unreportedMs > USUALLY_UNREPORTED_MS ? nowMs + STALL_TIMEOUT_MS : nowMs;
    return arrivesByMs + heldMs + PLAY_OUT_MARGIN_MS;
  }

  /** Its part of the snapshot. */
  describe(nowMs) {
    const { remainingMs, silentEndsInMs = null, waitingAdhan = null, audience = null } = this.#report;
    return {
      link: GRADES.find(({ name }) => this.#gradedUntilMs[name] > nowMs)?.name ?? 'good',
      behindSec: this.#behindMs > 1000 ? Math.round(this.#behindMs / 1000) : 0,
      minutesLeft: remainingMs > 0 && remainingMs <= RENEW_WINDOW_MS ? Math.ceil(remainingMs / 60_000) : null,
      silentEndsInSec: silentEndsInMs === null ? null : Math.ceil(silentEndsInMs / 1000),
      waitingAdhan,
      audience,
    };
  }
}
