import { InvalidArgumentError } from 'commander';
import { parseCode } from '../hub/audio/sources/code.js';
import {
  flag,
  insecureFlag,
  logLevelFlag,
  NONE,
  numberBetween,
  requireFlags,
  serverFlag,
} from './options.js';

const percent = numberBetween(1, 100);
const milliseconds = numberBetween(0, 5000, { whole: true });
export const megahertz = numberBetween(0.1, 10_000);

export function receiversCode(text) {
  if (text === NONE) return text;
  try {
    const { system, digits } = parseCode(text);
    return `${system}:${digits}`;
  } catch (error) {
    throw new InvalidArgumentError(`${error.message}.`);
  }
}

export const hubFlags = [
  serverFlag(),
  flag('--server-key <key>', "the key from the server's operator, with which the hub may pair"),
  flag('--data <dir>', "folder for the hub's identity, state and recordings"),
  flag('--speaker <out>', 'output to the amplifier: default, a device name, or file:PATH'),
  flag('--speaker-volume <percent>', 'the highest volume of that output').argParser(percent).default(100),
  flag('--radio <out>', 'output to the transmitter, in the same form'),
  flag('--radio-volume <percent>', 'the highest volume of that output').argParser(percent).default(100),
  flag('--ptt <keyer>', 'rigctld://HOST:PORT, gpio:CHIP/LINE, always-on or simulated'),
  flag('--frequency <mhz>', "the frequency on the mosque's licence").argParser(megahertz),
  flag('--lead-in <ms>', 'from keying to the first sound').argParser(milliseconds).default(500),
  flag('--tail <ms>', 'from the last sound to unkeying').argParser(milliseconds).default(300),
  flag('--radio-open <code>', 'opens the receivers: dtmf:DIGITS, ccir:DIGITS or zvei:DIGITS').argParser(
    receiversCode,
  ),
  flag('--radio-close <code>', 'closes them, in the same form').argParser(receiversCode),
  flag(
    '--relays <board>',
    'modbus-tcp://HOST:PORT, modbus-rtu-tcp://HOST:PORT, modbus-rtu:DEVICE, gpio:CHIP/LINE,LINE,… or simulated',
  ),
  flag('--relays-active-low', 'the GPIO board switches on when a line is low'),
  flag('--cache-mb <mb>', 'disk space for recordings, beyond which the least played are dropped')
    .argParser(numberBetween(1, 1_000_000))
    .default(2000),
  flag(
    '--trust-clock',
    "take this computer's clock as right without NTP, a hardware clock or a remote server",
  ),
  insecureFlag(),
  logLevelFlag(),
];

/** The settings that mean nothing without a transmitter. */
export const RADIO_SETTINGS = ['radio', 'ptt', 'frequency', 'radioOpen', 'radioClose'];

export function checkRadioFlags(settings) {
  if (!RADIO_SETTINGS.some((name) => settings[name])) return;
  requireFlags(settings, ['radio', 'ptt', 'frequency']);
  if (settings.radio === settings.speaker) throw new Error('--radio and --speaker must be different outputs');
}

/** Takes out each setting that is `none`, and those that go with it. */
export function withoutAbsentHardware(settings) {
  const absent = [
    ...(settings.radio === NONE ? RADIO_SETTINGS : []),
    ...(settings.relays === NONE ? ['relaysActiveLow'] : []),
  ];
  return Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== NONE && !absent.includes(name)),
  );
}
