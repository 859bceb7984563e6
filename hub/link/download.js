import http from 'node:http';
import https from 'node:https';
import { LINK_TIMEOUT_MS } from '../../core/protocol/sockets.js';

/** Returns `download(recording, signal)`, which resolves to a stream of the file. */
export function createDownloader({ server, secret }) {
  const { get } = server.startsWith('https:') ? https : http;
  const headers = { authorization: `Bearer ${secret}` };

  return (recording, signal) =>
    new Promise((resolve, reject) => {
      const url = `${server}/hub/recordings/${recording.id}/file`;
      const request = get(url, { headers, signal, agent: false, timeout: LINK_TIMEOUT_MS }, (response) => {
        if (response.statusCode === 200) resolve(response);
        else request.destroy(new Error(`The server answered ${response.statusCode}`));
      });
      request.on('timeout', () => request.destroy(new Error('The download stalled')));
      request.on('error', reject);
    });
}
