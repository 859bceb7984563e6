import { string } from 'yup';
import { check } from '../core/fields.js';
import { mayCallFollowers, mayCommand } from '../core/permissions.js';
import { configSchema } from '../core/protocol/config.js';

const STARTED_BY = { live: 'goLive', recording: 'play', test: 'soundTest' };

/** The hub's own copy of its mosque's members and settings. */
export class StoredConfig {
  #config;
  #digest;
  #troubles;
  #logger;

  constructor({ store, troubles, logger }) {
    this.#config = store.fact('config', null, configSchema);
    this.#digest = store.fact('configDigest', null, string());
    this.#troubles = troubles;
    this.#logger = logger;
  }

  /** Null while unpaired. */
  get current() {
    return this.#config.value;
  }

  /** The digest of the config that the hub would have after a power cut. */
  get savedDigest() {
    return this.#config.saved ? this.#digest.saved : null;
  }

  memberOf(userId) {
    return this.current?.members.find((member) => member.userId === userId);
  }

  /** The cause for which this broadcast may not begin or go on, or null. */
  whyNotOnAir({ kind, userId, centre, audience }) {
    if (kind === 'adhan') return null;
    if (centre) return centre.id === this.current?.centre?.id ? null : 'not_your_centre';
    const member = this.memberOf(userId);
    if (!member) return 'not_a_member';
    return (audience ? mayCallFollowers : mayCommand)(member, STARTED_BY[kind]) ? null : 'not_permitted';
  }

  /** What the server sent, checked. Null if it is refused, which stands as a trouble until one is accepted. */
  read(sent) {
    try {
      const config = check(configSchema, sent);
      this.#troubles.clear('config_refused');
      return config;
    } catch ({ code, params }) {
      this.#logger.warn({ code, ...params }, "The server's settings were refused");
      this.#troubles.raise('config_refused', params);
      return null;
    }
  }

  replace(config, digest) {
    // The same object is kept while nothing differs, since the prayer times are worked out once for each.
    if (JSON.stringify(config) !== JSON.stringify(this.current)) this.#config.set(config);
    if (digest !== this.#digest.value) this.#digest.set(digest);
  }
}
