// A private PulseAudio that stands in for a sound card. Needs pulseaudio, pulseaudio-utils and libasound2-plugins.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_RATE } from '../../core/audioFormat.js';

const STEREO_SAMPLE_BYTES = 4;
const half = (side) => `channels=1 channel_map=mono master_channel_map=front-${side} remix=no`;

/** The variables that make a program, by PulseAudio or by ALSA, use the card in this folder and no other. */
export const soundCardEnv = (folder) => ({
  HOME: folder,
  XDG_RUNTIME_DIR: folder,
  PULSE_SERVER: `unix:${join(folder, 'pulse.sock')}`,
  PULSE_CONFIG: join(folder, 'daemon.conf'),
  DBUS_SESSION_BUS_ADDRESS: 'disabled:',
  DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
});

const ALSA_DEVICES = `
pcm.!default { type pulse }
pcm.left { type pulse; device left; hint.description "Left half" }
`;

/**
 * The card is one stereo bus, recorded as one stream, so that its halves share a clock. The default output
 * plays into the right half. The left half is the default input, and the output named `left` plays into it.
 */
export async function startSoundCard(folder) {
  const env = { ...process.env, ...soundCardEnv(folder) };
  const recordingPath = join(folder, 'bus.raw');
  // Chromium takes its format from these.
  writeFileSync(env.PULSE_CONFIG, `default-sample-rate=${SAMPLE_RATE}\ndefault-sample-channels=1\n`);
  writeFileSync(join(folder, '.asoundrc'), ALSA_DEVICES);
  rmSync(join(folder, 'pulse.sock'), { force: true });
  const modules = [
    `module-null-sink sink_name=bus rate=${SAMPLE_RATE} channels=2 format=s16le norewinds=1`,
    `module-remap-sink sink_name=left master=bus ${half('left')}`,
    `module-remap-sink sink_name=right master=bus ${half('right')}`,
    `module-remap-source source_name=microphone master=bus.monitor ${half('left')}`,
    `module-native-protocol-unix socket=${join(folder, 'pulse.sock')} auth-anonymous=1`,
  ];
  const settings = ['-n', '--exit-idle-time=-1', '--use-pid-file=no', '--realtime=yes'];
  const server = spawn('pulseaudio', [...settings, ...modules.flatMap((module) => ['-L', module])], {
    env,
    stdio: 'ignore',
  });
  await once(server, 'spawn');
  const exited = once(server, 'exit');
  const kill = () => server.kill('SIGKILL');
  process.once('exit', kill);

  const pactl = (...args) => spawnSync('pactl', args, { env }).status === 0;
  for (
    let tries = 0;
    !(pactl('set-default-sink', 'right') && pactl('set-default-source', 'microphone'));
    tries++
  ) {
    if (tries === 300) throw new Error('PulseAudio did not start');
    await sleep(100);
  }
  // Where it is allowed, because a real card does not wait for the CPU.
  spawnSync('chrt', ['-r', '-p', '5', `${server.pid}`]);
  // The recorder's latency also caps the card's period. It ends with the server.
  const recording = openSync(recordingPath, 'w');
  const format = [`--rate=${SAMPLE_RATE}`, '--channels=2', '--format=s16le', '--latency-msec=5'];
  spawn('parec', ['-d', 'bus.monitor', ...format], { env, stdio: ['ignore', recording, 'ignore'] });
  closeSync(recording);
  const recordedSamples = () => Math.floor(statSync(recordingPath).size / STEREO_SAMPLE_BYTES);
  while (recordedSamples() === 0 && server.exitCode === null) await sleep(50);

  return {
    env,
    recordedSamples,

    /** All that the card has played, as `{ left, right }`. */
    read() {
      const bytes = new Uint8Array(readFileSync(recordingPath));
      const both = new Int16Array(bytes.buffer, 0, bytes.length >> 1);
      const channel = (offset) =>
        new Int16Array(both.length >> 1).map((_, index) => both[2 * index + offset]);
      return { left: channel(0), right: channel(1) };
    },

    /** As abrupt as pulling the plug. */
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
    },
  };
}
