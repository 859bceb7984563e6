/** Arithmetic on numbers near the smallest is very slow, and a filter's state decays to them in digital silence. */
const NEGLIGIBLE = 1e-20;

/** A chain of second-order sections, each `{ b0, b1, b2, a1, a2 }`. */
export class Filter {
  #sections;
  #state;

  constructor(sections) {
    this.#sections = sections;
    this.#state = new Float64Array(2 * sections.length);
  }

  /** Filters the next block in place. */
  apply(block) {
    const state = this.#state;
    for (let place = 0; place < state.length; place += 2) {
      const { b0, b1, b2, a1, a2 } = this.#sections[place / 2];
      let first = state[place];
      let second = state[place + 1];
      for (let index = 0; index < block.length; index++) {
        const input = block[index];
        const output = b0 * input + first;
        first = b1 * input - a1 * output + second;
        second = b2 * input - a2 * output;
        block[index] = output;
      }
      const isAtRest = Math.abs(first) + Math.abs(second) < NEGLIGIBLE;
      state[place] = isAtRest ? 0 : first;
      state[place + 1] = isAtRest ? 0 : second;
    }
    return block;
  }
}
