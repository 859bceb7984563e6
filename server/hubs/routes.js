import { COMMAND_ROUTES, COMMAND_SCHEMAS } from '../../core/commandSchemas.js';
import { id } from '../../core/fields.js';
import { mayCallFollowers, mayCommand } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { HUB_PATH, MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { bearerToken, route } from '../http/route.js';
import { sendRecordingFile } from '../recordings/sendFile.js';
import { findRecording, toHubRecording } from '../recordings/store.js';
import { hashSecret } from '../secrets.js';
import { findHubBySecret } from './store.js';

const SUMMARIES = {
  play: 'Play a recording to the mosque. Needs play, and with `to` also central',
  soundTest: 'Send a short chime through the current mode. Needs live or play',
  stop: "Stop one's own broadcast, or that of someone one manages, or the adhan or a centre's call with live or play",
  acknowledge: 'Clear the standing error. Needs live or play',
  setMode: 'Switch between radio and internet. Needs switchMode',
  setVolume: "Set an output's volume. Needs switchMode, except during one's own broadcast",
  setDevice: 'Switch a relay until its next rule event. Needs automation',
  putDayTable: 'Send the prayer times of the coming days. Needs automation',
};

async function requireRecording(db, recordingId, mosqueId) {
  const recording = await findRecording(db, recordingId);
  if (recording?.mosqueId !== mosqueId) throw new Refusal('not_found');
  return recording;
}

const tellHub = (app, { member, arrivedAtMs }, order) =>
  app.hubs.command(member.mosqueId, order, arrivedAtMs);

async function play(app, request, order) {
  const { to, recordingId, skipAdhan } = order.args;
  const recording = await requireRecording(app.db, recordingId, request.member.mosqueId);
  if (!to)
    return tellHub(app, request, { ...order, args: { ...order.args, recording: toHubRecording(recording) } });
  if (!mayCallFollowers(request.member, 'play')) throw new Refusal('not_permitted');
  return app.live.play(request.member, { id: order.id, recording, to, skipAdhan }, request.arrivedAtMs);
}

async function stop(app, request, order) {
  try {
    return await tellHub(app, request, order);
  } catch (error) {
    // A call goes on at the followers after the centre's own hub has failed.
    const mayBeACall = ['nothing_on_air', 'hub_unreachable'].includes(error.code);
    if (!mayBeACall || !(await app.live.calls.stop(request.member, order.args.broadcastId))) throw error;
    return app.hubs.status(request.member.mosqueId);
  }
}

function commandRoute(app, name) {
  const carryOut = { play, stop }[name] ?? tellHub;
  route(app, {
    method: 'POST',
    url: `/mosques/:id/hub/${COMMAND_ROUTES[name]}`,
    summary: SUMMARIES[name],
    access: 'member',
    body: COMMAND_SCHEMAS[name].shape({ commandId: id().optional() }),
    // `to` may name as many followers as on the live socket.
    bodyLimit: name === 'play' ? MAX_MESSAGE_BYTES : undefined,
    rates: ['change'],
    reply: 'Hub',
    handler(request) {
      const {
        member,
        body: { commandId, ...args },
      } = request;
      if (!mayCommand(member, name)) throw new Refusal('not_permitted');
      // Scoped, so that nobody can pass off a command as a repeat of someone else's.
      const scopedId = commandId && hashSecret(`${member.userId}/${name}/${commandId}`).slice(0, 32);
      return carryOut(app, request, { id: scopedId, name, userId: member.userId, args });
    },
  });
}

export function hubRoutes(app) {
  route(app, {
    method: 'GET',
    url: '/mosques/:id/hub',
    summary: "The hub's status, or its last one while it is offline",
    access: 'member',
    reply: 'Hub',
    handler: ({ member }) => app.hubs.status(member.mosqueId),
  });

  for (const name of Object.keys(COMMAND_ROUTES)) commandRoute(app, name);

  route(app, {
    method: 'GET',
    url: `${HUB_PATH}/recordings/:id/file`,
    summary: "A recording's audio, for its mosque's hub. The bearer token is the hub's secret",
    access: 'public',
    reply: 'Audio',
    async handler(request, reply) {
      const hub = await findHubBySecret(app.db, bearerToken(request) ?? '');
      if (!hub?.mosque_id) throw new Refusal('signed_out');
      return sendRecordingFile(reply, await requireRecording(app.db, request.params.id, hub.mosque_id));
    },
  });
}
