const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 5000;

/** How long to wait before dialling again. The jitter keeps a city's hubs from returning in the same instant. */
export function backoffMs(failures, longestMs = LONGEST_DELAY_MS) {
  const ceilingMs = Math.min(longestMs, FIRST_DELAY_MS * 2 ** failures);
  return ceilingMs * (0.5 + Math.random() / 2);
}
