import { COMMAND_ROUTES } from '../core/commandSchemas.js';
import { Refusal } from '../core/refusal.js';
import { path } from './api.js';
import { LiveSender } from './liveSender.js';

/** One mosque's hub, reached through the server. A command resolves to the Hub record once the hub confirms. */
export function createHubClient(api, mosqueId, { WebSocket = globalThis.WebSocket } = {}) {
  const hubPath = path('mosques', mosqueId, 'hub');
  const command = (name, args = {}) => api.call('POST', `${hubPath}/${COMMAND_ROUTES[name]}`, args);
  let sender = null;

  return {
    getStatus: () => api.call('GET', hubPath),

    /** Resolves once on air. See LiveSender for the options. */
    async goLive(options) {
      if (sender?.isOpen) throw new Refusal('busy');
      sender = new LiveSender({ ...options, api, mosqueId, WebSocket });
      return sender.onAir;
    },

    hasLiveSocket: () => Boolean(sender?.isOpen),

    sendFrames: (packets) => sender?.send(packets),

    /** Ends this client's live broadcast as an error, when its microphone fails. */
    interrupt: () => sender?.interrupt(),

    /** This client's own live broadcast stops over its socket, behind the last frame, and resolves as `onEnd` does. */
    stop: (options) => (sender?.isOpen ? sender.stop(options) : command('stop', options)),

    play: (recordingId) => command('play', { recordingId }),
    soundTest: () => command('soundTest'),
    acknowledge: () => command('acknowledge'),
    setMode: (mode) => command('setMode', { mode }),
    setDevice: (channel, on) => command('setDevice', { channel, on }),
    putDayTable: (revision, days) => command('putDayTable', { revision, days }),
  };
}
