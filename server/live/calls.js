import { isAdmin, mayStop } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { coalesce } from '../coalesce.js';
import { findCall, findCaller, saveCall } from './store.js';

/** Without an id, the mosque's latest call. */
const callAddress = (mosqueId, broadcastId = '*') => `call:${mosqueId}:${broadcastId}`;

/** A city's outcomes are a large write. */
const saveDelayMs = (mosqueCount) => Math.max(1000, 3 * mosqueCount);

/** Calls to followers as a centre's officials see them: from the relay while one runs, and then from the database. */
export class Calls {
  #db;
  #cluster;
  #now;
  #logger;
  #lastSaves = new Set();

  constructor({ db, cluster, now, logger }) {
    this.#db = db;
    this.#cluster = cluster;
    this.#now = now;
    this.#logger = logger;
  }

  /** It is saved as it goes, and not only at its end, in case this server is killed. */
  follow(relay, caller, { broadcastId, recording }) {
    const { mosqueId, userId } = caller;
    const { roll } = relay;
    let closeCause = null;
    const services = {
      read: () => ({ running: !closeCause, mosques: roll.outcomes(closeCause) }),
      stop({ member, stoppedByName }) {
        if (!mayStop(member, { userId, userIsAdmin: isAdmin(caller) }))
          throw new Refusal('not_your_broadcast');
        relay.obey({ type: 'stop', stoppedByName });
      },
    };
    const addresses = [callAddress(mosqueId, broadcastId), callAddress(mosqueId)];
    const stopsListening = addresses.map((address) => this.#cluster.listen(address, services));
    const save = coalesce(async () => {
      const mosques = roll.outcomes(closeCause ?? 'server_lost');
      const call = { recordingId: recording?.id, mosques, leftIds: roll.leftIds };
      await saveCall(this.#db, { mosqueId, broadcastId, atMs: this.#now() }, call).catch((error) =>
        this.#logger.warn({ mosqueId, reason: error.message }, "A call's outcomes could not be saved"),
      );
    });
    save();
    let timer = null;
    relay.on('change', () => {
      timer ??= setTimeout(() => {
        timer = null;
        save();
      }, saveDelayMs(roll.size));
    });
    relay.once('close', async (cause) => {
      clearTimeout(timer);
      closeCause = cause;
      const saved = save();
      this.#lastSaves.add(saved);
      await saved;
      this.#lastSaves.delete(saved);
      for (const stopListening of stopsListening) stopListening();
    });
  }

  /** The API's Call, or null. */
  read(mosqueId, broadcastId) {
    return this.#cluster.ask(callAddress(mosqueId, broadcastId), { type: 'read' }).catch(async () => {
      const call = await findCall(this.#db, mosqueId, broadcastId);
      return call && { running: false, mosques: call.mosques };
    });
  }

  /** For a call that goes on without the centre's own hub. Resolves to whether there was one. */
  async stop(member, broadcastId) {
    const { userName: stoppedByName } = await findCaller(this.#db, member);
    try {
      await this.#cluster.ask(callAddress(member.mosqueId, broadcastId), {
        type: 'stop',
        member,
        stoppedByName,
      });
      return true;
    } catch (error) {
      if (error.code === 'hub_unreachable') return false;
      throw error;
    }
  }

  close() {
    return Promise.all(this.#lastSaves);
  }
}
