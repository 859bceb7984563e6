// In a browser, encoding and sending run in a worker, where no rendering can hold up a frame. The page keeps only
// what a worker may not do: opening the microphone.
import { openMicrophone, whyNoMicrophone } from './browser/microphone.js';
import { CaptureError } from './CaptureError.js';

let worker = null;

/** Loads the worker ahead, so that Go Live does not wait for it. */
export function prepareBroadcast() {
  if (worker) return;
  worker = new Worker(new URL('./browser/worker.js', window.location.href));
  worker.addEventListener('error', () => {
    worker?.terminate();
    worker = null;
  });
}

const askBeforeLeaving = (event) => event.preventDefault();

/** Goes live from a browser, and returns `{ stop(options) }`. Broadcast.js lists the events. */
export function startBroadcast({ api, mosqueId, acknowledge, onEvent }) {
  const endWith = (code) => ({ type: 'ended', problem: new CaptureError(code).toJSON() });
  const obstacle = whyNoMicrophone();
  if (obstacle) {
    queueMicrotask(() => onEvent(endWith(obstacle)));
    return { stop() {} };
  }

  const { port1: port, port2: workerPort } = new MessageChannel();
  const microphone = openMicrophone((message, transfer) => port.postMessage(message, transfer));
  const listening = new AbortController();

  function take(event) {
    if (event.type === 'ended') {
      listening.abort();
      microphone.close();
      port.close();
    }
    onEvent(event);
  }

  prepareBroadcast();
  port.onmessage = ({ data }) => take(data);
  worker.addEventListener('error', () => take(endWith('page_outdated')), { signal: listening.signal });
  window.addEventListener('beforeunload', askBeforeLeaving, { signal: listening.signal });
  worker.postMessage({ server: api.baseUrl, token: api.token, mosqueId, acknowledge }, [workerPort]);
  return { stop: (options) => port.postMessage({ type: 'stop', options }) };
}
