/** Sound waiting its turn, put in and taken out in blocks of any size. */
export class SampleQueue {
  #blocks = [];
  length = 0;

  push(block) {
    if (block.length > 0) this.#blocks.push(block);
    this.length += block.length;
  }

  /** Removes and returns the oldest `count` samples, or all if there are fewer. */
  take(count) {
    const taken = new Float32Array(Math.min(count, this.length));
    for (let filled = 0; filled < taken.length;) {
      const [block] = this.#blocks;
      const piece = block.subarray(0, taken.length - filled);
      taken.set(piece, filled);
      filled += piece.length;
      if (piece.length === block.length) this.#blocks.shift();
      else this.#blocks[0] = block.subarray(piece.length);
    }
    this.length -= taken.length;
    return taken;
  }
}
