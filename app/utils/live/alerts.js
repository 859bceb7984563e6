// The speaker is looking at the congregation, or the phone is locked, so what matters must be felt.
import { Vibration } from 'react-native';

const WARNING_MS = 300;
const OFF_AIR_PATTERN_MS = [0, 500, 250, 500, 250, 900];

const needsAttention = ({ warning, link, minutesLeft }) => [
  warning === 'silence',
  link === 'stalled',
  minutesLeft !== null,
  minutesLeft !== null && minutesLeft <= 1,
];

/** Vibrates once as each warning begins. */
export function alertOnStatus(before, now) {
  const known = needsAttention(before);
  if (needsAttention(now).some((isOn, index) => isOn && !known[index])) Vibration.vibrate(WARNING_MS);
}

export function alertOffAir() {
  Vibration.vibrate(OFF_AIR_PATTERN_MS);
}
