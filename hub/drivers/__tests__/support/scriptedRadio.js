import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** Hamlib's dummy radio can do everything, so lesser radios are scripted: `replies` by command, or by its letter. */
export async function startScriptedRadio(replies) {
  const heard = [];
  const server = createServer((socket) => {
    socket.on('error', () => {});
    const lines = createInterface(socket).on('error', () => {});
    lines.on('line', async (line) => {
      const command = line.slice(1);
      heard.push(command);
      const reply = replies[command] ?? replies[command[0]] ?? 'RPRT 0';
      socket.write(`${typeof reply === 'function' ? await reply() : reply}\n`);
    });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { heard, url: `rigctld://127.0.0.1:${server.address().port}` };
}
