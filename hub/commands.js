import { whyNot } from '../core/broadcastState.js';
import { COMMAND_SCHEMAS } from '../core/commandSchemas.js';
import { check } from '../core/fields.js';
import { Refusal } from '../core/refusal.js';
import { COMMAND_ANSWER_MS } from '../core/protocol/sockets.js';
import { recordingSchema } from './link/schemas.js';
import { within } from './time/clock.js';

/** Leaves the answer time to travel. */
const ANSWER_WAIT_MS = COMMAND_ANSWER_MS - 500;
const REMEMBERED_COMMANDS = 1000;

/** What each command does, once it has passed the checks. */
function actionsOf({ amplifier, automation, clock, controller, modeSwitch, scheduler, timetable, refresh }) {
  const start = (kind, { id, member }, recording) =>
    controller.start({ id, kind, userId: member.userId, userName: member.displayName, recording });

  async function sound(kind, command, recording) {
    const error = await within(clock, ANSWER_WAIT_MS, start(kind, command, recording));
    if (error) throw Refusal.fromJSON(error);
  }

  return {
    goLive: (_, command) => void start('live', command),
    play: (_, command) => sound('recording', command, check(recordingSchema, command.args.recording)),
    soundTest: (_, command) => sound('test', command),
    acknowledge: () => controller.acknowledge(),
    setMode: ({ mode }, command) => modeSwitch.setMode(mode, command),
    putDayTable: (table) => timetable.accept(table).then(refresh),

    stop({ broadcastId, skipAdhan }, { userId }) {
      const { plan } = controller.current;
      // A late tap on Stop must not end the adhan that has begun since.
      if (broadcastId && broadcastId !== plan.id) throw new Refusal('nothing_on_air');
      if (skipAdhan && plan.kind === 'live') scheduler.skipWaiting(userId);
      controller.stop('stopped', userId);
      return within(clock, ANSWER_WAIT_MS, controller.ended);
    },

    setDevice({ channel, on }, command) {
      if (!on && amplifier.isInUse(channel)) throw new Refusal('amplifier_in_use');
      return automation.switchByHand(channel, on, command);
    },
  };
}

/**
 * Returns `run(command)`, which resolves to null or to the error for the user. A command acts at most once, never
 * after its deadline, and only if the hub's own copy of the permissions allows it.
 */
export function createCommandRunner(parts) {
  const { clock, controller, logger, memberOf, status } = parts;
  const actions = actionsOf(parts);
  const results = new Map();

  async function act({ id, name, userId, deadlineMs, args }) {
    if (!Object.hasOwn(actions, name)) throw new Refusal('wrong_version');
    const checked = check(COMMAND_SCHEMAS[name], args);
    const member = memberOf(userId);
    const refusalCode = () => whyNot(name, { ...status(), online: true }, member);
    if (checked.acknowledge && refusalCode() === 'unacknowledged_error') controller.acknowledge();
    const code = refusalCode();
    if (code) throw new Refusal(code);

    const answerByMs = Math.min(clock.uptime(), deadlineMs) + ANSWER_WAIT_MS;
    const isOverdue = () => clock.uptime() > answerByMs;
    await actions[name](checked, { id, userId, member, args, isOverdue });
  }

  return async function run(command) {
    if (results.has(command.id)) return results.get(command.id);
    if (!(clock.uptime() <= command.deadlineMs)) return new Refusal('hub_unreachable').toJSON();
    const result = act(command).then(
      () => null,
      (error) => {
        if (!(error instanceof Refusal))
          logger.error({ err: error, command: command.name }, 'A command failed');
        return Refusal.from(error).toJSON();
      },
    );
    results.set(command.id, result);
    if (results.size > REMEMBERED_COMMANDS) results.delete(results.keys().next().value);
    return result;
  };
}
