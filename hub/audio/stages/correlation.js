export function dot(piece, track, at = 0) {
  const length = piece.length;
  // Two sums, so that neither waits for the other.
  let even = length % 2 ? piece[length - 1] * track[at + length - 1] : 0;
  let odd = 0;
  for (let index = 1, from = at | 0; index < length; index += 2) {
    even += piece[index - 1] * track[from + index - 1];
    odd += piece[index] * track[from + index];
  }
  return even + odd;
}

export const rms = (samples) => Math.sqrt(dot(samples, samples) / samples.length);

/**
 * Where `piece` fits `track` best, starting between `from` and `to`, with a score up to 1
 * (normalised cross-correlation). Stretches of the track below `quietRms` match nothing.
 */
export function bestFit(piece, track, from, to, quietRms = 1e-6) {
  const first = Math.max(0, from);
  const last = Math.min(to, track.length - piece.length);
  const ownEnergy = dot(piece, piece);
  const quietEnergy = quietRms ** 2 * piece.length;
  const opening = track.subarray(first, first + piece.length);
  const best = { at: first, score: 0 };
  let energy = dot(opening, opening);
  for (let at = first; at <= last; at++) {
    if (at > first) energy += track[at + piece.length - 1] ** 2 - track[at - 1] ** 2;
    if (energy <= quietEnergy) continue;
    const score = dot(piece, track, at) / Math.sqrt(ownEnergy * (energy + quietEnergy));
    if (score > best.score) Object.assign(best, { at, score });
  }
  return best;
}
