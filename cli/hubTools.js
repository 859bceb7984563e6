// An installer's commands under `hub`. They take the hub's own flags and variables.
import { execFile } from 'node:child_process';
import { access, constants } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { Refusal } from '../core/refusal.js';
import { listCards } from '../hub/audio/outputs/cards.js';

const loadAudio = () => import('../hub/audio/index.js');
const loadRadioTools = () => import('../hub/drivers/radio/installerTools.js');

const explain = (error) =>
  error instanceof Refusal && error.cause ? `${error.message}: ${error.cause.message}` : error.message;

async function printDevices() {
  const names = (await listCards()).map(({ name }) => name);
  if (names.length === 0) throw new Error('No sound device was found');
  console.log(names.join('\n'));
}

async function checkFfmpeg() {
  await promisify(execFile)('ffmpeg', ['-version']).catch((cause) => {
    throw cause.code === 'ENOENT'
      ? new Error('It is not installed; recordings cannot play', { cause })
      : cause;
  });
}

async function checkOutput(output, target, { withSound }) {
  // Opening a file output would wipe what it holds.
  if (target.startsWith('file:')) return access(dirname(target.slice('file:'.length)), constants.W_OK);

  const audio = await (await loadAudio()).openAudio({ outputs: { [output]: { target } } });
  try {
    await audio.check(output);
    if (!withSound) return;
    const sound = audio.prepare({ outputs: [output], source: { kind: 'test' } });
    await sound.ready;
    sound.begin();
    const { failure } = await sound.done;
    if (failure) throw new Refusal(failure);
  } finally {
    await audio.close();
  }
}

async function checkKeyer({ ptt, frequency, key }) {
  const { checkRadio, testKeying } = await loadRadioTools();
  await checkRadio(ptt, frequency);
  if (key) await testKeying(ptt, frequency);
}

async function checkRelays({ relays, relaysActiveLow }) {
  const { openRelayBoard } = await import('../hub/drivers/index.js');
  // Not closed: that would let go of GPIO lines that a running hub holds.
  await openRelayBoard(relays, { activeLow: relaysActiveLow }).check();
}

// Not commander's own mandatory options, which the installer's subcommands would then need too.
export function requireFlags(options, names) {
  const missing = names.filter((name) => options[name] === undefined);
  if (missing.length > 0) throw new Error(`Also give ${missing.map((name) => `--${name}`).join(' and ')}`);
}

export function checkRadioFlags(options) {
  if (!options.radio && !options.ptt && !options.frequency) return;
  requireFlags(options, ['radio', 'ptt', 'frequency']);
  if (options.radio === options.speaker) throw new Error('--radio and --speaker must be different outputs');
}

/** What to check, as [label, function]. */
function listChecks(options) {
  const { speaker, radio, ptt, frequency, relays, sound } = options;
  return [
    ['ffmpeg', checkFfmpeg],
    speaker && [`speaker ${speaker}`, () => checkOutput('speaker', speaker, { withSound: sound })],
    (radio || ptt || frequency) && ['radio flags', () => checkRadioFlags(options)],
    radio && [`radio ${radio}`, () => checkOutput('radio', radio, { withSound: false })],
    ptt && [`ptt ${ptt}`, () => checkKeyer(options)],
    relays && [`relays ${relays}`, () => checkRelays(options)],
  ].filter(Boolean);
}

async function checkAll(options) {
  for (const [label, check] of listChecks(options)) {
    try {
      await check();
      console.log(`ok      ${label}`);
    } catch (error) {
      console.log(`FAILED  ${label}: ${explain(error)}`);
      process.exitCode = 1;
    }
  }
  for (const name of ['speaker', 'ptt', 'relays']) {
    if (!options[name]) console.log(`skipped ${name}: --${name} is not set`);
  }
}

async function unkey({ ptt }) {
  if (!ptt) return console.log('This hub has no transmitter to unkey');
  const { unkeyRadio } = await loadRadioTools();
  await unkeyRadio(ptt).catch((cause) => {
    throw new Error(`The transmitter may still be keyed. ${explain(cause)}`, { cause });
  });
  console.log('The transmitter is unkeyed');
}

export function addHubTools(hubCommand) {
  const withHubOptions = (action) => (_, command) => action(command.optsWithGlobals());
  const add = (name, description) =>
    hubCommand
      .command(name)
      .description(description)
      .configureHelp({ showGlobalOptions: name !== 'devices' });

  add('devices', 'list the sound devices that --speaker and --radio can name').action(printDevices);
  add('check', 'check ffmpeg and each configured driver, making no sound and switching nothing')
    .option('--sound', 'also play a chime on the speaker output')
    .option('--key', 'also key the transmitter for a second')
    .action(withHubOptions(checkAll));
  add('unkey', 'unkey the transmitter, whatever keyed it').action(withHubOptions(unkey));
}
