import { msOf, peakOf, samplesIn } from '../../core/audioFormat.js';
import { Feeder } from './feeder.js';
import { openChime } from './sources/chime.js';
import { openFile } from './sources/file.js';
import { openLive } from './sources/live.js';

const SOURCES = { live: openLive, file: openFile, test: openChime };
const REPORT_SAMPLES = samplesIn(200);

const wholeMs = (samples) => Math.round(msOf(samples));

/** One sound in the playout process, from its source to its output. `emit(type, fields)` tells the hub. */
export class Sound {
  #emit;
  #output = null;
  #feeder = null;
  #source = null;
  #stopping = new AbortController();
  #failure = null;
  #isSounding = false;
  #level = 0;
  #reportAt = 0;

  constructor(slot, source, emit) {
    this.slot = slot;
    this.#emit = emit;
    this.opened = this.#open(source);
  }

  async #open(source) {
    const { signal } = this.#stopping;
    try {
      this.#output = await this.slot.acquire();
    } catch (error) {
      return this.#fail('output_lost', error);
    }
    if (signal.aborted) return;
    const [output, feeder] = [this.#output, new Feeder(this.#output, this.slot.volume)];
    const onFailure = (error) => this.#noteFailure('file_unreadable', error);
    try {
      this.#source = await SOURCES[source.kind]({ source, output, feeder, signal, onFailure });
    } catch (error) {
      return this.#fail(source.kind === 'file' ? 'file_unreadable' : 'output_lost', error);
    }
    if (signal.aborted) return this.#source.close?.();
    this.#feeder = feeder;
    this.#emit('ready');
  }

  /** Commands that come before the sound is ready wait for it, in order. */
  async command(type, packet) {
    if (type === 'cut' && !this.#feeder) return this.#end();
    await this.opened;
    if (this.#stopping.signal.aborted) return;
    if (type === 'push') this.#source.push?.(packet);
    else this.#feeder[type]();
  }

  /** Called regularly with what the output played since the last call. */
  tick(played) {
    if (this.#output?.failure) return this.#fail('output_lost', this.#output.failure);
    if (!this.#feeder || this.#stopping.signal.aborted) return;
    this.#source.tick?.();
    this.#feeder.feed();
    const position = this.#output.position();
    if (!this.#isSounding && this.#soundedSamples() > 0) {
      this.#isSounding = true;
      this.#emit('sounding');
    }
    if (this.#source.buffer) this.#report(played, position);
    if (position >= (this.#feeder.endsAt ?? Infinity)) this.#end();
  }

  #report(played, position) {
    this.#level = Math.max(this.#level, peakOf(played));
    if (position < this.#reportAt) return;
    this.#reportAt = position - (position % REPORT_SAMPLES) + REPORT_SAMPLES;
    const report = { level: this.#level, ...this.#source.buffer.state, ...this.#losses() };
    this.#emit('report', { report });
    this.#level = 0;
  }

  #losses() {
    const { decoder, buffer } = this.#source ?? {};
    return {
      concealedMs: wholeMs((this.#feeder?.gapSamples ?? 0) + (decoder?.concealedSamples ?? 0)),
      droppedMs: buffer?.droppedMs ?? 0,
    };
  }

  #soundedSamples() {
    if (this.#feeder?.startsAt == null) return 0;
    const { startsAt, endsAt, lead } = this.#feeder;
    // A gap that is still open is not sound.
    const reached = Math.min(this.#output.position() + Math.min(0, lead), endsAt ?? Infinity);
    return Math.max(0, reached - startsAt);
  }

  get summary() {
    return {
      soundedMs: wholeMs(this.#soundedSamples()),
      delayMs: this.#source?.buffer?.medianDelayMs ?? 0,
      ...this.#losses(),
    };
  }

  #noteFailure(failure, error) {
    if (this.#failure) return;
    this.#failure = failure;
    this.#emit('trouble', { failure, cause: error.message });
  }

  #fail(failure, error) {
    if (this.#stopping.signal.aborted) return;
    this.#noteFailure(failure, error);
    this.#end();
  }

  async #end() {
    if (this.#stopping.signal.aborted) return;
    this.#stopping.abort();
    this.#source?.close?.();
    const { summary } = this;
    if (summary.soundedMs > 0 && !this.#output.failure) await this.#output.drain();
    if (this.#output?.failure) this.#noteFailure('output_lost', this.#output.failure);
    this.#emit('done', { result: { ...summary, failure: this.#failure } });
  }
}
