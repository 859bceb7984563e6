import { EventEmitter } from 'node:events';
import { check } from '../core/fields.js';
import { mayCommand } from '../core/permissions.js';
import { BroadcastController } from './broadcast/controller.js';
import { createModeSwitch } from './broadcast/modeSwitch.js';
import { createCommandRunner } from './commands.js';
import { configSchema, recordingSchema } from './link/schemas.js';
import { AdhanLedger } from './schedule/adhanLedger.js';
import { AdhanScheduler } from './schedule/adhanScheduler.js';
import { Amplifier } from './devices/amplifier.js';
import { Automation } from './devices/automation.js';
import { Timetable } from './schedule/timetable.js';
import { Prefetcher } from './storage/prefetcher.js';
import { unpairedState } from './storage/store.js';

const STARTED_BY = { live: 'goLive', recording: 'play', test: 'soundTest' };

/**
 * A hub without its hardware, disk, clock or network, which are all passed in.
 * Emits `status` after each change, and `live` with each message for the live sender.
 *
 * @param given { store, outbox, cache, audio, keyer, board, time, clock, logger, hardware, frequencyMHz,
 *   leadInMs, tailMs }, with `keyer` and `board` null where there is none
 */
export function createHub(given) {
  const { store, time } = given;
  const { state } = store;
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
      prefetcher.rest(isClosed || controller.current?.plan.kind === 'live');
      hub.emit('status');
    });
  }

  function refresh() {
    automation.update();
    onChange();
  }

  const parts = { ...given, onChange, refresh, status, memberOf, timetable: new Timetable(store) };
  const automation = (parts.automation = new Automation(parts));
  const amplifier = (parts.amplifier = new Amplifier(parts));
  const controller = (parts.controller = new BroadcastController(parts));
  const ledger = (parts.ledger = new AdhanLedger(parts));
  const scheduler = (parts.scheduler = new AdhanScheduler(parts));
  const modeSwitch = (parts.modeSwitch = createModeSwitch(parts));
  const prefetcher = new Prefetcher(parts);

  function memberOf(userId) {
    return state.config?.members.find((member) => member.userId === userId);
  }

  function status() {
    return {
      mode: state.mode,
      broadcastState: controller.state,
      switchingMode: modeSwitch.isSwitching,
      radioFrequencyMHz: given.frequencyMHz ?? null,
      broadcast: controller.current?.status ?? null,
      error: controller.state === 'error' ? state.error : null,
      hardware: given.hardware,
      channels: automation.channels,
      waitingAdhan: scheduler.waitingPrayer,
      adhanAlerts: ledger.alerts,
      missingRecordings: prefetcher.missing,
      clockTrusted: time.isTrusted,
      dayTable: parts.timetable.status,
    };
  }

  function applyConfig() {
    const plan = controller.current?.plan;
    if (plan?.userId && !mayCommand(memberOf(plan.userId), STARTED_BY[plan.kind]))
      controller.cut('permission_withdrawn');
    const scheduled = (state.config?.schedule ?? []).filter((row) => row.autoPlay && row.recording);
    prefetcher.setScheduled(scheduled.map((row) => row.recording));
    refresh();
  }

  /** With no id, any live broadcast matches. */
  function isLive(broadcastId) {
    const plan = controller.current?.plan;
    return plan?.kind === 'live' && (broadcastId ?? plan.id) === plan.id;
  }

  controller.on('change', onChange);
  controller.on('live', (message) =>
    hub.emit(
      'live',
      message.type === 'report' ? { waitingAdhan: scheduler.waitingPrayer, ...message } : message,
    ),
  );
  time.on('change', refresh);
  controller.recover();
  applyConfig();

  return Object.assign(hub, {
    status,
    runCommand: createCommandRunner(parts),
    pushFrame: (frame) => controller.current?.push(frame),
    prefetch: (recording) => prefetcher.offer(check(recordingSchema, recording)),

    configure(sent) {
      const config = check(configSchema, sent);
      if (config.mosqueId !== state.config?.mosqueId) Object.assign(state, unpairedState());
      if (JSON.stringify(config) !== JSON.stringify(state.config)) {
        state.config = config;
        store.save();
      }
      applyConfig();
    },

    /** A replaced hub that kept its schedule would call every adhan a second time. */
    forgetMosque() {
      controller.cut('permission_withdrawn');
      Object.assign(state, unpairedState());
      store.save();
      applyConfig();
      // The next mosque is not to inherit an error.
      controller.ended.then(() => {
        state.adhanAlerts = [];
        if (controller.state === 'error') controller.acknowledge();
      });
    },

    liveStopped({ broadcastId, skipAdhan }) {
      if (!isLive(broadcastId)) return;
      if (skipAdhan === true) scheduler.skipWaiting(controller.current.plan.userId);
      controller.stop('stopped');
    },

    liveLost({ broadcastId, cause }) {
      if (!isLive(broadcastId)) return;
      if (cause === 'permission_withdrawn') controller.cut(cause);
      else controller.stop(cause);
    },

    async close() {
      isClosed = true;
      time.off('change', refresh);
      scheduler.stop();
      automation.stop();
      prefetcher.rest(true);
      // An adhan that has not begun is left for the next start.
      const isAdhanAhead = controller.state === 'connecting' && controller.current.plan.adhan;
      controller.cut(isAdhanAhead ? 'not_due' : 'hub_restarted');
      await controller.ended;
      amplifier.stop();
      await store.save();
    },
  });
}
