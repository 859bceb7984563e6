// The thread that copies one card's timeline to ALSA, a period at a time. It ends when told to, or by throwing.
// At real-time priority a loop that never waits would take a core from the whole machine, so every path here waits.
import { parentPort, workerData } from 'node:worker_threads';
import { samplesIn } from '../../../../core/audioFormat.js';
import { CARD_PRIORITY } from '../../priority.js';
import { BufferSize } from './bufferSize.js';
import { CHANNELS, Pcm, setRealTimePriority, Underrun } from './library.js';

/** How soon the order to close is seen while the card stands still. */
const WAIT_MS = 100;

/** Resizing empties the card, so it waits for a silence of this length. */
const SILENCE_SAMPLES = samplesIn(10_000);

/** A device that takes this much more than twice what it could have played has no clock, as ALSA's `null` has none. */
const RACING_SAMPLES = samplesIn(2000);

const { name, ring, taken, periodsPlayed, isClosing } = workerData;
const size = new BufferSize();
const pcm = new Pcm(name);
let position = 0;

const rest = () => Atomics.wait(isClosing, 0, 0, 1);

/** Fills `frames` from the timeline, the same sound in every channel. Returns whether it is silence. */
function readPeriod(frames) {
  const count = frames.length / CHANNELS;
  const from = position % ring.length;
  let isSilent = true;
  for (let index = 0; index < count; index++) {
    const sample = Math.max(-32768, Math.min(32767, Math.round(ring[(from + index) % ring.length] * 32768)));
    for (let channel = 0; channel < CHANNELS; channel++) frames[index * CHANNELS + channel] = sample;
    isSilent &&= sample === 0;
  }
  return isSilent;
}

/** Plays with one size of buffer, until that should shrink or the card runs dry. */
function play() {
  const { bufferSamples, periodSamples } = pcm.prepare(size.ms);
  parentPort.postMessage({ bufferSamples });
  const frames = new Int16Array(periodSamples * CHANNELS);
  const fullAt = position + bufferSamples;
  const startMs = performance.now();
  let silentFrom = position;
  while (!Atomics.load(isClosing, 0)) {
    if (!pcm.waitForRoom(WAIT_MS)) continue;
    if (!readPeriod(frames)) silentFrom = position;
    const written = pcm.write(frames);
    position += written;
    Atomics.store(taken, 0, BigInt(position));
    const excess = position - fullAt - 2 * samplesIn(performance.now() - startMs);
    if (excess > RACING_SAMPLES) throw new Error('This device does not play sound in real time');
    if (written === 0) rest();
    // Even a dead card takes the first bufferful.
    else if (position > fullAt && excess <= 0) Atomics.add(periodsPlayed, 0, 1);
    if (position - silentFrom < SILENCE_SAMPLES) continue;
    if (size.shrinkIfCalm(performance.now())) return;
    silentFrom = position;
  }
}

setRealTimePriority(CARD_PRIORITY);
try {
  while (!Atomics.load(isClosing, 0)) {
    try {
      play();
    } catch (error) {
      if (!(error instanceof Underrun)) throw error;
      // The timeline stood still with the card, so the sound goes on from the first sample that was not played.
      size.noteUnderrun(performance.now());
      rest();
    }
  }
} finally {
  pcm.close();
}
