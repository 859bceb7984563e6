import { STALL_TIMEOUT_MS } from '../../core/broadcastState.js';

const breakCause = (isHubOnline) => (isHubOnline ? 'sender_lost' : 'server_lost');

/**
 * The mosques that a broadcast is meant for, the speaker's own first, and how each hub stands with it:
 *
 * - `invited`: online at the start, and not yet heard from.
 * - `connecting`, `sounding`: as the hub confirmed.
 * - `stalled`: its link is open, but its reports have stopped.
 * - `away`: it has no link, or has broken off. It is invited again.
 * - `ended`: for good, with `cause` and `error`. `isWhole` says that it sounded until the broadcast's own end.
 */
export class Roll {
  #entries = new Map();

  /** `mosques` are `{ id, name, hubId, isOnline }`. With `resume`, any of their hubs may be sounding already. */
  constructor(mosques, resume) {
    for (const { id, name, hubId, isOnline } of mosques) {
      this.#entries.set(hubId ?? id, {
        id,
        name,
        hubId,
        state: isOnline ? 'invited' : 'away',
        cause: resume ? breakCause(isOnline) : 'hub_unreachable',
        error: null,
        stoppedByName: null,
        isWhole: false,
        droppedMs: 0,
        server: null,
        hasJoined: resume,
        cutOffAtMs: resume ? performance.now() : -Infinity,
      });
    }
    [this.own] = this.#entries.values();
  }

  get size() {
    return this.#entries.size;
  }

  count(...states) {
    let count = 0;
    for (const { state } of this.#entries.values()) if (states.includes(state)) count++;
    return count;
  }

  /** No hub can sound any more. One that is cut off plays what it holds, and gives up on the rest, within 10 s. */
  get isQuiet() {
    const sinceMs = performance.now() - STALL_TIMEOUT_MS;
    for (const { state, cutOffAtMs } of this.#entries.values()) {
      if (state === 'connecting' || state === 'sounding') return false;
      if (state !== 'ended' && cutOffAtMs > sinceMs) return false;
    }
    return true;
  }

  /** The entries that no server is feeding, of all or of the given hubs. */
  absent(hubIds = this.#entries.keys()) {
    const entries = Array.from(hubIds, (hubId) => this.#entries.get(hubId));
    return entries.filter((entry) => entry?.state === 'invited' || entry?.state === 'away');
  }

  /** Takes a server's word of one of its hubs. Returns the entry, unless that word no longer counts. */
  note(server, { hubId, state, cause, error, stoppedByName, isWhole, droppedMs }) {
    const entry = this.#entries.get(hubId);
    if (!entry || entry.state === 'ended') return null;
    const isCutOff = state === 'away' || state === 'stalled';
    // The hub has moved to another server, which spoke first.
    if (isCutOff && entry.server !== null && entry.server !== server) return null;
    if (isCutOff) this.#cutOff(entry, state, cause);
    else if (state !== 'ended') this.#join(entry, state, server);
    else if (cause === 'cannot_continue' && entry !== this.own) this.#admitAfresh(entry);
    else Object.assign(entry, { state, cause, error, stoppedByName, isWhole });
    entry.droppedMs = Math.max(entry.droppedMs, droppedMs);
    return entry;
  }

  loseServer(server) {
    for (const entry of this.#entries.values())
      if (entry.server === server && entry.state !== 'ended') this.#cutOff(entry, 'away', 'server_lost');
  }

  /** Ends the entries of all other followers, and returns their hubs' ids. */
  keepFollowers(followerIds) {
    const isUnlinked = (entry) => entry !== this.own && entry.state !== 'ended' && !followerIds.has(entry.id);
    const unlinked = [...this.#entries.values()].filter(isUnlinked);
    for (const entry of unlinked) Object.assign(entry, { state: 'ended', cause: 'centre_unlinked' });
    return unlinked.map(({ hubId }) => hubId);
  }

  giveUpOnInvited() {
    for (const entry of this.#entries.values()) if (entry.state === 'invited') entry.state = 'away';
  }

  /** The `mosques` of the API's Call. With `closeCause`, those still on air have been cut off by it. */
  outcomes(closeCause = null) {
    return Array.from(this.#entries.values(), (entry) => {
      const { id, name, droppedMs } = entry;
      return { id, name, ...outcomeOf(entry, closeCause), droppedMs };
    });
  }

  /** The followers that have left the call for good. */
  get leftIds() {
    const hasLeft = (entry) => entry !== this.own && entry.state === 'ended' && !entry.isWhole;
    return [...this.#entries.values()].filter(hasLeft).map(({ id }) => id);
  }

  /**
   * Takes over from what an earlier relay saved. A follower that was busy with its own adhan must not be given the
   * rest of the centre's, and one that never answered is not to be blamed on the break.
   */
  inherit({ mosques, leftIds }) {
    const [earlier, left] = [new Map(mosques.map((mosque) => [mosque.id, mosque])), new Set(leftIds)];
    for (const entry of this.#entries.values()) {
      const { cause, droppedMs } = earlier.get(entry.id) ?? {};
      if (left.has(entry.id)) Object.assign(entry, { state: 'ended', cause, droppedMs });
      else if (cause === 'hub_unreachable') entry.cause = cause;
    }
  }

  /** While it reconnects, the cause is still that of the break. */
  #join(entry, state, server) {
    const cause = state === 'connecting' && entry.hasJoined ? entry.cause : null;
    Object.assign(entry, { state, cause, server, hasJoined: true });
  }

  #cutOff(entry, state, cause) {
    if (entry.state === 'sounding') entry.cutOffAtMs = performance.now();
    Object.assign(entry, { state, cause });
  }

  /** A follower that does not know the call, or no longer does, joins it as a newcomer. */
  #admitAfresh(entry) {
    Object.assign(entry, { state: 'away', hasJoined: false, cutOffAtMs: -Infinity });
  }
}

function outcomeOf({ state, cause, isWhole }, closeCause) {
  if (isWhole) return { state: 'sounded', cause: null };
  if (!closeCause && state === 'sounding') return { state, cause: null };
  if (!closeCause && (state === 'invited' || state === 'connecting'))
    return { state: 'connecting', cause: null };
  return { state: 'failed', cause: cause ?? closeCause };
}
