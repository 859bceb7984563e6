import { openSync } from 'node:fs';
import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { ReadStream } from 'node:tty';

/** Standard input carries the sound, so the answers come from the terminal itself. */
function openTerminal() {
  try {
    return new ReadStream(openSync(process.platform === 'win32' ? '\\\\.\\CONIN$' : '/dev/tty', 'r+'));
  } catch {
    throw new Error('There is no terminal to sign in on. Set MOSQUE_BROADCAST_TOKEN.');
  }
}

export async function askCredentials() {
  let isHidden = false;
  const input = openTerminal();
  const output = new Writable({
    write: (text, _, done) => (isHidden ? done() : process.stderr.write(text, done)),
  });
  const terminal = createInterface({ input, output, terminal: true });
  const givenUp = new Promise((_, reject) => terminal.on('close', () => reject(new Error('Not signed in'))));
  const ask = (question) => Promise.race([terminal.question(question), givenUp]);
  try {
    const email = await ask('E-mail: ');
    const password = ask('Password: ');
    await new Promise((resolve) => output.write('', resolve));
    isHidden = true;
    return { email, password: await password };
  } finally {
    terminal.close();
    input.destroy();
    process.stderr.write('\n');
  }
}
