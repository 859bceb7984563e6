// Runs test jobs side by side, each `{ name, args, cwd, env }` for Node, and prints each one's output whole.
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

const HUNG_JOB_MS = 10 * 60_000;
/** More failures than this are not the machine's doing. */
const MOST_RUN_ALONE = 3;

function passes({ name, args, cwd, env }) {
  const options = { cwd, env: { ...process.env, ...env }, timeout: HUNG_JOB_MS, maxBuffer: Infinity };
  const startMs = performance.now();
  return new Promise((resolve) =>
    execFile(process.execPath, args, options, (error, stdout, stderr) => {
      const seconds = Math.round((performance.now() - startMs) / 1000);
      console.log(`\n# ${name}: ${error ? 'FAILED' : 'passed'} in ${seconds} s\n${stdout}${stderr}`);
      resolve(!error);
    }),
  );
}

async function failingOf(jobs, atOnce) {
  const outcomes = await pLimit(atOnce).map(jobs, passes);
  return jobs.filter((_, index) => !outcomes[index]);
}

const namesOf = (jobs) => jobs.map(({ name }) => name).join(', ');

/** Rejects if any fails. */
export async function runJobs(jobs) {
  // Much of a test's time is spent listening in real time, so one more than there are cores fits.
  const failedTogether = await failingOf(jobs, availableParallelism() + 1);
  // Other jobs can starve a hub into a real gap in its sound. Alone, a failure is the product's.
  const failed = failedTogether.length > MOST_RUN_ALONE ? failedTogether : await failingOf(failedTogether, 1);
  const passedAlone = failedTogether.filter((job) => !failed.includes(job));
  if (passedAlone.length > 0) console.log(`Passed only when run alone: ${namesOf(passedAlone)}`);
  if (failed.length > 0) throw new Error(`FAILED: ${namesOf(failed)}`);
  console.log(`All ${jobs.length} jobs passed`);
}
