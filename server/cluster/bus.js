import { EventEmitter, once } from 'node:events';
import { deserialize, serialize } from 'node:v8';

const ANSWER_MS = 2000;
const PING_EVERY_MS = 2000;

/** A message is sent now or fails. One that waited for a reconnection would be stale sound or a late command. */
const NEVER_QUEUE = {
  lazyConnect: false,
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  autoResubscribe: false,
  maxRetriesPerRequest: 0,
  commandTimeout: ANSWER_MS,
};

/**
 * Messages between servers over Redis's publish and subscribe. Nothing is stored in Redis: a subscription
 * ends with its server's connection. Emits `message`, and `up` and `down`; messages may be lost only around `down`.
 */
export class Bus extends EventEmitter {
  isUp = false;
  #publisher;
  #subscriber;
  #prefix;
  #logger;
  #channels = new Set();
  #timer;

  constructor(redis, logger) {
    super();
    this.#logger = logger;
    // Channels, unlike keys, are shared by all of a Redis server's databases.
    this.#prefix = `mosque-broadcast:${redis.options.db ?? 0}:`;
    this.#publisher = this.#connect(redis);
    this.#subscriber = this.#connect(redis);
    this.#subscriber.on('messageBuffer', (channel, bytes) => this.#deliver(channel, bytes));
    this.#timer = setInterval(() => this.#ping(), PING_EVERY_MS).unref();
  }

  /** Resolves when up, or after a moment: a server whose Redis is away still serves its own hubs. */
  async settled() {
    if (!this.isUp) await once(this, 'up', { signal: AbortSignal.timeout(ANSWER_MS) }).catch(() => {});
  }

  /** Resolves to whether any server is listening. */
  async publish(channel, message) {
    try {
      return (await this.#publisher.publish(this.#prefix + channel, serialize(message))) > 0;
    } catch {
      this.#startOver(this.#publisher);
      return false;
    }
  }

  /** Resolves to those of the channels to which any server is listening. */
  async subscribedTo(channels) {
    const names = channels.map((channel) => this.#prefix + channel);
    const namesAndCounts = await this.#publisher.pubsub('NUMSUB', names).catch(() => []);
    return channels.filter((channel, index) => namesAndCounts[2 * index + 1] > 0);
  }

  async subscribe(channel) {
    this.#channels.add(this.#prefix + channel);
    await this.#subscriber.subscribe(this.#prefix + channel).catch(() => this.#startOver(this.#subscriber));
  }

  async unsubscribe(channel) {
    this.#channels.delete(this.#prefix + channel);
    await this.#subscriber.unsubscribe(this.#prefix + channel).catch(() => this.#startOver(this.#subscriber));
  }

  async close() {
    clearInterval(this.#timer);
    // Behind the last messages, which tell other servers' hubs and senders why their broadcasts end.
    await this.#publisher.ping().catch(() => {});
    this.isUp = false;
    this.#publisher.disconnect();
    this.#subscriber.disconnect();
  }

  #connect(redis) {
    const connection = redis.duplicate(NEVER_QUEUE);
    // Each failed attempt is an error event. `down` is reported once instead.
    connection.on('error', () => {});
    connection.on('ready', () => this.#comeUp());
    connection.on('close', () => this.#goDown());
    return connection;
  }

  async #comeUp() {
    const isReady = () => this.#publisher.status === 'ready' && this.#subscriber.status === 'ready';
    if (!isReady()) return;
    try {
      await this.#subscriber.subscribe([...this.#channels]);
    } catch {
      this.#startOver(this.#subscriber);
      return;
    }
    if (this.isUp || !isReady()) return;
    this.isUp = true;
    this.#logger.info('Joined the other servers through Redis');
    this.emit('up');
  }

  #goDown() {
    if (!this.isUp) return;
    this.isUp = false;
    this.#logger.error("Redis is away. Other servers' hubs are unreachable until it is back");
    this.emit('down');
  }

  /** Finds a connection that died without closing. */
  #ping() {
    for (const connection of [this.#publisher, this.#subscriber])
      connection.ping().catch(() => this.#startOver(connection));
  }

  #startOver(connection) {
    if (connection.status === 'ready') connection.stream.destroy();
  }

  #deliver(channel, bytes) {
    try {
      this.emit('message', channel.toString().slice(this.#prefix.length), deserialize(bytes));
    } catch (error) {
      this.#logger.error({ err: error }, 'A message from another server could not be handled');
    }
  }
}
