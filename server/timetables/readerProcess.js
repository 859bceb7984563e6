// Reads one timetable for read.js, and ends.
import { Refusal } from '../../core/refusal.js';
import { interpretRows } from './interpret.js';
import { readRows } from './rows.js';

const MAX_UNZIPPED_BYTES = 48 * 1024 * 1024;

// What is unzipped lies outside the heap, and so outside its limit.
setInterval(
  () => process.memoryUsage().arrayBuffers > MAX_UNZIPPED_BYTES && process.kill(process.pid),
  5,
).unref();

process.once('message', async ({ bytes, ...options }) => {
  try {
    process.send({ result: interpretRows(await readRows(bytes), options) });
  } catch (error) {
    process.send(error instanceof Refusal ? { refusal: error.toJSON() } : { error });
  }
});
