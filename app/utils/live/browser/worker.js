// The worker's entry. Each message starts one broadcast, and brings the port that the page then talks over.
import { createApi } from '../../../../client/api.js';
import { createHubClient } from '../../../../client/hub.js';
import { Broadcast } from '../Broadcast.js';
import { BrowserCapture } from './BrowserCapture.js';

self.onmessage = ({ data: { server, token, mosqueId, acknowledge }, ports: [port] }) => {
  // The page has already decided whether this address may be used.
  const api = createApi({ server, token, allowInsecure: true });
  const capture = new BrowserCapture();
  const onEvent = (event) => port.postMessage(event);
  const broadcast = new Broadcast({ capture, hub: createHubClient(api, mosqueId), onEvent });
  port.onmessage = ({ data }) =>
    data.type === 'stop' ? broadcast.stop(data.options) : capture.receive(data);
  broadcast.start({ acknowledge });
};
