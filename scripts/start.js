// `npm start`: a real server and a real hub on this computer, with their data in ./data.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { prepare } from './prepare.js';
import { ROOT, runCommand } from './setup.js';

const { env } = process;
const DATA = path.resolve(env.MOSQUE_BROADCAST_DATA ?? path.join(ROOT, 'data'));
const children = [];

function stopAll() {
  // The hub first, so that it can still tell the server how a broadcast ended.
  const child = children.findLast(({ exitCode, signalCode }) => exitCode === null && !signalCode);
  child?.kill('SIGTERM');
}

/** `defaults` are the flags that apply unless the user has set their variables. */
function launch(command, defaults) {
  const variables = Object.entries(defaults).map(([name, value]) => [`MOSQUE_BROADCAST_${name}`, value]);
  const child = spawn(
    process.execPath,
    [path.join(ROOT, 'cli/main.js'), command, '--data', path.join(DATA, command)],
    {
      env: { MOSQUE_BROADCAST_LOG_LEVEL: 'error', ...Object.fromEntries(variables), ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ||= code;
    stopAll();
  });
  return createInterface(child.stdout).on('line', (line) => console.log(line));
}

async function chooseSpeaker() {
  if (env.MOSQUE_BROADCAST_SPEAKER) return env.MOSQUE_BROADCAST_SPEAKER;
  const { hasSoundCard } = await import('../hub/audio/index.js');
  if (await hasSoundCard()) {
    console.log(
      "The hub plays on this computer's sound device. Wear headphones, or the microphone will hear it and howl.",
    );
    return 'default';
  }
  const file = path.join(DATA, 'speaker.wav');
  console.log(`This computer has no sound card, so the hub writes its sound to ${file}`);
  return `file:${file}`;
}

await runCommand(async () => {
  await prepare();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
  const speaker = await chooseSpeaker();
  const [line] = await once(launch('server', {}), 'line');
  const url = line.replace('Listening on ', '');
  console.log(`Open ${url}, create an account, and add a mosque with the hub's pairing code.`);

  launch('hub', { SERVER: url, SPEAKER: speaker, TRUST_CLOCK: 'yes' });
});
