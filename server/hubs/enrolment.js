import { coalesce } from '../coalesce.js';
import { buildHubConfig } from '../mosques/hubConfig.js';
import { updateMosque } from '../mosques/store.js';
import { hashSecret } from '../secrets.js';
import { UNKNOWN_STATUS } from './sightings.js';
import { findHub, forgetUnclaimedHub, issuePairingCode, readConfirmed } from './store.js';

/** A hub names the config on its disk by this. */
export const digestOf = (config) => hashSecret(JSON.stringify(config));

const confirmedIn = ({ mode, volumes }) => JSON.stringify({ mode, volumes });

/**
 * Where a connected hub stands: waiting with a pairing code, or paired with its mosque's config. `sync` reads that
 * from the database and tells the hub whatever has changed, so it is right to call at any time, one run at a time.
 */
export class Enrolment {
  mosqueId = null;
  /** Of the config that was last sent. */
  digest = null;
  #hubId;
  #peer;
  #db;
  #now;
  #logger;
  #waitingRoom;
  #codeLifeMs;
  #confirmed = null;
  #code = null;
  #codeExpiresAtMs = 0;
  #leaveWaitingRoom = null;

  constructor({ hubId, peer, db, now, logger, waitingRoom, codeLifeMs }) {
    this.#hubId = hubId;
    this.#peer = peer;
    this.#db = db;
    this.#now = now;
    this.#logger = logger;
    this.#waitingRoom = waitingRoom;
    this.#codeLifeMs = codeLifeMs;
  }

  get needsNewCode() {
    return this.#code !== null && this.#now() >= this.#codeExpiresAtMs;
  }

  async sync() {
    const hub = await findHub(this.#db, { id: this.#hubId });
    if (!this.#peer.isOpen) return;
    // Forgotten as an earlier link closed. The hub dials again, and is new.
    if (!hub) this.#peer.close();
    else if (hub.mosque_id) await this.#sendConfig(hub.mosque_id);
    else await this.#sendCode(hub);
  }

  /** Keeps the mode and volumes for the mosque. A hub that lacks the config may not have adopted them yet. */
  confirm(status) {
    const confirmed = confirmedIn(status);
    if (status.storedConfig !== this.digest || confirmed === this.#confirmed) return;
    this.#confirmed = confirmed;
    this.#saveConfirmed();
  }

  /** `forget` removes the row of a hub that nobody claimed. */
  async end({ forget }) {
    this.#leaveWaitingRoom?.();
    if (!forget || this.mosqueId) return;
    await forgetUnclaimedHub(this.#db, this.#hubId, this.#code).catch((error) =>
      this.#logger.error({ err: error }, 'An unpaired hub could not be forgotten'),
    );
  }

  #saveConfirmed = coalesce(async () => {
    const confirmed = this.#confirmed;
    try {
      await updateMosque(this.#db, this.mosqueId, { confirmed });
    } catch (error) {
      // So that the next status tries again.
      if (this.#confirmed === confirmed) this.#confirmed = null;
      this.#logger.warn({ reason: error.message }, "A hub's mode and volumes could not be saved");
    }
  });

  async #sendConfig(mosqueId) {
    const config = await buildHubConfig(this.#db, mosqueId);
    const digest = digestOf(config);
    if (digest === this.digest) return;
    const confirmed = await readConfirmed(this.#db, mosqueId);
    this.#leaveWaitingRoom?.();
    this.#leaveWaitingRoom = this.#code = null;
    if (mosqueId !== this.mosqueId) this.#confirmed = confirmed ?? confirmedIn(UNKNOWN_STATUS);
    this.mosqueId = mosqueId;
    this.digest = digest;
    this.#peer.send({ type: 'config', config, digest, confirmed: JSON.parse(confirmed) });
  }

  async #sendCode({ revoked }) {
    if (this.#code && !this.needsNewCode) return;
    if (revoked && !this.#code) this.#peer.send({ type: 'revoked' });
    this.mosqueId = this.digest = null;
    this.#leaveWaitingRoom ??= this.#waitingRoom.take(this.#peer.address);
    this.#codeExpiresAtMs = this.#now() + this.#codeLifeMs;
    this.#code = await issuePairingCode(this.#db, this.#hubId, this.#codeExpiresAtMs);
    if (this.#code) this.#peer.send({ type: 'pairingCode', code: this.#code });
    else await this.sync();
  }
}
