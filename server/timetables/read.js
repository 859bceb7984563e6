import { fork } from 'node:child_process';
import { Refusal } from '../../core/refusal.js';
import { MAX_TIMETABLE_BYTES } from '../../core/timetable.js';

const READER = new URL('./readerProcess.js', import.meta.url);
const HEAP_MB = 96;
const TIME_LIMIT_MS = 30_000;

/**
 * Reads a CSV or xlsx file, or pasted rows. It does so in a process of its own, so that no live frame waits for it,
 * and a small file that unpacks to gigabytes ends only that process.
 *
 * @param options { settings, today, wanted? }, as `interpretRows` takes them
 */
export async function readTimetable(bytes, options) {
  if (bytes.length > MAX_TIMETABLE_BYTES) throw new Refusal('timetable_too_large');
  const reader = fork(READER, {
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT_MS,
  });
  return new Promise((resolve, reject) => {
    reader.on('message', ({ result, refusal, error }) =>
      result ? resolve(result) : reject(error ?? Refusal.fromJSON(refusal)),
    );
    reader.on('close', (code, signal) =>
      reject(
        signal ? new Refusal('timetable_too_large') : new Error(`The timetable reader ended with ${code}`),
      ),
    );
    reader.on('error', reject);
    reader.send({ bytes, ...options });
  });
}
