import { COMMAND_TIMEOUT_MS } from '../hubs/commands.js';
import { serverChannel } from './channels.js';

/** The link of a hub on another server, with the methods of hubs/hubLink.js. Made afresh for each use. */
export class RemoteLink {
  #description;
  #describedAtMs = performance.now();
  #cluster;

  /** `description` is that server's answer to `describe`. */
  constructor(description, cluster) {
    this.#description = description;
    this.#cluster = cluster;
  }

  record() {
    return this.#description.record;
  }

  /** The deadline is set here, so a command that Redis holds up is late like any other. */
  uptimeMs() {
    return Math.floor(this.#description.uptimeMs + performance.now() - this.#describedAtMs);
  }

  sync() {
    return this.#call('sync');
  }

  prefetch(recording) {
    return this.#call('prefetch', recording);
  }

  command(command) {
    return this.#call('command', command, COMMAND_TIMEOUT_MS);
  }

  openLive(command, listener) {
    const { serverId, hubId, linkId } = this.#description;
    return this.#cluster.lines.open(serverId, { hubId, linkId, command }, listener);
  }

  #call(method, argument, timeoutMs) {
    const { serverId, hubId, linkId } = this.#description;
    return this.#cluster.ask(
      serverChannel(serverId),
      { type: 'call', hubId, linkId, method, argument },
      timeoutMs,
    );
  }
}
