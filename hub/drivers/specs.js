// Reads the values of --ptt and --relays into plain descriptions of the hardware.
import { RELAY_CHANNELS } from '../../core/records.js';
import { plainText } from '../../core/typed.js';

const RIGCTLD_PORT = 4532;
const MODBUS_PORT = 502;

function wholeNumber(name, text, min, max) {
  if (/^\d+$/.test(text.trim()) && text >= min && text <= max) return Number(text);
  throw new Error(`${name} must be a whole number from ${min} to ${max}`);
}

function oneOf(name, text, choices) {
  if (choices.includes(text)) return text;
  throw new Error(`${name} must be one of ${choices.join(', ')}`);
}

/** What may follow the question mark, as `name: [key, value when left out, parser]`. */
const SETTINGS = {
  unit: ['unitId', 1, (text) => wholeNumber('unit', text, 0, 255)],
  channels: ['channelCount', RELAY_CHANNELS, (text) => wholeNumber('channels', text, 1, RELAY_CHANNELS)],
  baud: ['baudRate', 9600, (text) => wholeNumber('baud', text, 1200, 921_600)],
  parity: ['parity', 'none', (text) => oneOf('parity', text, ['none', 'even', 'odd'])],
  'stop-bits': ['stopBits', 1, (text) => wholeNumber('stop-bits', text, 1, 2)],
  ptt: ['ptt', 'on', (text) => oneOf('ptt', text, ['on', 'mic', 'data'])],
  'active-low': [
    'activeLow',
    false,
    (text) => oneOf('active-low', text || 'true', ['true', 'false']) === 'true',
  ],
};

function readSettings(query, allowedNames) {
  const given = new URLSearchParams(query.toLowerCase());
  const unknownName = [...given.keys()].find((name) => !allowedNames.includes(name));
  if (unknownName !== undefined) throw new Error(`it has no setting "${unknownName}"`);
  return Object.fromEntries(
    allowedNames.map((name) => {
      const [key, fallback, parse] = SETTINGS[name];
      return [key, given.has(name) ? parse(given.get(name).trim()) : fallback];
    }),
  );
}

function readHost(address, defaultPort) {
  const match = /^\/\/(?:\[([\da-f:.]+)\]|([\w.-]+))(?::(\d+))?\/?$/i.exec(address);
  if (!match) throw new Error('the address is not HOST:PORT');
  const port = match[3] ? wholeNumber('the port', match[3], 1, 65_535) : defaultPort;
  return { host: (match[1] ?? match[2]).toLowerCase(), port };
}

function readLines(address, maxCount) {
  const match = /^(?:\/dev\/)?(\w[\w.-]*)\/([^/]+)$/.exec(address);
  if (!match) throw new Error('it needs a chip and a line, such as gpiochip0/17');
  const lines = match[2].split(',').map((text) => wholeNumber('a line', text, 0, 1023));
  if (lines.length > maxCount) throw new Error(`it takes at most ${maxCount} line${maxCount > 1 ? 's' : ''}`);
  if (new Set(lines).size < lines.length) throw new Error('a line is given twice');
  // One spelling for each chip, by which a later process finds who holds its lines.
  return { chip: /^\d+$/.test(match[1]) ? `gpiochip${match[1]}` : match[1], lines };
}

function readPath(address) {
  if (!address) throw new Error('it needs a serial device, such as /dev/serial/by-id/NAME');
  return { path: address };
}

function readNothing(address) {
  if (address) throw new Error('it takes no address');
  return {};
}

const KEYERS = {
  rigctld: {
    form: 'rigctld://HOST:PORT',
    read: (address) => readHost(address, RIGCTLD_PORT),
    settings: ['ptt'],
  },
  gpio: { form: 'gpio:CHIP/LINE', read: (address) => readLines(address, 1), settings: ['active-low'] },
  'always-on': { form: 'always-on', read: readNothing },
  simulated: { form: 'simulated', read: readNothing },
};

const BOARDS = {
  'modbus-tcp': {
    form: 'modbus-tcp://HOST:PORT',
    read: (address) => readHost(address, MODBUS_PORT),
    settings: ['unit', 'channels'],
  },
  'modbus-rtu-tcp': {
    form: 'modbus-rtu-tcp://HOST:PORT',
    read: (address) => readHost(address, MODBUS_PORT),
    settings: ['unit', 'channels'],
  },
  'modbus-rtu': {
    form: 'modbus-rtu:DEVICE',
    read: readPath,
    settings: ['unit', 'channels', 'baud', 'parity', 'stop-bits'],
  },
  gpio: {
    form: 'gpio:CHIP/LINE,LINE,…',
    read: (address) => readLines(address, RELAY_CHANNELS),
    settings: ['active-low'],
  },
  simulated: { form: 'simulated', read: readNothing, settings: ['channels'] },
};

function parseSpec(spec, kinds, noun) {
  const [, name, address, query] = /^([^:?]*):?([^?]*)\??(.*)$/s.exec(plainText(spec));
  const kind = name.toLowerCase();
  if (!Object.hasOwn(kinds, kind)) {
    const forms = Object.values(kinds).map(({ form }) => form);
    throw new Error(`"${spec}" is not a ${noun}. Give one of: ${forms.join('  ')}`);
  }
  const { form, read, settings = [] } = kinds[kind];
  try {
    return { kind, ...read(address.trim()), ...readSettings(query, settings) };
  } catch (cause) {
    const hint = settings.length > 0 ? `, then if needed "?" and any of: ${settings.join(', ')}` : '';
    throw new Error(`"${spec}" is not a ${noun}: ${cause.message}. Give ${form}${hint}`, { cause });
  }
}

export const parseKeyerSpec = (spec) => parseSpec(spec, KEYERS, 'way to key a transmitter');
export const parseBoardSpec = (spec) => parseSpec(spec, BOARDS, 'relay board');
