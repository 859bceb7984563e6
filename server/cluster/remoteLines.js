import { Refusal } from '../../core/refusal.js';
import { endedWith } from '../hubs/liveLine.js';
import { serverChannel } from './channels.js';

const unreachable = () => endedWith(new Refusal('hub_unreachable'));

/**
 * Live broadcasts whose sender and hub are on different servers. The hub's server runs the real LiveLine, and the
 * sender's server drives it from afar. When either stops hearing the other, the broadcast ends on both.
 */
export class RemoteLines {
  #send;
  #findLink;
  /** By broadcast id: the listeners of senders here, and the lines of hubs here. */
  #listeners = new Map();
  #lines = new Map();

  /** `send(channel, message)` resolves to whether it was heard. `findLink` takes a message that names a link. */
  constructor({ send, findLink }) {
    this.#send = send;
    this.#findLink = findLink;
  }

  open(serverId, { hubId, linkId, command }, listener) {
    const { id } = command;
    const tell = async (message) => {
      if (!this.#listeners.has(id)) return;
      const wasHeard = await this.#send(serverChannel(serverId), { ...message, id });
      if (!wasHeard) this.#toSender(id, unreachable());
    };
    this.#listeners.set(id, listener);
    tell({ type: 'openLine', hubId, linkId, command });
    return {
      frame: (bytes) => tell({ type: 'frame', bytes: bytes.toString('base64') }),
      stop: (skipAdhan) => tell({ type: 'stop', skipAdhan }),
      lose: (cause) => {
        tell({ type: 'lose', cause });
        this.#toSender(id, endedWith(new Refusal(cause)));
      },
    };
  }

  receive(message) {
    const line = this.#lines.get(message.id);
    switch (message.type) {
      case 'openLine':
        return this.#openHere(message);
      case 'frame':
        return line?.frame(Buffer.from(message.bytes, 'base64'));
      case 'stop':
        return line?.stop(message.skipAdhan);
      case 'lose':
        return line?.lose(message.cause);
      case 'fromHub':
        return this.#toSender(message.id, message.message, message.from);
    }
  }

  /** Messages may have been lost, so no broadcast can go on. */
  endAll() {
    for (const id of this.#listeners.keys()) this.#toSender(id, unreachable());
    for (const line of this.#lines.values()) line.lose('sender_lost');
  }

  #openHere(request) {
    const { id, from, command } = request;
    const passOn = async (message) => {
      if (message.type === 'ended') this.#lines.delete(id);
      const wasHeard = await this.#send(serverChannel(from), { type: 'fromHub', id, message });
      if (!wasHeard) this.#lines.get(id)?.lose('sender_lost');
    };
    const link = this.#findLink(request);
    if (link) this.#lines.set(id, link.openLive(command, passOn));
    else passOn(unreachable());
  }

  #toSender(id, message, hubsServerId) {
    const listener = this.#listeners.get(id);
    if (message.type === 'ended') this.#listeners.delete(id);
    else if (!listener) this.#send(serverChannel(hubsServerId), { type: 'lose', id, cause: 'sender_lost' });
    listener?.(message);
  }
}
