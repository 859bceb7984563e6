// The first tap of a pair may put another control under the finger: Stop gives way to Go Live. So the second counts
// for nothing. Times are the touches' own, since a busy app may handle them much later.

/** From the lift of one tap to the start of the next. Seeing a new control and choosing to press it takes longer. */
const PAIR_MS = 450;
/** Less than from one control to its neighbour. */
const PAIR_DISTANCE = 44;

let last = null;

const isNearLast = ({ pageX, pageY }) =>
  last !== null && Math.hypot(pageX - last.pageX, pageY - last.pageY) < PAIR_DISTANCE;

/** Returns whether this touch only repeats the tap before it. */
export function touchBegan({ pageX, pageY }, atMs) {
  const isRepeat = isNearLast({ pageX, pageY }) && atMs - last.liftedAtMs < PAIR_MS;
  last = { pageX, pageY, liftedAtMs: -Infinity };
  return isRepeat;
}

/** A touch that has travelled was a swipe, and begins no pair. */
export function touchEnded(place, atMs) {
  if (isNearLast(place)) last.liftedAtMs = atMs;
}

/** For a tap that missed every control, or one that is meant to be repeated. */
export function allowSecondTap() {
  last = null;
}
