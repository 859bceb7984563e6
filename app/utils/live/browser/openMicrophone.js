import { FRAME_MS, SAMPLE_RATE } from '../../../../core/audioFormat.js';

/** Wishes only: a browser may still give stereo, another rate or longer buffers. */
const MICROPHONE = {
  channelCount: 1,
  sampleRate: SAMPLE_RATE,
  latency: FRAME_MS / 1000,
  // These three are made for calls. They cut held notes and pump the level of recitation.
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** Buffers kept while the worker is held up. The default of 10 would lose sound after a tenth of a second. */
const MAX_WAITING_BUFFERS = 1000;

const CAUSES = {
  NotAllowedError: 'permission_denied_browser',
  NotFoundError: 'no_microphone',
  NotReadableError: 'microphone_busy',
};

/** The code of what keeps this page from ever going live, or null. */
export function whyNoMicrophone() {
  if (!window.isSecureContext) return 'insecure_page';
  return navigator.mediaDevices && window.AudioEncoder ? null : 'unsupported_browser';
}

async function isAlreadyAllowed() {
  try {
    return (await navigator.permissions.query({ name: 'microphone' })).state === 'granted';
  } catch {
    return false; // Some browsers do not tell.
  }
}

/**
 * Opens the microphone on the page and hands its sound to the worker. `tell(message, transfer)` reaches
 * WorkerMicrophone.receive. Returns `{ close() }`.
 */
export function openMicrophone(tell) {
  let isClosed = false;
  let track;
  // Made at once, because Safari starts an AudioContext only during a tap.
  const context = window.MediaStreamTrackProcessor ? null : new AudioContext({ latencyHint: 0 });

  function close() {
    isClosed = true;
    track?.stop();
    if (context && context.state !== 'closed') context.close();
  }

  function handOverTrack() {
    const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: MAX_WAITING_BUFFERS });
    tell({ type: 'opened', readable }, [readable]);
  }

  // For Firefox and Safari. It passes through the output's buffer, which costs 20 to 30 ms more.
  async function handOverWorklet(stream) {
    await context.audioWorklet.addModule('/live/microphoneTap.js');
    const tap = new AudioWorkletNode(context, 'microphone-tap', {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    // The tap's output is silent. Safari runs only the nodes that lead to the destination.
    context.createMediaStreamSource(stream).connect(tap).connect(context.destination);
    await context.resume();
    tell({ type: 'opened', port: tap.port, sampleRate: context.sampleRate }, [tap.port]);
  }

  async function open() {
    const opening = navigator.mediaDevices.getUserMedia({ audio: MICROPHONE });
    const asked = isAlreadyAllowed().then((isAllowed) => tell({ type: isAllowed ? 'allowed' : 'asking' }));
    const [stream] = await Promise.all([opening, asked]);
    [track] = stream.getAudioTracks();
    if (isClosed) return close();
    track.onended = () => tell({ type: 'failed', code: 'microphone_lost' });
    return context ? handOverWorklet(stream) : handOverTrack();
  }

  open().catch((error) => tell({ type: 'failed', code: CAUSES[error.name] ?? 'microphone_failed' }));
  return { close };
}
