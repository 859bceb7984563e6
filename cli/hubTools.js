// An installer's commands under `hub`. They use the installed settings, and take the hub's own flags and variables.
// What they need is loaded by each action, so that the hub itself runs without it.
import { listCards } from '../hub/audio/outputs/cards.js';
import { explain } from './explain.js';
import { withoutAbsentHardware } from './hubFlags.js';
import { rerunWithInstalledSettings, settingsFile } from './installedSettings.js';
import { flag } from './options.js';

async function printDevices() {
  const cards = await listCards();
  if (cards.length === 0) throw new Error('No sound device was found');
  const width = Math.max(...cards.map(({ name }) => name.length));
  for (const { name, description } of cards)
    console.log(process.stdout.isTTY ? `${name.padEnd(width)}  ${description}` : name);
}

/** Without any, a command would report on a hub that it knows nothing of. */
function hardwareSettings(command) {
  const settings = withoutAbsentHardware(command.optsWithGlobals());
  if (['speaker', 'radio', 'ptt', 'relays'].some((name) => settings[name])) return settings;
  throw new Error(
    `No hub settings were found. Use sudo, so that ${settingsFile('hub')} can be read, or give the hub's flags`,
  );
}

async function check(_, command) {
  const { checkHub } = await import('./hubChecks.js');
  const print = (outcome, text) => console.log(`${outcome.padEnd(7)} ${text}`);
  if (!(await checkHub(hardwareSettings(command), print))) process.exitCode = 1;
}

async function unkey(_, command) {
  const { ptt } = hardwareSettings(command);
  if (!ptt) return console.log('This hub has no transmitter to unkey');
  const { unkeyRadio } = await import('../hub/drivers/radio/installerTools.js');
  await unkeyRadio(ptt).catch((cause) => {
    throw new Error(`The transmitter may still be keyed. ${explain(cause)}`, { cause });
  });
  console.log('The transmitter is unkeyed');
}

export function addHubTools(hubCommand) {
  const add = (name, description) =>
    hubCommand
      .command(name)
      .description(description)
      .configureHelp({ showGlobalOptions: true })
      .hook('preAction', () => rerunWithInstalledSettings('hub'));

  add('setup', 'ask for the settings, check the hardware, and install and start the service')
    .addOption(flag('--rigctld <arguments>', 'also keep rigctld running, with these arguments'))
    .option('--key', "key the transmitter as a test, with the receivers' codes and a chime")
    .option('--force', 'install even if a check fails')
    .option('--yes', "ask nothing: take the flags, and today's settings for the rest")
    .action(async (_, command) => (await import('./setup/hubSetup.js')).setUpHub(command));
  hubCommand
    .command('devices')
    .description('list the sound devices that --speaker and --radio can name')
    .action(printDevices);
  add('check', 'check ffmpeg, the server and the hardware, making no sound and switching nothing')
    .option('--sound', 'also play a chime on the speaker output, and with --key on the air')
    .option('--key', "also key the transmitter for a moment, and send the receivers' codes")
    .action(check);
  add('unkey', 'unkey the transmitter, whatever keyed it').action(unkey);
}
