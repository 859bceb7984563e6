// ffmpeg's ebur128, as a meter that shares no code with the hub.
import { spawnSync } from 'node:child_process';
import { toWav } from './speech.js';

/** The integrated `lufs` of 16-bit samples, and with `peak` their true `peakDb`. */
export function meter(samples, { peak = false } = {}) {
  const filter = `ebur128=framelog=verbose${peak ? ':peak=true' : ''}`;
  const args = ['-hide_banner', '-nostats', '-i', 'pipe:0', '-af', filter, '-f', 'null', '-'];
  const summary = String(spawnSync('ffmpeg', args, { input: toWav(samples) }).stderr);
  const read = (label) => Number(new RegExp(`${label}: +(\\S+)`).exec(summary)?.[1]);
  return { lufs: read(' I'), peakDb: read('Peak') };
}

/** The same sound at another loudness, clipped as a microphone would clip it. */
export function atLoudness(samples, lufs) {
  const gain = 10 ** ((lufs - meter(samples).lufs) / 20);
  return samples.map((sample) => Math.max(-32768, Math.min(32767, Math.round(sample * gain))));
}
