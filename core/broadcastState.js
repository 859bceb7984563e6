// The broadcast state machine. The hub runs it; the app reads it to know which buttons work, and why not.
import { mayCommand, mayStop } from './permissions.js';

export const CONNECT_TIMEOUT_MS = 15_000;
export const STALL_TIMEOUT_MS = 10_000;
export const LIVE_LIMIT_MS = 90 * 60_000;
export const LIVE_WARNING_MS = 5 * 60_000;

/** state → event → next state. After an adhan that began in `error`, `fail` brings that error back. */
export const TRANSITIONS = {
  idle: { start: 'connecting', adhanDue: 'connecting' },
  connecting: { liveReady: 'live', playReady: 'playing', end: 'idle', fail: 'error' },
  live: { end: 'idle', fail: 'error' },
  playing: { end: 'idle', fail: 'error' },
  error: { acknowledge: 'idle', adhanDue: 'connecting' },
};

export const STATES = Object.keys(TRANSITIONS);

export function allows(state, event) {
  return event in TRANSITIONS[state];
}

export function transition(state, event) {
  if (!allows(state, event)) throw new Error(`"${event}" cannot happen while ${state}`);
  return TRANSITIONS[state][event];
}

function whyNotStart(hub) {
  if (hub.broadcastState === 'error') return 'unacknowledged_error';
  if (!allows(hub.broadcastState, 'start')) return 'busy';
  return hub.switchingMode ? 'switching_mode' : null;
}

function whyNotStop(hub, member) {
  if (!allows(hub.broadcastState, 'end')) return 'nothing_on_air';
  if (mayStop(member, hub.broadcast)) return null;
  return hub.broadcast.kind === 'adhan' ? 'not_permitted' : 'not_your_broadcast';
}

const STATE_RULES = {
  goLive: whyNotStart,
  play: whyNotStart,
  soundTest: whyNotStart,
  setMode: whyNotStart,
  stop: whyNotStop,
  acknowledge: (hub) => (allows(hub.broadcastState, 'acknowledge') ? null : 'nothing_to_acknowledge'),
  setDevice: (hub) => (hub.hardware.relays === 'none' ? 'no_relays' : null),
  putDayTable: () => null,
};

/** The refusal code that `member` would get for `command` from a hub with this status, or null if it may run. */
export function whyNot(command, hub, member) {
  if (!member) return 'not_a_member';
  if (!mayCommand(member, command)) return 'not_permitted';
  if (!hub?.online) return 'hub_unreachable';
  return STATE_RULES[command](hub, member);
}
