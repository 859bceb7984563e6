// The broadcast state machine. The hub runs it; the app reads it to know which buttons work, and why not.
import { mayCallFollowers, mayCommand, maySetVolume, mayStop } from './permissions.js';

export const CONNECT_TIMEOUT_MS = 15_000;
export const STALL_TIMEOUT_MS = 10_000;
/** For this long after its last frame, a broken broadcast may be continued. */
export const CONTINUE_MS = 30_000;
export const LIVE_LIMIT_MS = 90 * 60_000;
export const LIVE_WARNING_MS = 5 * 60_000;
/** With this much of the limit left, the speaker may start the next 90 minutes. */
export const RENEW_WINDOW_MS = 15 * 60_000;
/** A live broadcast with no voice for this long is a forgotten microphone. */
export const SILENCE_LIMIT_MS = 10 * 60_000;
export const SILENCE_WARNING_MS = 60_000;

/**
 * state → event → next state. The adhan and a centre's call need nobody at the mosque, so they also start in
 * `error`, and end with `fail` to bring that error back.
 */
export const TRANSITIONS = {
  idle: { start: 'connecting', adhanDue: 'connecting', centreCalls: 'connecting' },
  connecting: { liveReady: 'live', playReady: 'playing', end: 'idle', fail: 'error' },
  live: { end: 'idle', fail: 'error' },
  playing: { end: 'idle', fail: 'error' },
  error: { acknowledge: 'idle', resume: 'connecting', adhanDue: 'connecting', centreCalls: 'connecting' },
};

export const STATES = Object.keys(TRANSITIONS);

function allows(state, event) {
  return event in TRANSITIONS[state];
}

export function transition(state, event) {
  if (!allows(state, event)) throw new Error(`"${event}" cannot happen while ${state}`);
  return TRANSITIONS[state][event];
}

export function whyNotStart(hub) {
  if (hub.broadcastState === 'error') return 'unacknowledged_error';
  if (!allows(hub.broadcastState, 'start')) return 'busy';
  return hub.switchingMode ? 'switching_mode' : null;
}

function whyNotStop(hub, member) {
  // The speaker's Stop ends the right to continue. Anyone else ends it by acknowledging.
  if (hub.error?.continuable && hub.error.userId === member.userId) return null;
  if (!allows(hub.broadcastState, 'end')) return 'nothing_on_air';
  if (mayStop(member, hub.broadcast)) return null;
  return hub.broadcast.userId ? 'not_your_broadcast' : 'not_permitted';
}

function whyNotAcknowledge(hub, member, { errorAt }) {
  if (!allows(hub.broadcastState, 'acknowledge')) return 'nothing_to_acknowledge';
  return errorAt && errorAt !== hub.error.at ? 'another_error' : null;
}

const STATE_RULES = {
  goLive: whyNotStart,
  play: whyNotStart,
  soundTest: whyNotStart,
  setMode: whyNotStart,
  stop: whyNotStop,
  acknowledge: whyNotAcknowledge,
  setVolume: (hub, member, { output }) =>
    maySetVolume(member, hub.broadcast, output) ? null : 'not_permitted',
  setDevice: (hub) => (hub.hardware.relays === 'none' ? 'no_relays' : null),
  putDayTable: () => null,
};

/**
 * The refusal code that `member` would get for `command` from a hub with this status, or null if it may run.
 * `args` are the command's, as far as they are known.
 */
export function whyNot(command, hub, member, args = {}) {
  if (!member) return 'not_a_member';
  if (!mayCommand(member, command)) return 'not_permitted';
  if (args.to && !mayCallFollowers(member, command)) return 'not_permitted';
  if (!hub?.online) return 'hub_unreachable';
  return STATE_RULES[command](hub, member, args);
}
