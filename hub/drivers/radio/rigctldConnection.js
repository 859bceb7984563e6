// Hamlib's rigctld protocol in its extended form: "+f" is answered by "Name: value" lines, then "RPRT code".
import { connect } from 'node:net';
import { unlessAborted } from '../calls.js';

const MAX_REPLY_LENGTH = 4096;

function parseReply(text) {
  const code = /^RPRT (-?\d+)\r?\n/m.exec(text)?.[1];
  if (code === undefined) return null;
  const value = /^(?:PTT|Frequency): ([\d.]+)/m.exec(text)?.[1];
  return { code: Math.abs(Number(code)), value: Number(value) };
}

/** Connects when needed. It carries one command at a time. */
export function createRigctldConnection({ host, port }) {
  let socket = null;
  let pending = null;

  function close() {
    socket?.destroy();
    socket = null;
  }

  function open() {
    const opened = connect({ host, port, noDelay: true }).setEncoding('latin1').unref();
    const fail = (error) => {
      if (socket !== opened) return;
      close();
      pending?.reject(error);
    };
    opened.on('error', fail);
    opened.on('end', () => fail(new Error('rigctld closed the connection')));
    opened.on('data', (text) => {
      if (!pending) return;
      pending.text += text;
      const reply = parseReply(pending.text);
      if (reply) pending.resolve(reply);
      else if (pending.text.length > MAX_REPLY_LENGTH)
        fail(new Error('This port does not answer as rigctld'));
    });
    return opened;
  }

  /** @returns {Promise<{ code: number, value: number }>} Hamlib's result code, 0 for success, and what was read */
  async function send(command, signal) {
    signal.throwIfAborted();
    socket ??= open();
    const reply = new Promise((resolve, reject) => (pending = { resolve, reject, text: '' }));
    socket.write(`+${command}\n`);
    try {
      return await unlessAborted(reply, signal);
    } catch (error) {
      // A late reply must not be taken for the next command's.
      close();
      throw error;
    } finally {
      pending = null;
    }
  }

  return { send, close };
}
