// `mosque-broadcast` on a clock that its parent can move: by `{ nowMs }` for the time of day, or by `{ skipMs }`
// for time that passes all at once. TEST_CLOCK_OFFSET_MS is how far the time of day starts from the real one.
const [realNow, realUptime] = [Date.now, process.hrtime.bigint];
let offsetMs = Number(process.env.TEST_CLOCK_OFFSET_MS ?? 0);
let skippedMs = 0;

Date.now = () => realNow() + offsetMs + skippedMs;
process.hrtime.bigint = () => realUptime() + BigInt(skippedMs) * 1_000_000n;
process.on('message', ({ nowMs, skipMs = 0 }) => {
  skippedMs += skipMs;
  if (nowMs) offsetMs += nowMs - Date.now();
  process.send({ offsetMs: offsetMs + skippedMs });
});

await import('../../cli/main.js');
