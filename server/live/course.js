import { CONTINUE_MS } from '../../core/broadcastState.js';
import { COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { COMMAND_TIMEOUT_MS } from '../hubs/hubLink.js';

const FOLLOWER_WAIT_MS = 5000;
/** A sender that has dialled again is told to send after this long, whether or not a hub is ready. */
const RESUME_WAIT_MS = 1000;
/** When the centre's hub ends a call for one of these, it ends everywhere. Any other failure is that hub's own. */
const ENDS_A_CALL = ['stopped', 'time_limit', 'nobody_spoke', 'permission_withdrawn'];
/** A follower must not log a fault of the centre's hub as its own. */
const CENTRE_FAILED = { type: 'liveLost', cause: 'centre_failed' };

const failure = (cause) => ({ reason: cause, error: new Refusal(cause).toJSON() });

// An ending has the `lastWord` for the hubs, and the `ended` for the senders once those are quiet.
export const failedEnding = (cause) => ({ lastWord: { type: 'liveLost', cause }, ended: failure(cause) });
export const stoppedEnding = ({ skipAdhan, stoppedByName }) => ({
  lastWord: { type: 'liveStop', skipAdhan },
  ended: { reason: 'stopped', error: null, stoppedByName },
});

/** The rules of a broadcast on the server: from its Roll, whom to invite, what to tell the speaker, and when it ends. */
export class Course {
  /** A hub has taken it from this relay. */
  isAccepted = false;
  /** What the senders were last told: null, `onAir` or `broken`. */
  standing = null;
  ending = null;
  #roll;
  #isResumed;
  #isContinuable;
  #startedAtMs;
  #soundedAtMs = performance.now();

  constructor(roll, { resume, continuable }, startedAtMs) {
    this.#roll = roll;
    this.#isResumed = resume;
    this.#isContinuable = continuable;
    this.#startedAtMs = startedAtMs;
  }

  /** How long a hub that is called now may take to hear of it. The first has only what is left of the request's time. */
  get msToJoin() {
    return COMMAND_DEADLINE_MS - (this.isAccepted || this.#isResumed ? 0 : this.#ageMs);
  }

  /** Nothing may sound after the speaker has been told that it ended. */
  get isOver() {
    if (!this.ending) return false;
    const isBeyondReach = !this.#isContinuable && this.#roll.own.state === 'away';
    return this.#roll.isQuiet || isBeyondReach || this.#isGivenUp;
  }

  /** The centre's hub must take a call before a follower may begin it, and after the end no hub begins. */
  wanted(hubIds) {
    const isFirst = (entry) => entry === this.#roll.own && entry.state === 'invited';
    const mayBegin = (entry) => !this.ending && (this.isAccepted || isFirst(entry));
    return this.#roll
      .absent(hubIds)
      .filter((entry) => (entry.hasJoined ? this.#isContinuable : mayBegin(entry)));
  }

  /** Brings `standing` up to date with the hubs, and returns the ending that they call for, if any. */
  review() {
    const { own } = this.#roll;
    if (this.#ageMs > COMMAND_TIMEOUT_MS) this.#roll.giveUpOnInvited();
    const isSounding = this.#roll.count('sounding') > 0;
    if (isSounding) this.#soundedAtMs = performance.now();
    const hasStarted = this.standing !== null || this.#isResumed;

    if (own.state === 'ended' && (!hasStarted || ENDS_A_CALL.includes(own.cause) || this.#roll.isQuiet)) {
      const { cause: reason, error, stoppedByName } = own;
      return {
        lastWord: error ? CENTRE_FAILED : { type: 'liveStop' },
        ended: { reason, error, stoppedByName },
      };
    }
    if (own.state === 'away' && !(hasStarted && this.#isContinuable)) {
      // Until its deadline, an unanswered command may still arrive and be carried out.
      const mayYetStart = !own.hasJoined && this.msToJoin >= 0;
      return mayYetStart ? null : { lastWord: CENTRE_FAILED, ended: failure('hub_unreachable') };
    }
    if (this.#isGivenUp) return failedEnding(own.cause ?? 'connect_timeout');

    // It may have been stopped at the centre meanwhile, and then no follower is to get another word.
    if (this.#isResumed && own.state === 'invited' && this.#isAboutToResume) return null;
    if (hasStarted ? isSounding : this.#isReady) this.standing = 'onAir';
    else if (hasStarted && this.#isContinuable && !this.#isAboutToResume) this.standing = 'broken';
    return null;
  }

  /** The fields of `ended`. A Stop is not a clean end if the one mosque did not play the last words. */
  farewell(unheardMs) {
    const { own, size } = this.#roll;
    const ended = { ...this.ending.ended, droppedMs: own.droppedMs };
    if (size > 1 || ended.error || !own.hasJoined) return ended;
    if (own.state === 'ended') return { ...ended, reason: own.cause, error: own.error };
    const cause = this.#isContinuable ? 'server_lost' : 'hub_unreachable';
    return { ...failure(cause), droppedMs: own.droppedMs + unheardMs };
  }

  get #ageMs() {
    return performance.now() - this.#startedAtMs;
  }

  /** No hub has sounded for that long, or one has gone on for that long after the end. */
  get #isGivenUp() {
    return performance.now() - this.#soundedAtMs > CONTINUE_MS;
  }

  get #isReady() {
    const isWaiting = this.#ageMs < FOLLOWER_WAIT_MS && this.#roll.count('invited', 'connecting') > 0;
    return this.#roll.own.state === 'sounding' && !isWaiting;
  }

  get #isAboutToResume() {
    return this.standing === null && this.#ageMs < RESUME_WAIT_MS && this.#roll.own.state !== 'away';
  }
}
