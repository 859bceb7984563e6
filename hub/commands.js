import { whyNot } from '../core/broadcastState.js';
import { COMMAND_SCHEMAS } from '../core/commandSchemas.js';
import { check } from '../core/fields.js';
import { can } from '../core/permissions.js';
import { recordingSchema } from '../core/protocol/config.js';
import { readGoLive } from '../core/protocol/messages.js';
import { COMMAND_ANSWER_MS } from '../core/protocol/sockets.js';
import { Refusal } from '../core/refusal.js';
import { within } from './time/clock.js';

/** Leaves the answer time to travel. */
const ANSWER_WAIT_MS = COMMAND_ANSWER_MS - 500;

/** What the commands that concern the sound do, once they have passed the checks. */
export function broadcastActions({ controller, mode, volumes, clock }) {
  async function sound(plan, { id, member }) {
    const started = controller.start({ id, userId: member.userId, userName: member.displayName, ...plan });
    const failure = await within(clock, ANSWER_WAIT_MS, started);
    if (failure) throw new Refusal(failure);
  }

  return {
    soundTest: (_, command) => sound({ kind: 'test' }, command),
    acknowledge: () => controller.acknowledge(),

    play({ skipAdhan }, command) {
      const recording = check(recordingSchema, command.args.recording);
      return sound({ kind: 'recording', recording, skipAdhan }, command);
    },

    stop({ broadcastId, skipAdhan }, { member }) {
      const { broadcast } = controller;
      // A late tap on Stop must not end the adhan that has begun since.
      if (broadcastId && broadcastId !== broadcast.plan.id) throw new Refusal('nothing_on_air');
      if (skipAdhan && broadcast.plan.kind === 'live') broadcast.skip.tickWaiting();
      broadcast.stop('stopped', member);
      return within(clock, ANSWER_WAIT_MS, controller.offAir);
    },

    setMode(args, { userId, isOverdue }) {
      // An adhan or a centre's call does not wait for a switch.
      const whyNotNow = () => (controller.running ? 'busy' : isOverdue() && 'hub_unreachable');
      return mode.switchTo(args.mode, { userId, whyNotNow });
    },

    setVolume: ({ output, percent }, { member }) =>
      can(member, 'switchMode') ? volumes.set(output, percent) : volumes.setForThisBroadcast(output, percent),
  };
}

/**
 * Returns `run(command)`, which resolves to null or to the error for the user. A command acts at most once, never
 * after its deadline, and only if the hub's own copy of the permissions allows it.
 */
export function createCommandRunner({ actions, live, memory, config, status, clock, logger }) {
  async function act({ id, name, userId, deadlineMs, args }) {
    if (!(clock.uptime() <= deadlineMs)) throw new Refusal('hub_unreachable');
    const answerByMs = clock.uptime() + ANSWER_WAIT_MS;
    const isOverdue = () => clock.uptime() >= answerByMs;
    if (name === 'goLive') {
      return within(clock, ANSWER_WAIT_MS, live.goLive(readGoLive(args), { userId, isOverdue }), () => {
        throw new Refusal('busy');
      });
    }

    if (!Object.hasOwn(actions, name)) throw new Refusal('wrong_version');
    const checked = check(COMMAND_SCHEMAS[name], args);
    const member = config.memberOf(userId);
    const cause = whyNot(name, { ...status(), online: true }, member, checked);
    if (cause) throw new Refusal(cause);
    await actions[name](checked, { id, userId, member, args, isOverdue });
  }

  async function answer(command) {
    try {
      await act(command);
      return null;
    } catch (error) {
      if (!(error instanceof Refusal))
        logger.error({ err: error, command: command.name }, 'A command failed');
      return Refusal.from(error).toJSON();
    }
  }

  return function run(command) {
    const { id, name, userId, deadlineMs, args } = command;
    // The server adds the recording's details, which an edit may change between repeats.
    const request = [name, userId, { ...args, recording: null }];
    const earlier = memory.recall(id, request);
    if (earlier) return earlier;
    // A late command may be sent again, and a repeated goLive is known by its broadcast's id.
    const isKept = name !== 'goLive' && clock.uptime() <= deadlineMs;
    const answering = answer(command);
    if (isKept) memory.remember(id, request, answering);
    return answering;
  };
}
