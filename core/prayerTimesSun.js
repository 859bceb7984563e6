// The adhan library finds a time with one correction step, which can land hours off on days when the sun
// only grazes the altitude sought: the first and last nights of summer twilight, and beside polar days.
// So its answers are checked against the sun's position, and searched for afresh when they miss.

const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAY_MS = 86_400_000;
const TOLERANCE_MS = 5000;
const EARTH_TILT_DEG = 23.44;

/** The sun's centre at sunrise and sunset, allowing for its radius and for refraction. */
export const HORIZON_DEG = -50 / 60;

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** By the usual low-precision solar formulas, good to about a hundredth of a degree. */
export function sunAltitudeDeg({ lat, lng }, atMs) {
  const days = (atMs - J2000_MS) / DAY_MS;
  const anomaly = 357.528 + 0.9856003 * days;
  const longitude = 280.46 + 0.9856474 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const tilt = 23.439 - 0.0000004 * days;
  const siderealTime = 280.46061837 + 360.98564736629 * days + lng;
  const towardsMeridian = cos(siderealTime) * cos(longitude) + sin(siderealTime) * cos(tilt) * sin(longitude);
  const towardsPole = sin(tilt) * sin(longitude);
  return Math.asin(sin(lat) * towardsPole + cos(lat) * towardsMeridian) / RADIANS_PER_DEGREE;
}

/**
 * When the sun passes an altitude between a solar noon and the midnight before or after it.
 * @returns {number} `guessMs` if that is right, else the true instant, or NaN if it never does
 */
export function sunCrossingMs(place, altitudeDeg, { noonMs, midnightMs, guessMs }) {
  const isAbove = (atMs) => sunAltitudeDeg(place, atMs) > altitudeDeg;
  if (!isAbove(noonMs) || isAbove(midnightMs)) return NaN;

  const isOnThisSide = (guessMs - noonMs) * (guessMs - midnightMs) < 0;
  if (isOnThisSide && isAbove(guessMs - TOLERANCE_MS) !== isAbove(guessMs + TOLERANCE_MS)) return guessMs;

  let [aboveMs, belowMs] = [noonMs, midnightMs];
  while (Math.abs(aboveMs - belowMs) > 1000) {
    const middleMs = Math.round((aboveMs + belowMs) / 2);
    if (isAbove(middleMs)) aboveMs = middleMs;
    else belowMs = middleMs;
  }
  return belowMs;
}

/** The share of midsummer's day that the sun spends below an altitude; 0 if it never gets so low. */
export function midsummerShareBelow(lat, altitudeDeg) {
  const cosHourAngle =
    (sin(altitudeDeg) - sin(Math.abs(lat)) * sin(EARTH_TILT_DEG)) / (cos(lat) * cos(EARTH_TILT_DEG));
  return 1 - Math.acos(Math.max(-1, cosHourAngle)) / Math.PI;
}
