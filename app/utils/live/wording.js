/** The cause of a failed broadcast, in the user's language. */
export const problemText = ({ t, refusalText }, problem) =>
  problem.isLocal ? t(`live.problems.${problem.code}`) : refusalText(problem);

/** What is wrong with a running broadcast, most urgent first, as `{ key, text }`. */
export function warningsOf({ t }, { warning, link, minutesLeft }) {
  const keys = [link === 'stalled' && 'stalled', warning, minutesLeft !== null && 'timeLimit'];
  return keys
    .filter(Boolean)
    .map((key) => ({ key, text: t(`live.warnings.${key}`, { count: minutesLeft ?? 0 }) }));
}
