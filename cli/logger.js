/** The JSON log on standard error. It is loaded late, so that commands without a log start sooner. */
export async function openLogger(level) {
  // Output that cannot be written, as on a full disk, is dropped. pino's own destination would retry it for ever
  // when the process exits.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  const { pino } = await import('pino');
  return pino({ level }, process.stderr);
}
