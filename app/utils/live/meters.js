import { Animated, Platform } from 'react-native';

const FLOOR_DB = -54;
/** A meter jumps up and sinks back, so that syllables can be followed by eye. */
const FALL_PER_STEP = 0.06;

/** Where a peak stands on a decibel scale from 0 to 1. */
export const meterPosition = (peak) => Math.min(1, Math.max(0, 1 - (20 * Math.log10(peak)) / FLOOR_DB));

function createMeter() {
  let shown = 0;
  const position = new Animated.Value(0, { useNativeDriver: Platform.OS !== 'web' });
  return {
    /** An Animated value from 0 to 1, which moves views without drawing their screen again. */
    position,
    show(peak) {
      shown = Math.max(meterPosition(peak), shown - FALL_PER_STEP);
      position.setValue(shown);
    },
    reset() {
      shown = 0;
      position.setValue(0);
    },
  };
}

export const METERS = { microphone: createMeter(), hub: createMeter() };

export function resetMeters() {
  for (const meter of Object.values(METERS)) meter.reset();
}
