import { EventEmitter } from 'node:events';
import { check } from '../core/fields.js';
import { isAdmin } from '../core/permissions.js';
import { recordingSchema } from '../core/protocol/config.js';
import { Refusal } from '../core/refusal.js';
import { createController } from './broadcast/index.js';
import { LiveDesk } from './broadcast/liveDesk.js';
import { Mode } from './broadcast/mode.js';
import { radioLeadMs } from './broadcast/outlets/radio.js';
import { Volumes } from './broadcast/volumes.js';
import { CommandMemory } from './commandMemory.js';
import { broadcastActions, createCommandRunner } from './commands.js';
import { Amplifier } from './devices/amplifier.js';
import { Automation } from './devices/automation.js';
import { AdhanScheduler } from './schedule/adhanScheduler.js';
import { PrayerDays } from './schedule/prayerDays.js';
import { Prefetcher } from './storage/prefetcher.js';

/**
 * A hub without its hardware, disk, clock or network, which are all passed in. `keyer` and `board` are null where
 * there is none. Emits `status` after each change, and `live` with each message about a live broadcast.
 */
export function createHub({
  store,
  config,
  outbox,
  cache,
  troubles,
  audio,
  keyer,
  board,
  hardware,
  frequencyMHz = null,
  radioTiming,
  time,
  clock,
  logger,
}) {
  const hub = new EventEmitter();
  let isClosed = false;
  let isChangePending = false;

  // Parts report changes from the middle of their work, so the hub looks at them once that is done.
  function onChange() {
    if (isChangePending) return;
    isChangePending = true;
    queueMicrotask(() => {
      isChangePending = false;
      if (!isClosed) scheduler.update();
      prefetcher.rest(isClosed || live.broadcast !== null);
      noteSilentOutputs();
      hub.emit('status');
    });
  }

  function refresh() {
    automation.update();
    onChange();
  }

  const days = new PrayerDays({ store, config });
  const automation = new Automation({ board, store, config, outbox, days, troubles, time, clock, onChange });
  const amplifier = new Amplifier({ automation, clock });
  const prefetcher = new Prefetcher({ cache, clock, onChange });
  const mode = new Mode({ store, config, outbox, audio, keyer, clock });
  const volumes = new Volumes({ store, audio });
  const controller = createController({
    ...{ mode, config, audio, cache, amplifier, keyer, radioTiming, store, outbox, troubles },
    ...{ time, clock, logger },
    adhans: { waiting: () => scheduler.waiting, current: (prayer) => scheduler.currentAdhan(prayer) },
  });
  const live = new LiveDesk({ controller, config, mode, store, clock });
  const scheduler = new AdhanScheduler({
    ...{ store, outbox, days, config, mode, controller, amplifier, cache, time, clock, onChange },
    leadInMs: radioLeadMs(radioTiming),
  });

  const actions = {
    ...broadcastActions({ controller, mode, volumes, clock }),
    putDayTable: (table) => days.accept(table).then(refresh),
    setDevice({ channel, on }, command) {
      if (!on && amplifier.isInUse(channel)) throw new Refusal('amplifier_in_use');
      return automation.switchByHand(channel, on, command);
    },
  };
  const memory = new CommandMemory({ store });

  function status() {
    const { status: broadcast, faults = [] } = controller.running ?? {};
    const lostOutputs = faults.filter((cause) => !troubles.list.some(({ code }) => code === cause));
    return {
      mode: mode.current,
      broadcastState: controller.state,
      switchingMode: mode.isSwitching,
      radioFrequencyMHz: frequencyMHz,
      broadcast: broadcast ? { ...broadcast, userIsAdmin: isAdmin(config.memberOf(broadcast.userId)) } : null,
      error: controller.error,
      hardware,
      volumes: volumes.current,
      channels: automation.channels,
      ...scheduler.status,
      skippedAdhan: controller.broadcast?.skip.prayer ?? null,
      missingRecordings: prefetcher.missing,
      troubles: [...troubles.list, ...lostOutputs.map((code) => ({ code, params: {} }))],
      clockTrusted: time.isTrusted,
      dayTable: days.status,
      // Until the hub knows its mode, the server must not take the default for the mosque's choice.
      storedConfig: mode.isKnown ? config.savedDigest : null,
    };
  }

  function noteSilentOutputs() {
    const applies = {
      no_transmitter: mode.current === 'radio' && !keyer,
      volume_off: mode.outputs.some((output) => volumes.lasting[output] === 0),
    };
    for (const [code, isSo] of Object.entries(applies)) troubles[isSo ? 'raise' : 'clear'](code);
  }

  function applyConfig() {
    const plan = controller.broadcast?.plan;
    if (plan && config.whyNotOnAir(plan))
      controller.cut(plan.centre ? 'centre_unlinked' : 'permission_withdrawn');
    const scheduled = (config.current?.schedule ?? []).filter((row) => row.autoPlay && row.recording);
    prefetcher.setScheduled(scheduled.map((row) => row.recording));
    refresh();
  }

  /** A replaced hub that kept its schedule would call every adhan a second time. */
  function forgetMosque() {
    controller.cut('permission_withdrawn');
    config.replace(null, null);
    for (const owner of [scheduler, mode, volumes]) owner.forgetMosque();
    applyConfig();
    // The next mosque is not to inherit the failure of what was cut.
    controller.offAir.then(() => {
      scheduler.forgetMosque();
      if (controller.state === 'error') controller.acknowledge();
      onChange();
    });
  }

  for (const part of [controller, mode, volumes, troubles]) part.on('change', onChange);
  controller.on('over', () => volumes.broadcastIsOver());
  live.on('message', (message) => hub.emit('live', { waitingAdhan: scheduler.waiting?.prayer, ...message }));
  store.on('saved', () => hub.emit('status'));
  time.on('change', refresh);
  controller.recover();
  applyConfig();

  return Object.assign(hub, {
    live,
    status,
    forgetMosque,
    runCommand: createCommandRunner({ actions, live, memory, config, status, clock, logger }),
    prefetch: (recording) => prefetcher.offer(check(recordingSchema, recording)),

    configure({ config: sent, digest, confirmed }) {
      const next = config.read(sent);
      if (!next) return;
      if (config.current && next.mosqueId !== config.current.mosqueId) forgetMosque();
      // An unpaired hub of the first release stored a mode that nobody had chosen.
      if (!config.current && confirmed) mode.forgetMosque();
      config.replace(next, digest);
      mode.recover(confirmed?.mode);
      volumes.recover(confirmed?.volumes);
      applyConfig();
    },

    async close() {
      isClosed = true;
      time.off('change', refresh);
      scheduler.stop();
      automation.stop();
      prefetcher.rest(true);
      // An adhan that has not begun is left for the next start.
      const isAdhanAhead = controller.state === 'connecting' && controller.broadcast.plan.adhan;
      controller.cut(isAdhanAhead ? 'not_due' : 'hub_restarted');
      await controller.offAir;
      amplifier.stop();
      await store.save();
    },
  });
}
