import { Command } from 'commander';
import { serverUrl } from '../core/serverAddress.js';
import { raisePriority } from '../hub/audio/priority.js';
import { parseCode } from '../hub/audio/sources/code.js';
import { checkRadioFlags, hubFlags, withoutAbsentHardware } from './hubFlags.js';
import { addHubTools } from './hubTools.js';
import { openLogger } from './logger.js';
import { requireFlags } from './options.js';
import { writePairingNote } from './pairingNote.js';
import { saveMemory } from './saveMemory.js';
import { startWatchdog } from './watchdog.js';

function tellInstaller(data) {
  let lastLine;
  function tell(line, note) {
    // A refused hub keeps dialling.
    if (line === lastLine) return;
    lastLine = line;
    if (line) console.log(line);
    writePairingNote(data, note);
  }
  return {
    onRefused: ({ code, message }) => tell(`The server refused: ${message}`, { refusal: { code, message } }),
    onPairingCode: (code) => tell(`Pairing code: ${code}`, { code }),
    onPaired: () => console.log('Paired'),
    onLinked: () => tell('', { isPaired: true }),
  };
}

async function runHub(options) {
  const settings = withoutAbsentHardware(options);
  requireFlags(settings, ['server', 'data', 'speaker']);
  checkRadioFlags(settings);
  const server = serverUrl(settings.server, { allowInsecure: settings.insecureHttp });

  saveMemory();
  const [{ startHub }, logger] = await Promise.all([
    import('../hub/start.js'),
    openLogger(settings.logLevel),
  ]);
  const hub = await startHub({
    ...settings,
    ...tellInstaller(settings.data),
    radioOpen: settings.radioOpen && parseCode(settings.radioOpen),
    radioClose: settings.radioClose && parseCode(settings.radioClose),
    server,
    logger,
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
for (const option of hubFlags) hubCommand.addOption(option);
addHubTools(hubCommand);
