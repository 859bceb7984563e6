import { msOf, peakOf, samplesIn } from '../../core/audioFormat.js';
import { Feeder } from './feeder.js';
import { openChime } from './sources/chime.js';
import { openCode } from './sources/code.js';
import { openFile } from './sources/file.js';
import { LiveSource } from './sources/live.js';

/**
 * A source adds its samples to each of `feeders`, a set that loses the feeder of an output that is lost.
 * It may have `push(packet)`, `jump()`, `tick(played, feeder)`, `report(feeder)`, `figures(feeder)` and `close()`.
 */
const SOURCES = {
  live: LiveSource.open,
  stream: LiveSource.open,
  file: openFile,
  test: openChime,
  code: openCode,
};

const REPORT_SAMPLES = samplesIn(200);

const wholeMs = (samples) => Math.round(msOf(samples));

/** One sound in the playout process, from its source to its outputs. `emit(type, fields)` tells the hub. */
export class Sound {
  #emit;
  #opened;
  #source = null;
  #feederOf = new Map();
  #feeders = new Set();
  /** The feeder that figures are taken from: the loudspeakers' while they work, since a microphone may hear them. */
  #main = null;
  #stopping = new AbortController();
  #failure = null;
  #isSounding = false;
  #level = 0;
  #unreportedSamples = REPORT_SAMPLES;

  /** @param outputs a list of `{ name, slot, volume() }` */
  constructor({ outputs, source, levelling }, emit) {
    this.#emit = emit;
    this.#opened = this.#openOutputs(outputs).then(() => this.#openSource(source, levelling));
  }

  get #isOver() {
    return this.#stopping.signal.aborted;
  }

  async #openOutputs(outputs) {
    const results = await Promise.allSettled(outputs.map(({ slot }) => slot.acquire()));
    outputs.forEach(({ name, volume }, index) => {
      if (results[index].value) this.#feederOf.set(name, new Feeder(results[index].value, volume));
    });
    this.#feeders = new Set(this.#feederOf.values());
    this.#chooseMain();
    results.forEach(({ reason }, index) => reason && this.#lose(outputs[index].name, reason));
  }

  async #openSource(source, levelling) {
    if (this.#isOver) return;
    try {
      this.#source = await SOURCES[source.kind]({
        source,
        levelling,
        feeders: this.#feeders,
        signal: this.#stopping.signal,
        onFailure: (failure, error) => this.#noteFailure(failure, error),
      });
    } catch (error) {
      return this.#fail(source.kind === 'file' ? 'file_unreadable' : 'output_lost', error);
    }
    if (this.#isOver) this.#source.close?.();
    else this.#emit('ready');
  }

  /** Commands that come before the sound is ready wait for it, in order. */
  async command(type, argument) {
    if (type === 'cut' && !this.#source) return this.#end();
    await this.#opened;
    if (this.#isOver) return;
    if (type === 'push' || type === 'jump') this.#source[type]?.(argument);
    else if (type === 'dropOutput') this.#drop(argument, new Error('Its last output was given up'));
    else for (const feeder of this.#feeders) feeder[type]();
  }

  /** Called regularly with what each output, by name, played since the last call. */
  tick(playedBy) {
    for (const [name, { output }] of this.#feederOf) if (output.failure) this.#lose(name, output.failure);
    if (!this.#source || this.#isOver) return;
    const played = playedBy[this.#main.name];
    const feeders = [...this.#feeders];
    this.#source.tick?.(played, this.#main.feeder);
    for (const feeder of feeders) feeder.feed();
    if (!this.#isSounding && this.#main.feeder.soundedSamples > 0) {
      this.#isSounding = true;
      this.#emit('sounding');
    }
    if (this.#source.report) this.#report(played);
    if (feeders.every((feeder) => feeder.hasEnded)) this.#end();
  }

  get summary() {
    const figures = this.#source?.figures?.(this.#main.feeder);
    const { soundedSamples = 0, gapSamples = 0 } = this.#main?.feeder ?? {};
    return {
      soundedMs: wholeMs(soundedSamples),
      delayMs: 0,
      concealedMs: wholeMs(gapSamples),
      droppedMs: 0,
      ...figures,
    };
  }

  #report(played) {
    this.#level = Math.max(this.#level, peakOf(played));
    this.#unreportedSamples += played.length;
    if (this.#unreportedSamples < REPORT_SAMPLES) return;
    this.#unreportedSamples %= REPORT_SAMPLES;
    this.#emit('report', { report: { level: this.#level, ...this.#source.report(this.#main.feeder) } });
    this.#level = 0;
  }

  #chooseMain() {
    const [name] = this.#feederOf.has('speaker') ? ['speaker'] : this.#feederOf.keys();
    if (name) this.#main = { name, feeder: this.#feederOf.get(name) };
  }

  #lose(name, error) {
    this.#drop(name, error);
    if (!this.#isOver) this.#emit('outputLost', { output: name, cause: error.message });
  }

  #drop(name, error) {
    const feeder = this.#feederOf.get(name);
    feeder?.cut();
    this.#feeders.delete(feeder);
    this.#feederOf.delete(name);
    this.#chooseMain();
    if (this.#feeders.size === 0) this.#fail('output_lost', error);
  }

  #noteFailure(failure, error) {
    if (this.#failure) return;
    this.#failure = failure;
    this.#emit('trouble', { failure, cause: error.message });
  }

  #fail(failure, error) {
    if (this.#isOver) return;
    this.#noteFailure(failure, error);
    this.#end();
  }

  async #end() {
    if (this.#isOver) return;
    this.#stopping.abort();
    this.#source?.close?.();
    const { summary } = this;
    const outputs = [...this.#feeders].map(({ output }) => output);
    if (summary.soundedMs > 0) await Promise.all(outputs.map((output) => output.failure ?? output.drain()));
    if (outputs.length > 0 && outputs.every(({ failure }) => failure))
      this.#noteFailure('output_lost', outputs[0].failure);
    this.#emit('done', { result: { ...summary, failure: this.#failure } });
  }
}
