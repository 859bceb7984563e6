// The tones that open and close the receivers of a central call system.
import { SAMPLE_RATE, samplesIn } from '../../../core/audioFormat.js';
import { plainText } from '../../../core/typed.js';

const MOST_DIGITS = 16;

/** Two thirds of the limiter's ceiling, which is the share of a transmitter's deviation that decoders expect. */
const PEAK = 0.56;

const EDGE_SAMPLES = samplesIn(2);

/** A receiver acts on a code only once it has heard it end, and would cut the first word. */
const AFTER_MS = 200;

const DTMF_KEYS = '123A456B789C*0#D';
const DTMF_ROWS_HZ = [697, 770, 852, 941];
const DTMF_COLUMNS_HZ = [1209, 1336, 1477, 1633];

/** Tones follow each other with no gap, so a digit that comes again is sent as the repeat tone, E. */
const selectiveCall = (toneMs, tonesHz) => ({
  keys: '0123456789ABCDE',
  toneMs,
  gapMs: 0,
  spell: (digits) => digits.replace(/(.)\1/g, '$1E'),
  chordOf: (key) => [tonesHz[key]],
});

const SYSTEMS = {
  dtmf: {
    keys: DTMF_KEYS,
    toneMs: 100,
    gapMs: 80,
    spell: (digits) => digits,
    chordOf: (key) => [DTMF_ROWS_HZ[key >> 2], DTMF_COLUMNS_HZ[key % 4]],
  },
  ccir: selectiveCall(
    100,
    [1981, 1124, 1197, 1275, 1358, 1446, 1540, 1640, 1747, 1860, 2400, 930, 2247, 991, 2110],
  ),
  zvei: selectiveCall(
    70,
    [2400, 1060, 1160, 1270, 1400, 1530, 1670, 1830, 2000, 2200, 2800, 810, 970, 885, 2600],
  ),
};

/** Reads a code such as `dtmf:12#` as the source that sounds it, or throws an Error that says what is wrong. */
export function parseCode(text) {
  const [, name, digits] = /^(\w+):(.+)$/.exec(plainText(text).replace(/[\s-]/g, '').toUpperCase()) ?? [];
  const system = name?.toLowerCase();
  if (!Object.hasOwn(SYSTEMS, system)) throw new Error('A code is dtmf:DIGITS, ccir:DIGITS or zvei:DIGITS');
  const { keys, spell, gapMs } = SYSTEMS[system];
  const stranger = [...digits].find((digit) => !keys.includes(digit));
  if (stranger) throw new Error(`${name} has no "${stranger}". Its digits are ${[...keys].sort().join('')}`);
  if (digits.length > MOST_DIGITS) throw new Error(`A code has at most ${MOST_DIGITS} digits`);
  if (gapMs === 0 && spell(digits).includes('EE'))
    throw new Error('E is the repeat tone, and cannot follow a repeat');
  return { kind: 'code', system, digits };
}

export function codeDurationMs({ system, digits }) {
  const { toneMs, gapMs } = SYSTEMS[system];
  return digits.length * (toneMs + gapMs) - gapMs + AFTER_MS;
}

function tone(chordHz, lengthMs) {
  const length = samplesIn(lengthMs);
  return new Float32Array(length).map((_, index) => {
    const edge = Math.min(1, index / EDGE_SAMPLES, (length - index) / EDGE_SAMPLES);
    const wave = chordHz.reduce((sum, hz) => sum + Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE), 0);
    return (PEAK * edge * wave) / chordHz.length;
  });
}

export function openCode({ source: { system, digits }, feeders }) {
  const { keys, toneMs, gapMs, spell, chordOf } = SYSTEMS[system];
  const stepSamples = samplesIn(toneMs + gapMs);
  const code = new Float32Array(samplesIn(codeDurationMs({ system, digits })));
  [...spell(digits)].forEach((digit, place) =>
    code.set(tone(chordOf(keys.indexOf(digit)), toneMs), place * stepSamples),
  );
  for (const feeder of feeders) {
    feeder.add(code);
    feeder.finish();
  }
  return {};
}
