import { constants, open, rename } from 'node:fs/promises';
import { samplesIn, toWholeSamples } from '../../../core/audioFormat.js';
import { Output } from './output.js';
import { BYTES_PER_SAMPLE, WAV_HEADER_BYTES, wavHeader } from '../../../core/wavHeader.js';

/** A WAV file cannot pass 4 GB, and many readers stop at 2. This is a little over three hours. */
const MOST_DATA_BYTES = 2 ** 30;

/** A disk this far behind has stopped. */
const MOST_UNWRITTEN_BYTES = samplesIn(10_000) * BYTES_PER_SAMPLE;

/** Opens a new file, or one that an earlier run wrote, to add to it. Any other file is left as it is. */
async function openToAppend(path) {
  const file = await open(path, constants.O_RDWR | constants.O_CREAT);
  try {
    const { size } = await file.stat();
    const { buffer: header } = await file.read(Buffer.alloc(WAV_HEADER_BYTES), 0, WAV_HEADER_BYTES, 0);
    const format = (bytes) => bytes.subarray(8, WAV_HEADER_BYTES - 4);
    if (size > 0 && !format(header).equals(format(wavHeader(0)))) {
      throw new Error(`${path} exists and is not a 48 kHz mono 16-bit WAV file`);
    }
    const dataBytes = Math.max(0, size - WAV_HEADER_BYTES);
    return { file, dataBytes: dataBytes - (dataBytes % BYTES_PER_SAMPLE) };
  } catch (error) {
    await file.close();
    throw error;
  }
}

/**
 * Stands in for a sound card: writes what it would play, silence included, in real time. The file is valid
 * at every moment. A full one becomes PATH.old, in place of the one before, and a new one begins.
 */
export class WavFile extends Output {
  #path;
  #mostDataBytes;
  #target;
  #openedAtMs = performance.now();
  #unwritten = [];
  #unwrittenBytes = 0;
  #writing = Promise.resolve();

  static async open(path, mostDataBytes = MOST_DATA_BYTES) {
    return new WavFile(path, mostDataBytes, await openToAppend(path));
  }

  constructor(path, mostDataBytes, target) {
    super();
    this.#path = path;
    this.#mostDataBytes = mostDataBytes;
    this.#target = target;
  }

  position() {
    return samplesIn(performance.now() - this.#openedAtMs);
  }

  collect() {
    const played = super.collect();
    if (this.failure) return played;
    this.#unwrittenBytes += played.length * BYTES_PER_SAMPLE;
    if (this.#unwrittenBytes > MOST_UNWRITTEN_BYTES) this.failure = new Error('The disk has stopped');
    if (this.#unwritten.push(Buffer.from(toWholeSamples(played).buffer)) === 1) {
      this.#writing = this.#writing.then(() => this.#append()).catch((error) => (this.failure ??= error));
    }
    return played;
  }

  async drain() {
    this.collect();
    await this.#writing;
  }

  check() {
    return this.drain();
  }

  async close() {
    await this.drain();
    await this.#target.file.close();
  }

  async #append() {
    const bytes = Buffer.concat(this.#unwritten.splice(0));
    this.#unwrittenBytes = 0;
    if (this.#target.dataBytes + bytes.length > this.#mostDataBytes) await this.#startAfresh();
    const { file, dataBytes } = this.#target;
    if (dataBytes === 0) await file.write(wavHeader(0), 0, WAV_HEADER_BYTES, 0);
    const { bytesWritten } = await file.write(bytes, 0, bytes.length, WAV_HEADER_BYTES + dataBytes);
    if (bytesWritten < bytes.length) throw new Error('The disk is full');
    this.#target.dataBytes += bytes.length;
    await file.write(wavHeader(this.#target.dataBytes), 0, WAV_HEADER_BYTES, 0);
    if ((await file.stat()).nlink === 0) throw new Error(`${this.#path} was deleted`);
  }

  async #startAfresh() {
    await this.#target.file.close();
    await rename(this.#path, `${this.#path}.old`);
    this.#target = await openToAppend(this.#path);
  }
}
