// When one device's automation rules want it on.

const MINUTE_MS = 60_000;

function windowOf(day, { prayer, onBeforeMin, offAfterMin }) {
  const prayerAtMs = Date.parse(day[prayer]);
  return {
    onAtMs: prayerAtMs - onBeforeMin * MINUTE_MS,
    offAtMs: prayerAtMs + offAfterMin * MINUTE_MS,
    onPrayer: prayer,
    offPrayer: prayer,
  };
}

/**
 * Windows that overlap or touch become one, so a relay never clicks off and on between them.
 * @returns {{ onAtMs, offAtMs, onPrayer, offPrayer }[]} in order; on from `onAtMs`, off from `offAtMs`
 */
export function ruleWindows(days, rules) {
  const enabledRules = rules.filter((rule) => rule.enabled);
  const windows = days
    .flatMap((day) => enabledRules.map((rule) => windowOf(day, rule)))
    .filter(({ onAtMs, offAtMs }) => onAtMs < offAtMs)
    .sort((first, second) => first.onAtMs - second.onAtMs);

  const merged = [];
  for (const window of windows) {
    const open = merged[merged.length - 1];
    if (!open || window.onAtMs > open.offAtMs) {
      merged.push(window);
    } else if (window.offAtMs > open.offAtMs) {
      open.offAtMs = window.offAtMs;
      open.offPrayer = window.offPrayer;
    }
  }
  return merged;
}

function eventsOf(windows) {
  return windows.flatMap((window) => [
    { atMs: window.onAtMs, on: true, prayer: window.onPrayer },
    { atMs: window.offAtMs, on: false, prayer: window.offPrayer },
  ]);
}

/** The switching at or last before `nowMs`, as { atMs, on, prayer }, or null. */
export function lastRuleEvent(windows, nowMs) {
  const past = eventsOf(windows).filter(({ atMs }) => atMs <= nowMs);
  return past.pop() ?? null;
}

/** The first switching after `nowMs`, as { atMs, on, prayer }, or null. */
export function nextRuleEvent(windows, nowMs) {
  return eventsOf(windows).find(({ atMs }) => atMs > nowMs) ?? null;
}
