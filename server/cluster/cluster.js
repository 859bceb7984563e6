import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../core/refusal.js';
import { AwaitedAnswers } from '../hubs/awaitedAnswers.js';
import { coalesce } from '../hubs/coalesce.js';
import { newId } from '../secrets.js';
import { Bus } from './bus.js';
import { EVERY_SERVER, hubChannel, serverChannel } from './channels.js';
import { RemoteLines } from './remoteLines.js';
import { RemoteLink } from './remoteLink.js';

const ANSWER_MS = 2000;

/** This server among others: it finds their hubs, and lets them use its own. */
export class Cluster {
  #serverId = newId();
  #bus;
  #links;
  #onNews;
  #answers = new AwaitedAnswers();
  #missedNews = false;

  constructor({ redis, links, logger, onNews }) {
    this.#links = links;
    this.#onNews = onNews;
    this.lines = new RemoteLines({
      send: (channel, message) => this.#send(channel, message),
      findLink: (message) => this.#linkNamedIn(message),
    });
    this.#bus = new Bus(redis, logger);
    this.#bus.subscribe(EVERY_SERVER);
    this.#bus.subscribe(serverChannel(this.#serverId));
    this.#bus.on('message', (message) => this.#receive(message));
    this.#bus.on('up', () => this.#catchUp());
    this.#bus.on('down', () => {
      this.#missedNews = true;
      this.#answers.giveUpAll();
      this.lines.endAll();
    });
    links.on('opened', ({ hubId }) => {
      this.#send(hubChannel(hubId), { type: 'taken', hubId });
      this.#bus.subscribe(hubChannel(hubId));
    });
    links.on('closed', ({ hubId }) => this.#bus.unsubscribe(hubChannel(hubId)));
  }

  async start() {
    await this.#bus.settled();
    this.#missedNews ||= !this.#bus.isUp;
  }

  async close() {
    this.#answers.giveUpAll();
    await this.#bus.close();
  }

  /** The hub's link on another server, or null. */
  async find(hubId) {
    const description = await this.ask(hubChannel(hubId), { type: 'describe', hubId }).catch(() => null);
    return description && new RemoteLink(description, this);
  }

  spread(news) {
    this.#send(EVERY_SERVER, { type: 'news', news });
  }

  /** Resolves to the first answer, or rejects with a Refusal. */
  ask(channel, question, timeoutMs = ANSWER_MS) {
    const questionId = newId();
    const answer = this.#answers.expect(questionId, timeoutMs);
    this.#send(channel, { ...question, questionId }).then(
      (wasHeard) => wasHeard || this.#answers.giveUp(questionId),
    );
    return answer;
  }

  #send(channel, message) {
    return this.#bus.publish(channel, { ...message, from: this.#serverId });
  }

  #receive(message) {
    if (message.from === this.#serverId)
      return message.questionId && this.#answers.giveUp(message.questionId);
    switch (message.type) {
      case 'answer':
        return this.#answers.settle(message.questionId, message.error, message.value);
      case 'describe':
        return this.#answer(message, () => this.#describe(message.hubId));
      case 'call':
        return this.#answer(message, () => this.#call(message));
      case 'taken':
        return this.#links.find(message.hubId)?.giveWay();
      case 'news':
        return this.#onNews(message.news);
      case 'syncAll':
        return this.#syncAll();
      default:
        return this.lines.receive(message);
    }
  }

  async #answer({ from, questionId }, work) {
    const answer = { type: 'answer', questionId };
    try {
      answer.value = await work();
    } catch (error) {
      answer.error = Refusal.from(error).toJSON();
    }
    this.#send(serverChannel(from), answer);
  }

  #describe(hubId) {
    const link = this.#links.find(hubId);
    if (!link) return null;
    const { linkId } = link;
    return { serverId: this.#serverId, hubId, linkId, record: link.record(), uptimeMs: link.uptimeMs() };
  }

  #call(message) {
    const link = this.#linkNamedIn(message);
    if (!link) throw new Refusal('hub_unreachable');
    return link[message.method](message.argument);
  }

  /** A deadline holds only for the link it was made from: a hub that has restarted has a new clock. */
  #linkNamedIn({ hubId, linkId }) {
    const link = this.#links.find(hubId);
    return link?.linkId === linkId ? link : null;
  }

  /** Changes made on any server while this one was cut off may have missed their hubs. */
  #catchUp() {
    if (!this.#missedNews) return;
    this.#missedNews = false;
    this.#send(EVERY_SERVER, { type: 'syncAll' });
    this.#syncAll();
  }

  #syncAll = coalesce(async () => {
    for (const link of this.#links.all()) {
      await link.sync();
      await nextTurn();
    }
  });
}
