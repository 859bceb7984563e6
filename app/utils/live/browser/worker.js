// The worker's entry. Each message starts one broadcast, and brings the port that the page then talks over.
import { createApi } from '../../../../client/api.js';
import { Sender } from '../../../../client/live/sender.js';
import { Voice } from '../../../../client/live/voice.js';
import { BrowserEncoder } from './BrowserEncoder.js';
import { WorkerMicrophone } from './WorkerMicrophone.js';

self.onmessage = ({ data: { server, token, mosqueId, call }, ports: [port] }) => {
  const microphone = new WorkerMicrophone();
  const sender = new Sender({
    // The page has already decided whether this address may be used.
    api: createApi({ server, token, allowInsecure: true }),
    mosqueId,
    call,
    voice: new Voice(microphone, new BrowserEncoder()),
    onChange: (snapshot) => port.postMessage({ snapshot }),
    onLevels: (levels) => port.postMessage({ levels }),
  });
  port.onmessage = ({ data }) => (data.action ? sender[data.action](data.value) : microphone.receive(data));
  sender.start();
};
