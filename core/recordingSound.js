// How ffmpeg turns a recording into sound: at a hub, and at the server to measure it or to send it to many hubs.
import { SAMPLE_RATE } from './audioFormat.js';
import { RUMBLE_FILTER } from './loudness.js';

/**
 * A mix has a sign for each channel: `+`, `-` for an inverted one, or `.` for one that seems empty. An empty one is
 * added all the same, but does not count towards the average.
 */
export const MIX_PATTERN = /^(?=.*\+)[-+.]{1,64}$/;

/** Right for mono and for ordinary stereo, and plays a file with any number of channels. */
const UNMEASURED_MIX = 'pan=mono|c0<c0+c1';

function mixFilter(mix) {
  if (!mix) return UNMEASURED_MIX;
  const share = 1 / mix.replaceAll('.', '').length;
  const terms = [...mix].map((sign, channel) => `${sign === '-' ? '-' : '+'}${share}*c${channel}`);
  return `pan=mono|c0=${terms.join('')}`;
}

const biquadFilter = ({ b0, b1, b2, a1, a2 }) => `biquad=b0=${b0}:b1=${b1}:b2=${b2}:a0=1:a1=${a1}:a2=${a2}`;

/** A recording is someone's upload: it must not lead ffmpeg to the network, other files or rare demuxers. */
export const inputArguments = ({ path, startSec = 0, endSec = null }) => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', 'mp3,mov,wav'],
  ...(startSec > 0 ? ['-ss', `${startSec}`] : []),
  ...(endSec === null ? [] : ['-t', `${endSec - startSec}`]),
  ...['-i', `file:${path}`],
];

export const soundFilters = ({ mix = null, gainDb = 0, levelling = true }) =>
  [
    // Whole numbers first: one NaN in a floating-point file would silence all that follows it.
    'aformat=sample_fmts=s32',
    mixFilter(mix),
    `aformat=sample_fmts=dbl:sample_rates=${SAMPLE_RATE}`,
    ...(levelling ? [...RUMBLE_FILTER.map(biquadFilter), `volume=${gainDb}dB`] : []),
  ].join(',');

/**
 * ffmpeg's arguments for `{ path, startSec, endSec, gainDb, mix, levelling }`. It writes 48 kHz mono as 32-bit floats,
 * since the gain may take peaks past full scale, which the hub's limiter then turns down.
 */
export const decodingArguments = (recording) => [
  ...['-nostdin', '-v', 'error', ...inputArguments(recording)],
  ...['-map', '0:a:0', '-af', soundFilters(recording), '-f', 'f32le', 'pipe:1'],
];
