import { COMMAND_ROUTES } from '../core/commandSchemas.js';
import { Refusal } from '../core/refusal.js';
import { path } from './api.js';
import { Sender } from './live/sender.js';

/** One mosque's hub, reached through the server. A command resolves to the Hub record once the hub confirms. */
export function createHubClient(api, mosqueId, { WebSocket } = {}) {
  const hubPath = path('mosques', mosqueId, 'hub');
  const command = (name, args = {}) => api.call('POST', `${hubPath}/${COMMAND_ROUTES[name]}`, args);
  let sender = null;

  return {
    getStatus: () => api.call('GET', hubPath),

    /** For a caller that has its own Opus packets. Resolves to the snapshot once on air. Sender has the options. */
    goLive: ({ onChange, onReport, ...call } = {}) =>
      new Promise((resolve, reject) => {
        if (sender) throw new Refusal('busy');
        function follow(snapshot) {
          onChange?.(snapshot);
          if (snapshot.phase === 'onAir') resolve(snapshot);
          if (snapshot.phase !== 'ended') return;
          sender = null;
          reject(Refusal.fromJSON(snapshot.problem ?? { code: 'stopped' }));
        }
        sender = new Sender({ api, mosqueId, WebSocket, call, onChange: follow, onReport });
        sender.start();
      }),

    sendFrames: (packets) => packets.forEach((packet) => sender?.send(packet)),

    /** This client's own live broadcast stops behind its last frame, and resolves to its last snapshot. */
    stop: (options) => sender?.stop(options) ?? command('stop', options),

    play: (recordingId, { to, skipAdhan } = {}) => command('play', { recordingId, to, skipAdhan }),
    soundTest: () => command('soundTest'),
    acknowledge: (errorAt) => command('acknowledge', { errorAt }),
    setMode: (mode) => command('setMode', { mode }),
    setVolume: (output, percent) => command('setVolume', { output, percent }),
    setDevice: (channel, on) => command('setDevice', { channel, on }),
    putDayTable: (revision, days) => command('putDayTable', { revision, days }),
  };
}
