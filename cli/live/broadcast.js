import WebSocket from 'ws';
import { createApi } from '../../client/api.js';
import { createHubClient } from '../../client/hub.js';
import { FRAME_MS, FRAME_SAMPLES, peakOf } from '../../core/audioFormat.js';
import { Refusal } from '../../core/refusal.js';
import { raisePriority } from '../../hub/audio/priority.js';
import { collectNow } from './collectNow.js';
import { openEncoder } from './encoder.js';
import { SoundInput } from './input.js';
import { askCredentials } from './signIn.js';

const SILENCE_WARNING_FRAMES = 10_000 / FRAME_MS;
const TIME_WARNING_MS = 5 * 60_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

async function onlyMosqueId(api) {
  const mosques = await api.listMosques();
  if (mosques.length === 1) return mosques[0].id;
  if (mosques.length === 0) throw new Error('This account belongs to no mosque');
  const choices = mosques.map(({ id, name }) => `\n  --mosque=${id}   ${name}`);
  throw new Error(`Say which mosque:${choices.join('')}`);
}

/** Tells the speaker what the Live screen would, each thing once. */
function createWarnings() {
  const said = new Set();
  const warn = (text) => said.has(text) || (said.add(text), console.error(text));
  let silentFrames = 0;
  return {
    onFrame(samples) {
      silentFrames = peakOf(samples) === 0 ? silentFrames + 1 : 0;
      if (silentFrames === SILENCE_WARNING_FRAMES) console.error('The input has been silent for 10 seconds');
    },
    onReport({ remainingMs, waitingAdhan, droppedMs }) {
      if (remainingMs <= TIME_WARNING_MS) warn('The broadcast stops by itself within 5 minutes');
      if (waitingAdhan) warn(`The ${waitingAdhan} adhan is due, and will follow this broadcast`);
      if (droppedMs > 0) warn('The hub fell more than 10 seconds behind, and left out some sound');
    },
  };
}

async function stream(hub, input, { acknowledge }) {
  const encoder = await openEncoder();
  collectNow();
  const warnings = createWarnings();
  const send = (samples) => hub.sendFrames([encoder.encodeFloat(samples)]);
  let onEnd;
  const ended = new Promise((resolve) => (onEnd = resolve));
  if (input.isEmpty) throw input.error ?? new Error('There is no sound on standard input');
  const { mode } = await hub.goLive({ acknowledge, onReport: warnings.onReport, onEnd });

  let isOver = false;
  ended.then(() => (isOver = true));
  function stop(inputError) {
    // Once our own broadcast is over, a stop would end whatever the hub plays next.
    if (isOver) return;
    input.close();
    send(new Float32Array(FRAME_SAMPLES)); // Pushes out what the encoder and the hub's resampler still hold.
    if (inputError) hub.interrupt();
    else hub.stop();
  }
  for (const signal of STOP_SIGNALS) process.once(signal, () => stop());
  input.start({
    onFrame(samples) {
      send(samples);
      warnings.onFrame(samples);
    },
    onEnd: stop,
  });
  console.log(`On air in ${mode} mode`);

  const { error, reason } = await ended;
  if (error || reason !== 'stopped') throw error ?? new Refusal(reason);
  console.log('Stopped');
}

/** Broadcasts standard input until it ends. Throws with the cause if the broadcast fails. */
export async function broadcastInput({ server, mosque, insecureHttp, acknowledge = false }) {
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
    const hub = createHubClient(api, mosque ?? (await onlyMosqueId(api)), { WebSocket });
    await stream(hub, input, { acknowledge });
  } finally {
    input.close();
    // The session would otherwise stay valid with nobody holding it. Failing to end it changes no outcome.
    if (!givenToken && api.token) await api.logout().catch(() => {});
  }
}
