import { samplesIn } from '../../../core/audioFormat.js';
import { LONGEST_PERIOD, SHORTEST_PERIOD } from '../stages/recentSound.js';
import { LOOK_SAMPLES } from './echoFinder.js';
import { WANDER_SAMPLES } from './echoPath.js';

/** A fourteenth of a semitone for 0.6 s moves the voice by 2.3 ms. */
const HURRY = 0.004;
const HURRIED_LOOKS = 3;

/** A trial lasts this many looks after the first hurried sound has come round. */
const JUDGED_LOOKS = 9;

/** The loudspeaker's echo is heard throughout. A match that goes and comes back is another note's. */
const FAINT_STRENGTH = 3.5;
const LOST_LOOKS = 2;

/** It makes way for a path with this much more evidence. */
const OVERTAKEN = 1.4;

/** A look scores by how much stronger the echo is where it was than where it may have gone. Two cannot decide. */
const CHANCE_STRENGTH = 2.5;
const MOST_SCORE = 4;
const SURE_SCORE = 8.5;

/** Longer than the most delay and the latest echo together. */
const KEPT_LOOKS = Math.ceil(samplesIn(12_000) / LOOK_SAMPLES);

/**
 * Tells the loudspeaker's echo from one that is part of the voice, made by a wall or an effect. It changes the hub's
 * delay a little. The loudspeaker's echo keeps its offset from what was played, and any other moves with the delay.
 */
export class EchoTrial {
  #finder;
  /** The offset of the voice itself at each look, newest first. It changes as the hub's delay does. */
  #voiceOffsets = null;
  #roundSamples = 0;
  #voiceOffsetsBefore;
  #lead = 0;
  #looks = 0;
  #faintLooks = 0;
  #score = 0;
  #direction = -1;

  /** The EchoPath on trial, if any. */
  path = null;

  constructor(finder) {
    this.#finder = finder;
  }

  get hurry() {
    return this.path && this.#looks < HURRIED_LOOKS ? this.#direction * HURRY : 0;
  }

  /** To be told at every look. */
  noteLead(lead) {
    this.#lead = lead;
    const offset = this.#finder.instantOffset + lead;
    this.#voiceOffsets ??= new Float64Array(KEPT_LOOKS).fill(offset);
    this.#voiceOffsets.copyWithin(1, 0)[0] = offset;
  }

  begin(path) {
    this.path = path;
    this.#roundSamples = Math.max(0, this.#lead + path.lagSamples);
    this.#voiceOffsetsBefore = this.#voiceOffsetsOneRoundAgo();
    this.#looks = this.#faintLooks = this.#score = 0;
    // In turn, so that many trials do not use up the buffer.
    this.#direction *= -1;
  }

  /** Takes in the finder's latest look. True ends the trial, and so may false. `likeliest` may be another path. */
  provesOwn(likeliest) {
    const { path } = this;
    const [before, now] = [this.#voiceOffsetsBefore, this.#voiceOffsetsOneRoundAgo()];
    // While the delay has not really changed, this span holds the path itself, which then cannot score.
    const rival = this.#finder.bestMatch(
      path.offset + now.least - before.most - WANDER_SAMPLES,
      path.offset + now.most - before.least + WANDER_SAMPLES,
    );
    const margin = path.strength - Math.max(CHANCE_STRENGTH, rival.strength, this.#periodicStrength());
    this.#score = Math.max(0, this.#score + Math.min(MOST_SCORE, margin));
    const isOwn = this.#score >= SURE_SCORE;
    this.#faintLooks = path.strength < FAINT_STRENGTH ? this.#faintLooks + 1 : 0;
    const isLost = this.#faintLooks === LOST_LOOKS;
    const isOvertaken = ++this.#looks >= HURRIED_LOOKS && likeliest.evidence > path.evidence * OVERTAKEN;
    if (!isOwn && !isLost && !isOvertaken && this.#looks < JUDGED_LOOKS + this.#roundSamples / LOOK_SAMPLES)
      return false;
    this.path = null;
    return isOwn;
  }

  /** A steady note matches at every pitch period, so one may fall on the path by chance. It has equals on both sides. */
  #periodicStrength() {
    const { offset } = this.path;
    const earlier = this.#finder.bestMatch(offset - LONGEST_PERIOD, offset - SHORTEST_PERIOD);
    const later = this.#finder.bestMatch(offset + SHORTEST_PERIOD, offset + LONGEST_PERIOD);
    return Math.min(earlier.strength, later.strength);
  }

  /** For the stretch of voice that the latest look's echo would be an echo of. */
  #voiceOffsetsOneRoundAgo() {
    const offsets = this.#voiceOffsets;
    const at = (looksAgo) => {
      const whole = Math.min(Math.floor(looksAgo), KEPT_LOOKS - 2);
      return offsets[whole] + (offsets[whole + 1] - offsets[whole]) * (looksAgo - whole);
    };
    const ends = [0, 1].map((end) => at(end + this.#roundSamples / LOOK_SAMPLES));
    return { least: Math.min(...ends), most: Math.max(...ends) };
  }
}
