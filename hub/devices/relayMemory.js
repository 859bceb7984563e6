// What the hub remembers of a channel, which is the last word on its state: `{ deviceId, deviceName, on, byHand,
// atMs }`, with the `prayer` of a rule's switch, or the `lastEventId` that had passed at a manual one.
// `atMs` is null for a manual switch made before the clock was trusted.
import { boolean, number, object, string } from 'yup';
import { lastRuleEvent } from '../../core/ruleWindows.js';
import { RELAY_CHANNELS } from '../../core/records.js';

const memorySchema = object({
  deviceName: string().defined(),
  on: boolean().required(),
  byHand: boolean().required(),
  atMs: number().defined().nullable(),
}).default(undefined);

export const memoriesSchema = object(
  Object.fromEntries(Array.from({ length: RELAY_CHANNELS }, (_, index) => [index + 1, memorySchema])),
).noUnknown();

const memoryOf = (device, facts) => ({ deviceId: device.id, deviceName: device.name, ...facts });

/** Holds until a rule or a person says otherwise. */
export const restingMemory = (device, on) => memoryOf(device, { on, byHand: true, atMs: 0 });

export function manualMemory(device, on, { windows, nowMs }) {
  return memoryOf(device, { on, byHand: true, atMs: nowMs, lastEventId: lastRuleEvent(windows, nowMs)?.id });
}

/** An event that had passed at the manual switch does not count again when its prayer is moved later. */
function overriddenUntilMs({ atMs, lastEventId }, windows) {
  const passed = windows.flat().find(({ id }) => id === lastEventId);
  return Math.max(atMs, passed?.atMs ?? 0);
}

/** The memory brought up to date with the device's rules. It is the same object if nothing has changed. */
export function updatedMemory(memory, device, { windows, nowMs }) {
  const event = lastRuleEvent(windows, nowMs);
  if (memory.byHand) {
    if (memory.atMs === null || memory.atMs > nowMs)
      return manualMemory(device, memory.on, { windows, nowMs });
    if (!event || event.atMs <= overriddenUntilMs(memory, windows)) return memory;
  }
  // The rule that switched it is gone, so nothing else would switch it off.
  if (!event) return restingMemory(device, false);
  const { on, atMs, prayer } = event;
  return memory.atMs === atMs && memory.on === on
    ? memory
    : memoryOf(device, { on, byHand: false, atMs, prayer });
}
