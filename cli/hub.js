import { Command } from 'commander';
import { serverUrl } from '../core/serverAddress.js';
import { raisePriority } from '../hub/audio/priority.js';
import { addHubTools, checkRadioFlags, requireFlags } from './hubTools.js';
import { flag, insecureFlag, logLevelFlag, numberBetween, serverFlag } from './options.js';
import { saveMemory } from './saveMemory.js';
import { startWatchdog } from './watchdog.js';

const percent = numberBetween(1, 100);
const milliseconds = numberBetween(0, 5000, { whole: true });

async function runHub(options) {
  requireFlags(options, ['server', 'data', 'speaker']);
  checkRadioFlags(options);
  const server = serverUrl(options.server, { allowInsecure: options.insecureHttp });

  saveMemory();
  const [{ startHub }, { pino }] = await Promise.all([import('../hub/start.js'), import('pino')]);
  const hub = await startHub({
    ...options,
    server,
    logger: pino({ level: options.logLevel }, process.stderr),
    onPairingCode: (code) => console.log(`Pairing code: ${code}`),
    onPaired: () => console.log('Paired'),
  });
  startWatchdog();
  // Live frames pass through this thread on their way to the playout process.
  raisePriority();

  await new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );
  await hub.close();
  process.exit(0);
}

export const hubCommand = new Command('hub').description("run a mosque's hub").action(runHub);

[
  serverFlag(),
  flag('--data <dir>', "folder for the hub's identity, state and recordings"),
  flag('--speaker <out>', 'output to the amplifier: default, a device name, or file:PATH'),
  flag('--speaker-volume <percent>', 'volume of that output').argParser(percent).default(100),
  flag('--radio <out>', 'output to the transmitter, in the same form'),
  flag('--radio-volume <percent>', 'volume of that output').argParser(percent).default(100),
  flag('--ptt <keyer>', 'rigctld://HOST:PORT, gpio:CHIP/LINE, always-on or simulated'),
  flag('--frequency <mhz>', "the frequency on the mosque's licence").argParser(numberBetween(0.1, 10_000)),
  flag('--lead-in <ms>', 'from keying to the first sound').argParser(milliseconds).default(500),
  flag('--tail <ms>', 'from the last sound to unkeying').argParser(milliseconds).default(300),
  flag('--relays <board>', 'modbus-tcp://HOST:PORT, modbus-rtu:DEVICE, gpio:CHIP/LINE,LINE,… or simulated'),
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
].forEach((option) => hubCommand.addOption(option));

addHubTools(hubCommand);
