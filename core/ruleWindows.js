// When one device's automation rules want it on. An event is { id, atMs, on, prayer }, and keeps its id when its
// prayer's time is moved.

const MINUTE_MS = 60_000;

function windowOf(day, { prayer, onBeforeMin, offAfterMin }) {
  const event = (on, afterMin) => ({
    id: `${day.date} ${prayer} ${afterMin}`,
    atMs: Date.parse(day[prayer]) + afterMin * MINUTE_MS,
    on,
    prayer,
  });
  return [event(true, -onBeforeMin), event(false, offAfterMin)];
}

/**
 * Windows that overlap or touch become one, so a relay never clicks off and on between them.
 * @returns the windows in order, each as [on event, off event]
 */
export function ruleWindows(days, rules) {
  const enabledRules = rules.filter((rule) => rule.enabled);
  const windows = days
    .flatMap((day) => enabledRules.map((rule) => windowOf(day, rule)))
    .filter(([on, off]) => on.atMs < off.atMs)
    .sort(([first], [second]) => first.atMs - second.atMs);

  const merged = [];
  for (const [on, off] of windows) {
    const open = merged[merged.length - 1];
    if (!open || on.atMs > open[1].atMs) merged.push([on, off]);
    else if (off.atMs > open[1].atMs) open[1] = off;
  }
  return merged;
}

/** The event at or last before `nowMs`, or null. */
export function lastRuleEvent(windows, nowMs) {
  const isPast = ({ atMs }) => atMs <= nowMs;
  return windows.findLast(([on]) => isPast(on))?.findLast(isPast) ?? null;
}

/** The first event after `nowMs`, or null. */
export function nextRuleEvent(windows, nowMs) {
  const isAhead = ({ atMs }) => atMs > nowMs;
  return windows.find(([, off]) => isAhead(off))?.find(isAhead) ?? null;
}
