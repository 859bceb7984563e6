import { EventEmitter } from 'node:events';
import { array, object, string } from 'yup';
import { FRAME_MS } from '../../core/audioFormat.js';
import { whyNotStart } from '../../core/broadcastState.js';
import { Refusal, REFUSALS } from '../../core/refusal.js';
import { isBreak, isFailure } from './causes.js';

const REMEMBERED_ENDS = 20;
/** With no frame for this long, a broadcast gives way to a new one from the same sign-in, as after a reload. */
const ABANDONED_MS = 1000;
/** A server may have thousands of followers to listen to. */
const FOLLOWER_REPORT_MS = 900;

const endsSchema = array(object({ id: string().required(), cause: string().required() }));

/** What each of the server's messages does to the broadcast that it names. */
const ORDERS = {
  liveFrom: ({ source }, { sequence }) => source.expectFrom(sequence),
  liveJump: ({ source }, { sequence }) => source.jumpTo(sequence),
  liveSkip: (broadcast, { prayer }) => broadcast.tickSkip(prayer),
  liveStillHere: (broadcast) => broadcast.someoneIsThere(),
  liveRenew: (broadcast) => broadcast.renew(),
  liveStop(broadcast, { skipAdhan }) {
    if (skipAdhan) broadcast.skip.tickWaiting();
    broadcast.stop(hasWholeRecording(broadcast) ? null : 'stopped');
  },
  liveLost(broadcast, { cause }) {
    if (['permission_withdrawn', 'centre_unlinked'].includes(cause)) broadcast.cut(cause);
    else broadcast.stop(Object.hasOwn(REFUSALS, cause) ? cause : 'sender_lost');
  },
};

/**
 * The hub's side of a broadcast that comes as frames: who may begin, attach, continue or replace one, and what its
 * sender is told. Emits `message` with each one for the server, and `renewed`.
 */
export class LiveDesk extends EventEmitter {
  #controller;
  #config;
  #mode;
  #clock;
  #ends;
  /** A broadcast whose sender came back while it was still playing out or unkeying. */
  #wantedBack = null;

