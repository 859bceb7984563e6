export const CAIRO = { lat: 30.0444, lng: 31.2357, timezone: 'Africa/Cairo', calcMethod: 'Egypt' };

export const settings = (changes) => ({ ...CAIRO, revision: 0, schedule: [], ...changes });

export const device = (changes) => ({
  name: 'Lights',
  relayChannel: 1,
  rules: [{ prayer: 'dhuhr', enabled: true, onBeforeMin: 10, offAfterMin: 20 }],
  ...changes,
});

/** How many of the replies had each refusal code, with successes under `ok`. */
export function tally(replies) {
  const counts = {};
  for (const { status, code } of replies) {
    const outcome = status < 300 ? 'ok' : code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
