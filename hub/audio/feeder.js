import { samplesIn } from '../../core/audioFormat.js';
import { Concealer } from './stages/concealer.js';
import { Crossfade, CROSSFADE_SAMPLES, fadeOut } from './stages/crossfade.js';
import { Limiter } from './stages/limiter.js';
import { SampleQueue } from './stages/sampleQueue.js';
import { Volume } from './stages/volume.js';

/** Sound is handed over up to this far ahead, so that it plays on while this process waits for the CPU. */
const AHEAD_SAMPLES = samplesIn(300);

/** The card may read on while we write, so nothing is written closer to it than this. */
const SAFETY_SAMPLES = samplesIn(1);

/** Room for lateness at the start, before any has been measured. */
const START_SAMPLES = samplesIn(15);

/** One late frame tends to be followed by another, so sound resumes with this much in hand. */
const RESUME_SAMPLES = samplesIn(3);

const CUT_SAMPLES = samplesIn(8);

/** Plays on after a jump, until the next frame comes. It is also enough to make a continuation from. */
const KEPT_AT_JUMP_SAMPLES = samplesIn(30);

/**
 * Lays one sound on an output's timeline, whose positions are samples on the card's clock.
 *
 * After the real sound it always writes a made-up continuation, which the next block overwrites if it is in
 * time. So a gap is concealed without this process having to wake for it, and no delay is spent on deciding.
 */
export class Feeder {
  #volume;
  #limiter = new Limiter();
  #queue = new SampleQueue();
  #concealer = new Concealer();
  #crossfade = new Crossfade();
  #begun = false;
  #finishing = false;
  #head = null;
  #endsAt = null;

  /** Where the sound starts on the timeline; null until known. */
  startsAt = null;
  gapSamples = 0;
  droppedSamples = 0;

  /** `volume()` gives the volume that is wanted now, from 0 to 1. */
  constructor(output, volume) {
    this.output = output;
    this.#volume = new Volume(volume);
  }

  /** Samples until the next one added would be heard; negative during a gap. */
  get lead() {
    return this.#queue.length + (this.#head === null ? 0 : this.#head - this.output.position());
  }

  get volume() {
    return this.#volume.wanted();
  }

  get soundedSamples() {
    if (this.startsAt === null) return 0;
    // A gap that is still open is not sound.
    const reached = Math.min(this.output.position() + Math.min(0, this.lead), this.#endsAt ?? Infinity);
    return Math.max(0, reached - this.startsAt);
  }

  get hasEnded() {
    return this.output.position() >= (this.#endsAt ?? Infinity);
  }

  begin() {
    this.#begun = true;
    this.feed();
  }

  add(block) {
    if (this.#finishing) return;
    this.#queue.push(this.#limiter.apply(block));
    this.feed();
  }

  /** Drops the oldest waiting samples. */
  skip(count) {
    const skipped = this.#queue.take(Math.max(count, CROSSFADE_SAMPLES));
    this.#crossfade.leave(this.#volume.apply(skipped.subarray(0, CROSSFADE_SAMPLES)));
    this.droppedSamples += skipped.length;
  }

  /** Drops all that has not been heard yet, and goes on with what is added next. */
  jump() {
    if (this.#finishing) return;
    if (this.#queue.length > 0) this.skip(Infinity);
    const from = this.#earliest();
    const unheard = (this.#head ?? 0) - from;
    if (unheard <= KEPT_AT_JUMP_SAMPLES) return;
    const kept = this.output.read(from, KEPT_AT_JUMP_SAMPLES);
    this.output.write(from + kept.length, new Float32Array(unheard + this.#concealer.continuation.length));
    this.droppedSamples += unheard - kept.length;
    this.#head = from;
    this.#write(kept);
    this.#crossfade = new Crossfade();
    this.#crossfade.leave(this.#concealer.continuation);
  }

  /** Plays out what was added, then ends. */
  finish() {
    this.#finishing = true;
    this.feed();
  }

  /** Fades out now. */
  cut() {
    this.#finishing = true;
    this.#queue.take(Infinity);
    this.#fadeOutAt(this.#earliest(), CUT_SAMPLES);
  }

  /** Moves waiting sound to the output. Call it several times within `AHEAD_SAMPLES`. */
  feed() {
    if (this.#begun && this.#queue.length > 0) this.#writeNext();
    if (this.#finishing && this.#queue.length === 0 && this.#endsAt === null) {
      this.#fadeOutAt(Math.max(this.#head ?? 0, this.#earliest()), CROSSFADE_SAMPLES);
    }
  }

  #earliest() {
    return this.output.position() + SAFETY_SAMPLES;
  }

  #writeNext() {
    const earliest = this.#earliest();
    if (this.#head === null) this.#start(earliest + START_SAMPLES);
    else if (this.#head < earliest) this.#resume(earliest + RESUME_SAMPLES);
    const room = earliest + AHEAD_SAMPLES - this.#head;
    if (room < CROSSFADE_SAMPLES) return;
    this.#write(this.#crossfade.apply(this.#volume.apply(this.#queue.take(room))));
  }

  #write(block) {
    this.output.write(this.#head, block);
    this.#head += block.length;
    this.#concealer.follow(block);
    this.output.write(this.#head, this.#concealer.continuation);
  }

  #start(at) {
    this.#head = this.startsAt = at;
    this.#crossfade.leave(new Float32Array(0));
  }

  #resume(notBefore) {
    const gap = this.#concealer.gapInStep(notBefore - this.#head);
    this.#crossfade.leave(this.#concealer.continuation.subarray(gap));
    this.#concealer.played(gap);
    this.gapSamples += gap;
    this.#head += gap;
  }

  #fadeOutAt(at, length) {
    const written = this.#head === null ? 0 : this.#head + this.#concealer.continuation.length - at;
    if (written > 0) this.output.write(at, fadeOut(this.output.read(at, written), length));
    this.#endsAt = Math.min(this.#endsAt ?? Infinity, at + length);
  }
}