  constructor({ controller, config, mode, store, clock }) {
    super();
    this.#controller = controller;
    this.#config = config;
    this.#mode = mode;
    this.#clock = clock;
    this.#ends = store.fact('endedBroadcasts', [], endsSchema);
    controller.on('broken', (broadcast, outcome) => this.#onBroken(broadcast, outcome));
    controller.on('over', (broadcast, outcome) => broadcast.isStreamed && this.#onOver(broadcast, outcome));
  }

  /** Running or waiting to be continued. Else null. */
  get broadcast() {
    const { broadcast } = this.#controller;
    return broadcast?.isStreamed ? broadcast : null;
  }

  async goLive(args, { userId, isOverdue }) {
    const plan = this.#planFor(args, userId);
    refuse(this.#config.whyNotOnAir(plan));
    if (this.broadcast?.plan.id !== plan.id) {
      this.#refuseIfEnded(args);
      if (this.#mayReplace(plan)) {
        this.broadcast.stop('sender_lost');
        await this.#controller.offAir;
        refuse(isOverdue() ? 'busy' : this.#config.whyNotOnAir(plan));
      }
    }
    if (this.broadcast?.plan.id === plan.id) this.#attach(plan);
    else this.#begin(plan, args);
  }

  obey(message) {
    const { broadcast } = this;
    if (broadcast?.plan.id !== message.broadcastId) {
      if (message.type === 'liveFrom') broadcast?.source.ignoreFrames();
      return;
    }
    if (message.type === 'liveLost') this.#wantedBack = null;
    ORDERS[message.type](broadcast, message);
  }

  push(frames) {
    this.broadcast?.source.push(frames);
  }

  linkWentSilent() {
    this.broadcast?.source.blameLink();
  }

  linkClosed() {
    this.#wantedBack = null;
    this.broadcast?.stop('server_lost');
  }

  #planFor({ broadcastId, signIn, continuable, skipAdhan, audience, centre, recording }, userId) {
    const speaker = centre
      ? { userId: null, userName: centre.userName, centre }
      : { userId, userName: this.#config.memberOf(userId)?.displayName, audience };
    const kind = recording ? 'recording' : 'live';
    return { id: broadcastId, kind, ...speaker, signIn, continuable, skipAdhan, recording };
  }

  #refuseIfEnded({ broadcastId, resume }) {
    const end = this.#ends.value.find(({ id }) => id === broadcastId);
    if (end) throw new Refusal(end.cause, end.stoppedByName ? { stoppedByName: end.stoppedByName } : {});
    if (resume) throw new Refusal('cannot_continue');
  }

  /** The centre's own hub lets only one call run, so at a follower any of its speakers counts as the same. */
  #isSameCaller({ signIn, centre }) {
    const held = this.broadcast?.plan;
    return (
      Boolean(held?.continuable) && (centre ? Boolean(held.centre) : !held.centre && held.signIn === signIn)
    );
  }

  #mayReplace(plan) {
    if (!this.#isSameCaller(plan)) return false;
    return this.broadcast.isEnding || this.broadcast.source.msSinceLastFrame >= ABANDONED_MS;
  }

  #begin(plan, { acknowledge, errorAt }) {
    const controller = this.#controller;
    const { error } = controller;
    if (plan.centre) {
      if (controller.broadcast && !(controller.isBroken && this.#isSameCaller(plan))) refuse('busy');
    } else {
      const hasSeenError = acknowledge && (errorAt ?? error?.at) === error?.at;
      if (error && (hasSeenError || (error.continuable && this.#isSameCaller(plan))))
        controller.acknowledge();
      refuse(whyNotStart({ broadcastState: controller.state, switchingMode: this.#mode.isSwitching }));
    }
    controller.start(plan);

    const { broadcast } = controller;
    let nextReportMs = 0;
    broadcast.on('onAir', () => this.#sayOnAir());
    broadcast.on('renewed', () => this.emit('renewed'));
    broadcast.on('report', (report) => {
      if (this.#clock.uptime() < nextReportMs) return;
      if (plan.centre) nextReportMs = this.#clock.uptime() + FOLLOWER_REPORT_MS;
      this.#say('report', broadcast, report);
    });
  }

  /** One that is still connecting says `onAir` when it is ready, and one that is ending for good says `ended`. */
  #attach({ signIn, skipAdhan }) {
    const { broadcast } = this;
    if (signIn !== broadcast.plan.signIn) refuse('cannot_continue');
    broadcast.tickSkip(skipAdhan);
    if (this.#controller.isBroken) this.#controller.resume();
    else if (broadcast.isEnding) this.#wantedBack = broadcast;
    else if (broadcast.isOnAir) this.#sayOnAir();
  }

  #onBroken(broadcast, { cause }) {
    const isWantedBack = this.#wantedBack === broadcast;
    this.#wantedBack = null;
    if (isWantedBack) this.#controller.resume();
    else this.#say('broken', broadcast, { cause });
  }

  #onOver(broadcast, { cause, failure }) {
    const { plan, source, verdict } = broadcast;
    const stopper = verdict?.stopper;
    const stoppedByName = stopper && stopper.userId !== plan.userId ? stopper.displayName : null;
    const lastCause = verdict?.cause ?? cause ?? 'stopped';
    // A follower that dropped out of a call may join it again.
    if (!(plan.centre && isFailure(lastCause))) {
      const end = { id: plan.id, cause: isBreak(lastCause) ? 'cannot_continue' : lastCause, stoppedByName };
      this.#ends.set([...this.#ends.value, end].slice(-REMEMBERED_ENDS));
    }
    const error = failure && new Refusal(failure).toJSON();
    const { droppedMs } = source.lossesWith();
    this.#say('ended', broadcast, { reason: failure ?? lastCause, error, stoppedByName, droppedMs });
  }

  #sayOnAir() {
    const { broadcast } = this;
    this.#say('onAir', broadcast, { mode: this.#mode.current, received: broadcast.source.received });
  }

  #say(type, { plan }, fields) {
    this.emit('message', { ...fields, type, broadcastId: plan.id });
  }
}

/** The server ends a recording as it does one that was stopped. Its length is known only to a second. */
function hasWholeRecording({ plan: { recording }, source }) {
  return Boolean(recording) && source.received * FRAME_MS >= (recording.durationSec - 1) * 1000;
}

function refuse(cause) {
  if (cause) throw new Refusal(cause);
}
