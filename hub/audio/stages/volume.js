import { samplesIn } from '../../../core/audioFormat.js';

/** From silence to full volume takes this long, so that no change clicks. */
const STEP = 1 / samplesIn(200);

/** Follows a volume that may change at any moment. It comes after the limiter, so it also sets the highest peak. */
export class Volume {
  #gain = null;

  /** `wanted()` gives the volume, from 0 to 1. */
  constructor(wanted) {
    this.wanted = wanted;
  }

  /** Scales the block in place. */
  apply(block) {
    const wanted = this.wanted();
    let gain = this.#gain ?? wanted;
    for (let index = 0; index < block.length; index++) {
      if (gain !== wanted) gain = Math.max(gain - STEP, Math.min(gain + STEP, wanted));
      block[index] *= gain;
    }
    this.#gain = gain;
    return block;
  }
}
