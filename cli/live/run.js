import WebSocket from 'ws';
import { createApi } from '../../client/api.js';
import { Sender } from '../../client/live/sender.js';
import { Voice } from '../../client/live/voice.js';
import { raisePriority } from '../../hub/audio/priority.js';
import { collectNow } from './collectNow.js';
import { createDisplay } from './display.js';
import { openFrameEncoder } from './encoder.js';
import { SoundInput } from './input.js';
import { askCredentials } from './signIn.js';

/** By default, closing a socket on a dead link would keep the command running for 30 s. */
class PromptlyClosingSocket extends WebSocket {
  constructor(url) {
    super(url, { closeTimeout: 1000 });
  }
}

async function onlyMosqueId(api) {
  const mosques = await api.listMosques();
  if (mosques.length === 1) return mosques[0].id;
  if (mosques.length === 0) throw new Error('This account belongs to no mosque');
  const choices = mosques.map(({ id, name }) => `\n  --mosque=${id}   ${name}`);
  throw new Error(`Say which mosque:${choices.join('')}`);
}

async function broadcast(input, options) {
  const voice = new Voice(input, await openFrameEncoder());
  collectNow();
  const print = createDisplay();
  function onChange(snapshot) {
    print(snapshot);
    if (snapshot.phase === 'onAir') input.start(() => sender.stop());
  }
  const sender = new Sender({ ...options, WebSocket: PromptlyClosingSocket, voice, onChange });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => sender.stop());
  // Standard input carries the sound, and reading the terminal would suspend a job in the background.
  process.on('SIGUSR1', () => sender.mute(!voice.isMuted));
  process.on('SIGUSR2', () => {
    sender.stillHere();
    sender.renew();
  });
  sender.start();

  const { problem, stoppedByName } = await sender.ended;
  if (problem)
    throw input.error ?? new Error(problem.message + (stoppedByName ? ` by ${stoppedByName}` : ''));
  console.log('Stopped');
}

/** Broadcasts standard input until it ends. Throws with the cause if the broadcast fails. */
export async function broadcastInput({ server, mosque, insecureHttp, acknowledge, to }) {
  if (process.stdin.isTTY) throw new Error('Pipe sound into this command. Its --help has examples.');
  raisePriority();
  const connect = (token) => createApi({ server, token, allowInsecure: insecureHttp });
  const givenToken = process.env.MOSQUE_BROADCAST_TOKEN?.trim();
  let api = connect(givenToken);
  const input = new SoundInput(process.stdin);
  try {
    if (!givenToken) {
      api = connect((await api.login(await askCredentials())).token);
      input.skipToNow();
    }
    await broadcast(input, { api, mosqueId: mosque ?? (await onlyMosqueId(api)), call: { acknowledge, to } });
  } finally {
    input.close();
    // The session would otherwise stay valid with nobody holding it. Failing to end it changes no outcome.
    if (!givenToken && api.token) await api.logout().catch(() => {});
  }
}
