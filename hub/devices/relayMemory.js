// What the hub remembers of a channel: `{ deviceName, on, byHand, atMs, prayer }`, the last word on its state.
// `atMs` is null for a manual switch made before the clock was trusted.

/** A new device is left as it is found, until a rule or a person says otherwise. */
export const restingMemory = (deviceName, on) => ({ deviceName, on, byHand: true, atMs: 0 });

/**
 * The memory brought up to date with the latest rule event, which is null for a device without rules.
 * It is the same object if nothing has changed, and undefined if there is neither a memory nor an event.
 */
export function updatedMemory(memory, { deviceName, event, nowMs }) {
  if (memory?.byHand) {
    if (memory.atMs === null || memory.atMs > nowMs) return { ...memory, atMs: nowMs };
    if (!event || event.atMs <= memory.atMs) return memory;
  }
  // The rule that switched it is gone, so nothing else would switch it off.
  if (!event) return memory && restingMemory(deviceName, false);
  const isKnown = memory?.atMs === event.atMs && memory.on === event.on;
  return isKnown ? memory : { deviceName, ...event, byHand: false };
}
