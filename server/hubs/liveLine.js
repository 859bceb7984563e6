import { STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';

/** Long enough for the hub to play out a full buffer. */
const PLAY_OUT_MS = 2 * STALL_TIMEOUT_MS;

/** The last message to a sender whose broadcast was refused or failed. */
export function endedWith(refusal) {
  return { type: 'ended', reason: refusal.code, error: refusal.toJSON() };
}

/**
 * One Go Live on a hub's link, from its command to its end. The sender's side calls `frame`, `stop` and `lose`.
 * `listener` hears `onAir`, reports and exactly one `ended`.
 */
export class LiveLine {
  #phase = 'unsent'; // → connecting → onAir → ended
  #lastWord = null;
  #timer;
  #id;
  #hub;
  #listener;
  #unsentSoundBytes;

  constructor({ id, hub, listener, unsentSoundBytes }) {
    this.#id = id;
    this.#hub = hub;
    this.#listener = listener;
    this.#unsentSoundBytes = unsentSoundBytes;
  }

  /** `ready` resolves once the hub has the current config, and `ask` sends the command. */
  async start(ready, ask) {
    try {
      await ready;
      if (this.#phase === 'ended') return;
      this.#phase = 'connecting';
      await ask();
      // The hub may have read the last word before it knew the broadcast.
      if (this.#lastWord && this.#phase !== 'ended') this.#hub.send(this.#lastWord);
    } catch (error) {
      // Without an answer, the hub may be starting all the same.
      if (error.code === 'hub_unreachable') this.#sayLast({ type: 'liveLost', cause: 'server_lost' });
      this.fail(Refusal.from(error));
    }
  }

  frame(bytes) {
    if (this.#phase !== 'onAir' || this.#lastWord) return;
    if (this.#hub.unsentBytes > this.#unsentSoundBytes) this.lose('link_too_slow');
    else this.#hub.send(bytes);
  }

  /** The hub plays out what it has, and then says `ended`. */
  stop(skipAdhan) {
    if (this.#phase === 'unsent') this.fromHub({ type: 'ended', reason: 'stopped', error: null });
    if (!this.#sayLast({ type: 'liveStop', skipAdhan })) return;
    this.#timer = setTimeout(() => this.fail(new Refusal('hub_unreachable')), PLAY_OUT_MS);
  }

  /** After `stop` this does nothing, so that the last words are not cut. */
  lose(cause) {
    if (this.#lastWord) return;
    if (this.#phase !== 'unsent') this.#sayLast({ type: 'liveLost', cause });
    this.fail(new Refusal(cause));
  }

  fail(refusal) {
    this.fromHub(endedWith(refusal));
  }

  fromHub(message) {
    if (this.#phase === 'ended') return;
    if (message.type === 'onAir') this.#phase = 'onAir';
    if (message.type === 'ended') {
      this.#phase = 'ended';
      clearTimeout(this.#timer);
    }
    this.#listener(message);
  }

  #sayLast(message) {
    if (this.#phase === 'ended' || this.#lastWord) return false;
    this.#lastWord = { ...message, broadcastId: this.#id };
    this.#hub.send(this.#lastWord);
    return true;
  }
}
