import { FRAME_MS } from '../../../core/audioFormat.js';
import { CONTINUE_MS, STALL_TIMEOUT_MS } from '../../../core/broadcastState.js';

/**
 * Numbered frames from the server. It lasts through all the airings of its broadcast, and sees to it that each
 * frame sounds once and in order, or is counted as lost.
 */
export class LiveSource {
  #request;
  #mayJoinLate;
  #clock;
  #sound = null;
  #onStall;
  #timer;
  #isAddressed = false;
  #lastFrameMs;
  #stallsAtMs;
  #stallCause = 'sender_stalled';
  #losses = { concealedMs: 0, droppedMs: 0 };

  /** The number of the next frame. Null until the first. */
  received = null;

  /** @param request what playout is asked for: `{ source, levelling }` */
  constructor({ request, mayJoinLate, clock }) {
    this.#request = request;
    this.#mayJoinLate = mayJoinLate;
    this.#clock = clock;
    this.#lastFrameMs = clock.uptime();
  }

  get msSinceLastFrame() {
    return this.#clock.uptime() - this.#lastFrameMs;
  }

  get msLeftToContinue() {
    return CONTINUE_MS - this.msSinceLastFrame;
  }

  /** The whole broadcast's, given those of the sound that is playing. */
  lossesWith({ concealedMs = 0, droppedMs = 0 } = {}) {
    return {
      concealedMs: this.#losses.concealedMs + concealedMs,
      droppedMs: this.#losses.droppedMs + droppedMs,
    };
  }

  async open() {
    return this.#request;
  }

  begin(sound, onStall) {
    this.#sound = sound;
    this.#onStall = onStall;
    this.#isAddressed = false;
    this.#expectFrames();
    this.#watchForStall();
  }

  /** Takes no more frames, and plays out those that it has. */
  finish() {
    this.#sound.finish();
    this.#stopTaking();
  }

  close(result) {
    this.#stopTaking();
    this.#losses = this.lossesWith(result);
  }

  /** The frames that follow on the link are this broadcast's, from `sequence` on. */
  expectFrom(sequence) {
    this.#isAddressed = true;
    if (this.#sound) this.#skipTo(sequence);
  }

  /** The frames that follow on the link are another broadcast's. */
  ignoreFrames() {
    this.#isAddressed = false;
  }

  jumpTo(sequence) {
    this.#sound?.jump();
    this.#skipTo(sequence);
  }

  /** Until the next frame, a stall is not the sender's fault. */
  blameLink() {
    this.#stallCause = 'server_lost';
  }

  push({ sequence, packets }) {
    if (!this.#sound || !this.#isAddressed) return;
    // A hub that wakes from a freeze finds old frames on its socket, perhaps before its timers run.
    if (this.#clock.uptime() >= this.#stallsAtMs) return this.#onStall(this.#stallCause);
    this.#skipTo(sequence);
    const fresh = packets.slice(this.received - sequence);
    if (fresh.length === 0) return;
    for (const packet of fresh) this.#sound.push(packet);
    this.received += fresh.length;
    this.#lastFrameMs = this.#clock.uptime();
    this.#expectFrames();
  }

  #stopTaking() {
    this.#sound = null;
    this.#clock.clearTimeout(this.#timer);
  }

  #skipTo(sequence) {
    this.received ??= this.#mayJoinLate ? sequence : 0;
    if (sequence <= this.received) return;
    this.#losses.droppedMs += (sequence - this.received) * FRAME_MS;
    this.received = sequence;
  }

  #expectFrames() {
    this.#stallsAtMs = this.#clock.uptime() + STALL_TIMEOUT_MS;
    this.#stallCause = 'sender_stalled';
  }

  #watchForStall() {
    const leftMs = Math.ceil(this.#stallsAtMs - this.#clock.uptime());
    if (leftMs > 0) this.#timer = this.#clock.setTimeout(() => this.#watchForStall(), leftMs);
    else this.#onStall(this.#stallCause);
  }
}
