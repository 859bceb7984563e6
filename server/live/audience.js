import { encodeFrames } from '../../core/protocol/frames.js';
import { KeptFrames } from '../../core/protocol/keptFrames.js';
import { Listener } from './listener.js';
import { audiencesOn, EVERY_AUDIENCE, Presence, TICK_MS } from './servers.js';

const MAX_BATCH = 12;
/** A longer one would take a thin link so long that the hub thought it silent. */
const MAX_FRAMES_PER_MESSAGE = 25;

/** Answers relays, on this server or another, for the hubs in `links`. Returns the function that stops. */
export function serveAudiences(cluster, links, writesPerFrame) {
  const audiences = new Map();
  const address = audiencesOn(cluster.serverId);
  const tellRelay = (server, message) => cluster.tell(server, { ...message, server: address });
  const toAudience = (method) => (message) => audiences.get(message.key)?.[method](message);

  cluster.listen(EVERY_AUDIENCE, {
    invite({ key, server, hubIds: invited }) {
      const hubIds = invited.filter((hubId) => links.findReady(hubId));
      const total = audiences.get(key)?.kept.total ?? 0;
      if (hubIds.length > 0)
        tellRelay(server, { type: 'offer', key, hubIds, total, offeredAtMs: performance.now() });
    },
  });
  cluster.listen(address, {
    call(message) {
      const { key } = message;
      if (!audiences.has(key)) {
        const tellNews = (server, news) => tellRelay(server, { type: 'news', key, ...news });
        audiences.set(
          key,
          new Audience({ links, writesPerFrame, tellNews, onClose: () => audiences.delete(key) }),
        );
      }
      audiences.get(key).call(message);
    },
    frames: (message) => audiences.get(message.key)?.push(message),
    order: toAudience('order'),
    dismiss: toAudience('dismiss'),
    alive: toAudience('hearRelay'),
    end: toAudience('end'),
    leave: toAudience('loseRelay'),
  });
  return () => audiences.forEach((audience) => audience.close('server_lost'));
}

/** The hubs on this server that one broadcast goes to. */
class Audience {
  kept = new KeptFrames();
  #links;
  #writesPerFrame;
  #tellNews;
  #onClose;
  #listeners = new Map();
  #relays = new Presence((server, cause) => this.#relays.size === 0 && this.close(cause));
  #timer = setInterval(() => this.#tick(), TICK_MS);
  #ownHubId;
  /** The one listener whose reports go to the relays. */
  #reporter = null;
  #news = null;
  #hasNewFrames = false;
  #message = { sequence: -1, end: -1, bytes: null };

  constructor({ links, writesPerFrame, tellNews, onClose }) {
    this.#links = links;
    this.#writesPerFrame = writesPerFrame;
    this.#tellNews = tellNews;
    this.#onClose = onClose;
  }

  call({ server, plan, hubs, expiresAtMs, lastWord, ...frames }) {
    this.#relays.hear(server);
    this.#ownHubId = plan.ownHubId;
    this.#keep(frames);
    for (const { hubId, resume } of hubs) {
      const link = this.#links.findReady(hubId);
      if (!link) continue;
      if (!this.#listeners.has(hubId))
        this.#listeners.set(hubId, new Listener(hubId, this, this.#listeners.size));
      this.#listeners.get(hubId).join(link, { ...plan, resume }, { expiresAtMs, lastWord });
    }
  }

  push(frames) {
    if (!this.#keep(frames)) return;
    this.#hasNewFrames = true;
    const batch = Math.min(MAX_BATCH, Math.ceil(this.#listeners.size / this.#writesPerFrame));
    for (const listener of this.#listeners.values()) listener.feed(batch, frames.packets.length);
  }

  order({ order }) {
    if (order.type === 'liveJump') this.kept.dropBefore(order.sequence);
    for (const listener of this.#listeners.values()) listener.order(order);
  }

  dismiss({ hubIds }) {
    for (const hubId of hubIds)
      this.#listeners.get(hubId)?.finish({ type: 'liveLost', cause: 'centre_unlinked' });
  }

  end({ lastWord }) {
    for (const listener of this.#listeners.values()) listener.finish(lastWord);
  }

  hearRelay({ server }) {
    this.#relays.hear(server);
  }

  loseRelay({ server, cause }) {
    this.#relays.lose(server, cause);
  }

  close(cause) {
    clearInterval(this.#timer);
    for (const listener of this.#listeners.values()) listener.abandon(cause);
    this.#onClose();
  }

  /** The kept frames from `sequence` on as `{ bytes, end }`, encoded once for all the hubs that are at that frame. */
  messageFrom(sequence) {
    const end = Math.min(this.kept.total, sequence + MAX_FRAMES_PER_MESSAGE);
    if (this.#message.sequence !== sequence || this.#message.end !== end)
      this.#message = {
        sequence,
        end,
        bytes: encodeFrames(sequence, this.kept.read(sequence, end - sequence), Buffer.allocUnsafe),
      };
    return this.#message;
  }

  noteChange(change) {
    this.#draftNews().changes.push(change);
  }

  noteReport(listener, report) {
    if (listener.hubId === this.#ownHubId || this.#reporter?.state !== 'sounding') this.#reporter = listener;
    if (listener === this.#reporter) this.#draftNews().report = { ...report, hubId: listener.hubId };
  }

  /** Frames behind a hole that the relay could still fill are left out: it gives them again with its next call. */
  #keep({ sequence, packets, first }) {
    if (first > this.kept.total) this.kept.dropBefore(first);
    if (sequence > this.kept.total) return false;
    this.kept.merge(sequence, packets);
    return true;
  }

  #tick() {
    // The sender has stalled, so a batch that is not yet full never will be.
    if (!this.#hasNewFrames) for (const listener of this.#listeners.values()) listener.flushBatch();
    this.#hasNewFrames = false;
    this.#draftNews();
    this.#relays.tick();
  }

  /** All that happens in one turn of the event loop goes to the relays together. */
  #draftNews() {
    if (this.#news) return this.#news;
    setImmediate(() => {
      const news = this.#news;
      this.#news = null;
      for (const server of this.#relays) this.#tellNews(server, news);
    });
    return (this.#news = { changes: [], report: null });
  }
}
