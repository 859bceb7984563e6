import { buildHubConfig } from '../mosques/hubConfig.js';
import { hashSecret } from '../secrets.js';
import { findHub, forgetUnclaimedHub, issuePairingCode } from './store.js';

/**
 * Where a connected hub stands: waiting with a pairing code, or paired with its mosque's config. `sync` reads that
 * from the database and tells the hub whatever has changed, so it is right to call at any time, one run at a time.
 */
export class Enrolment {
  mosqueId = null;
  #hubId;
  #peer;
  #context;
  #configHash = null;
  #code = null;
  #codeExpiresAtMs = 0;
  #leaveWaitingRoom = null;

  constructor(hubId, peer, context) {
    this.#hubId = hubId;
    this.#peer = peer;
    this.#context = context;
  }

  get needsNewCode() {
    return this.#code !== null && this.#context.now() >= this.#codeExpiresAtMs;
  }

  async sync() {
    const hub = await findHub(this.#context.db, { id: this.#hubId });
    if (!this.#peer.isOpen) return;
    // Forgotten as an earlier link closed. The hub dials again, and is new.
    if (!hub) this.#peer.close();
    else if (hub.mosque_id) await this.#sendConfig(hub.mosque_id);
    else await this.#sendCode(hub);
  }

  /** `forget` removes the row of a hub that nobody claimed. */
  async end({ forget }) {
    this.#leaveWaitingRoom?.();
    if (forget && !this.mosqueId) await forgetUnclaimedHub(this.#context.db, this.#hubId, this.#code);
  }

  async #sendConfig(mosqueId) {
    const config = await buildHubConfig(this.#context.db, mosqueId);
    this.#leaveWaitingRoom?.();
    this.#leaveWaitingRoom = this.#code = null;
    this.mosqueId = mosqueId;
    const configHash = hashSecret(JSON.stringify(config));
    if (configHash !== this.#configHash) this.#peer.send({ type: 'config', config });
    this.#configHash = configHash;
  }

  async #sendCode({ revoked }) {
    const { db, now, limits, waitingRoom } = this.#context;
    if (this.#code && !this.needsNewCode) return;
    if (revoked && !this.#code) this.#peer.send({ type: 'revoked' });
    this.mosqueId = this.#configHash = null;
    this.#leaveWaitingRoom ??= waitingRoom.take(this.#peer.address);
    this.#codeExpiresAtMs = now() + limits.pairingCodeMs;
    this.#code = await issuePairingCode(db, this.#hubId, this.#codeExpiresAtMs);
    if (this.#code) this.#peer.send({ type: 'pairingCode', code: this.#code });
    else await this.sync();
  }
}
