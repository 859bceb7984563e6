// In a browser, encoding and sending run in a worker, where no rendering can hold up a frame. The page keeps only
// what a worker may not do: opening the microphone.
import { Refusal } from '../../../core/refusal.js';
import { openMicrophone, whyNoMicrophone } from './browser/openMicrophone.js';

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

/** Goes live from a browser, as startBroadcast.js does from a phone. */
export function startBroadcast({ api, mosqueId, call, onChange, onLevels }) {
  const endedBy = (code) => ({ phase: 'ended', problem: new Refusal(code).toJSON() });
  const obstacle = whyNoMicrophone();
  if (obstacle) {
    onChange(endedBy(obstacle));
    return () => {};
  }

  const { port1: port, port2: workerPort } = new MessageChannel();
  const microphone = openMicrophone((message, transfer) => port.postMessage(message, transfer));
  const listening = new AbortController();

  function show(snapshot) {
    if (snapshot.phase === 'ended') {
      listening.abort();
      microphone.close();
      port.close();
    }
    onChange(snapshot);
  }

  prepareBroadcast();
  port.onmessage = ({ data: { snapshot, levels } }) => (snapshot ? show(snapshot) : onLevels(levels));
  worker.addEventListener('error', () => show(endedBy('page_outdated')), { signal: listening.signal });
  window.addEventListener('beforeunload', askBeforeLeaving, { signal: listening.signal });
  worker.postMessage({ server: api.baseUrl, token: api.token, mosqueId, call }, [workerPort]);
  return (action, value) => port.postMessage({ action, value });
}
