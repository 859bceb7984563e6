const POLL_MS = 5_000;
const CHANGING_POLL_MS = 500;

/** After two polls without an answer, the last status no longer counts as the present. */
export const STATUS_LIFETIME_MS = 2 * POLL_MS + 2_000;

/** Every 5 s, and sooner when the hub is known to be about to change state. */
export function pollIntervalMs(hub) {
  if (!hub?.online) return POLL_MS;
  const { broadcast } = hub;
  if (hub.broadcastState === 'connecting' || hub.switchingMode || broadcast?.ending) return CHANGING_POLL_MS;
  if (hub.broadcastState !== 'playing' || !broadcast.durationSec) return POLL_MS;
  const remainingMs = broadcast.durationSec * 1000 - broadcast.elapsedMs;
  return Math.min(POLL_MS, Math.max(CHANGING_POLL_MS, remainingMs));
}

/** How long a broadcast has been on air, counted on from the status without comparing two machines' clocks. */
export function elapsedSec(broadcast, receivedAtMs, nowMs) {
  const seconds = ((broadcast.elapsedMs ?? 0) + Math.max(0, nowMs - receivedAtMs)) / 1000;
  return Math.min(seconds, broadcast.durationSec || Infinity);
}
