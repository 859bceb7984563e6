export const powerOf = (decibels) => 10 ** (decibels / 10);

export const amplitudeOf = (decibels) => 10 ** (decibels / 20);

export const decibelsOf = (power) => 10 * Math.log10(power);
