// In a browser expo-av has no meter and records WebM, which is not an accepted format. This records WAV.
import { peakOf } from '../../../core/audioFormat.js';
import { MAX_UPLOAD_BYTES } from '../../../core/records.js';
import { BYTES_PER_SAMPLE } from '../../../core/wavHeader.js';
import { Refusal } from '../../../core/refusal.js';
import { WavTake } from './WavTake';

/** Clear for a voice, and fits 35 minutes into an upload. */
const WANTED_RATE = 24_000;
const REPORT_INTERVAL_SEC = 0.06;
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

async function openStream() {
  if (!navigator.mediaDevices) throw new Refusal('insecure_page');
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (cause) {
    throw cause.name === 'NotAllowedError' ? new Refusal('permission_denied_browser') : cause;
  }
}

/** The browser's twin of recorder.js. */
export async function createRecorder() {
  const stream = await openStream();
  // Firefox connects a microphone only at the device's own rate, so the rate is lowered here.
  const context = new AudioContext();
  const take = new WavTake(context.sampleRate, Math.max(1, Math.round(context.sampleRate / WANTED_RATE)));
  let tap;

  async function start({ onProgress, onInterrupted }) {
    await context.audioWorklet.addModule('/live/microphoneTap.js');
    tap = new AudioWorkletNode(context, 'microphone-tap', { channelCount: 1, channelCountMode: 'explicit' });
    let [peak, reportedSec] = [0, 0];
    tap.port.onmessage = ({ data: samples }) => {
      take.add(samples);
      peak = Math.max(peak, peakOf(samples));
      if (take.durationSec - reportedSec < REPORT_INTERVAL_SEC) return;
      onProgress({ elapsedSec: take.durationSec, peak });
      [peak, reportedSec] = [0, take.durationSec];
    };
    stream.getAudioTracks()[0].onended = onInterrupted;

    // What the lower rate cannot hold would otherwise fold back as noise.
    const lowPass = () => new BiquadFilterNode(context, { frequency: take.sampleRate * 0.42, Q: -1 });
    const chain = [context.createMediaStreamSource(stream), lowPass(), lowPass(), tap, context.destination];
    chain.reduce((from, to) => from.connect(to));
    await context.resume();
  }

  async function finish() {
    if (tap) tap.port.onmessage = null;
    for (const track of stream.getTracks()) track.stop();
    context.close().catch(() => {});
    const durationSec = Math.round(take.durationSec);
    if (durationSec === 0) return null;
    const blob = new Blob(take.toParts(), { type: 'audio/wav' });
    return { uri: URL.createObjectURL(blob), blob, durationSec };
  }

  const fittingSec = MAX_UPLOAD_BYTES / BYTES_PER_SAMPLE / take.sampleRate;
  return { maxSec: Math.floor(fittingSec / 300) * 300, start, finish };
}
