const POLL_MS = 5_000;
const CHANGING_POLL_MS = 500;
const STORING_POLL_MS = 1_000;

/** After two polls without an answer, the last status no longer counts as the present. */
export const STATUS_LIFETIME_MS = 2 * POLL_MS + 2_000;

/** Every 5 s, and sooner when the hub is known to be about to change state. */
export function pollIntervalMs(hub) {
  if (!hub?.online) return POLL_MS;
  const { broadcast } = hub;
  const isStoringSettings = hub.hasSettings === false && troublesOf(hub).length === 0;
  if (isStoringSettings && !broadcast) return STORING_POLL_MS;
  const isChanging = hub.switchingMode || broadcast?.ending || hub.error?.continuable;
  if (hub.broadcastState === 'connecting' || isChanging) return CHANGING_POLL_MS;
  if (hub.broadcastState !== 'playing' || !broadcast.durationSec) return POLL_MS;
  const remainingMs = broadcast.durationSec * 1000 - broadcast.elapsedMs;
  return Math.min(POLL_MS, Math.max(CHANGING_POLL_MS, remainingMs));
}

/** How long a broadcast has been on air, counted on from the status without comparing two machines' clocks. */
export function elapsedSec(broadcast, receivedAtMs, nowMs) {
  const seconds = ((broadcast.elapsedMs ?? 0) + Math.max(0, nowMs - receivedAtMs)) / 1000;
  return Math.min(seconds, broadcast.durationSec || Infinity);
}

/** The error that must be acknowledged before anything starts, or null. */
export const standingError = (hub) => (hub?.online && hub.broadcastState === 'error' ? hub.error : null);

/** A hub that is too old to connect has a trouble too, so these count while it is offline. */
export const troublesOf = (hub) => hub?.troubles ?? [];

/** A transmitter that may still be keyed jams its frequency and can burn out, and an outdated hub takes no command. */
const URGENT = ['radio_not_unkeyed', 'hub_outdated'];

export const urgentTrouble = (hub) => troublesOf(hub).find(({ code }) => URGENT.includes(code));
