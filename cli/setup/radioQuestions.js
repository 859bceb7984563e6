import { spawnSync } from 'node:child_process';
import { parseKeyerSpec } from '../../hub/drivers/specs.js';
import { megahertz, receiversCode } from '../hubFlags.js';
import { NONE } from '../options.js';
import { requireProgram } from '../requireProgram.js';
import { askText, choose, confirm, search } from './prompts.js';
import { askSerialPort, existingDevice } from './serialQuestion.js';

const OWN_RIGCTLD = 'rigctld://127.0.0.1:4532';
const WHICH_PORT = "Which serial adapter is the radio's?";

function askHamlib(...args) {
  requireProgram('rigctld', 'libhamlib-utils');
  return spawnSync('rigctld', args, { encoding: 'utf8' }).stdout;
}

async function askControlledRadio() {
  const models = [...askHamlib('--list').matchAll(/^ *(\d+) +(.+?) {2,}(.+?) {2,}/gm)];
  const choices = models.map(([, model, maker, name]) => [model, `${maker} ${name}`]);
  const model = await search('Which radio? Type to search', choices);
  const port = await askSerialPort(WHICH_PORT);
  const speeds = [4800, 9600, 19_200, 38_400, 57_600, 115_200].map((baud) => [baud, `${baud}`]);
  const baud = await choose("The baud rate that is set in the radio's menu", speeds, 9600);
  const canKeyForData = askHamlib(`--model=${model}`, '--dump-caps').includes('(Mic/Data)');
  const isData =
    canKeyForData && (await confirm('Does the sound go into its rear data or USB socket?', true));
  return {
    ptt: isData ? `${OWN_RIGCTLD}?ptt=data` : OWN_RIGCTLD,
    rigctld: `--model=${model} --rig-file=${port} --serial-speed=${baud}`,
  };
}

/** Hamlib's model 1 stands for a radio that takes no commands. */
const keyedBy = (type, device) => ({
  ptt: OWN_RIGCTLD,
  rigctld: `--model=1 --ptt-type=${type} --ptt-file=${device}`,
});

const keyerSpec = (spec) => parseKeyerSpec(spec) && spec;

async function askGpioKey() {
  const spec = await askText('Its chip and line', 'gpiochip0/17', (text) => keyerSpec(`gpio:${text}`));
  return { ptt: (await confirm('Does a low level key it?', false)) ? `${spec}?active-low` : spec };
}

/** Each resolves to `ptt`, and to the arguments of `rigctld` where the hub is to run one. */
const KEYERS = [
  [askControlledRadio, "By the radio's own commands (CAT)"],
  [async () => keyedBy('RTS', await askSerialPort(WHICH_PORT)), "By a serial adapter's RTS line"],
  [async () => keyedBy('DTR', await askSerialPort(WHICH_PORT)), "By a serial adapter's DTR line"],
  [
    async () => keyedBy('CM108', await askText("The interface's device", '/dev/hidraw0', existingDevice)),
    'By a CM108 sound interface',
  ],
  [askGpioKey, 'By a GPIO pin'],
  [() => ({ ptt: 'always-on' }), 'It is always on'],
  [async () => ({ ptt: await askText('The value for --ptt', '', keyerSpec) }), 'Another way…'],
];

async function askKeyer({ ptt, rigctld }) {
  const asItIs = ptt && [() => ({ ptt, rigctld }), `As now: ${ptt}`, rigctld];
  const askDetails = await choose('How is the transmitter keyed?', [asItIs, ...KEYERS]);
  return { rigctld: undefined, ...(await askDetails()) };
}

const askCode = (what, current) =>
  askText(
    `The code that ${what}, such as dtmf:123# or ccir:12345. Leave it empty for none`,
    current,
    (text) => (text ? receiversCode(text) : undefined),
  );

const withRadio = (question) => (settings) => settings.radio !== NONE && question(settings);

export const RADIO_QUESTIONS = {
  ptt: withRadio(askKeyer),
  frequency: withRadio(async ({ frequency }) => ({
    frequency: await askText("The frequency on the mosque's licence, in MHz", frequency, megahertz),
  })),
  radioOpen: withRadio(async ({ radioOpen }) => ({
    radioOpen: await askCode('opens the receivers', radioOpen),
  })),
  radioClose: withRadio(async ({ radioClose }) => ({ radioClose: await askCode('closes them', radioClose) })),
  key: withRadio(async () => ({
    key: await confirm('Transmit a chime as a test? Every receiver will hear it', false),
  })),
};
