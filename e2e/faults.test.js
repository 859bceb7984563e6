// Each fault strikes a radio broadcast between real processes. It must end in a stated, logged state with the
// transmitter unkeyed, and the next broadcast must work. How soon is printed, and asserted on simulated time.
import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { describe, test } from 'node:test';
import { startRigctld } from './support/rigctld.js';
import { makeSpeech, peak, shareHeard, toBytes, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const sermon = makeSpeech({ seconds: 90, seed: 21 });
const announcement = makeSpeech({ seconds: 2, seed: 22 });

/** `strike` may return what mends the fault once the key is up. `live` and `playing` are the causes to expect. */
const FAULTS = {
  'the hub is frozen': {
    live: /hub_stalled/,
    playing: /hub_stalled/,
    strike: ({ stack }) => stack.hub.freeze().then(() => stack.hub.thaw),
  },
  'the sender is frozen with its socket open': {
    live: /sender_stalled/,
    strike: ({ sender }) => sender.freeze(),
  },
  'the sender is killed': { live: /sender_lost/, strike: ({ sender }) => void sender.stop('SIGKILL') },
  'the server is frozen': {
    live: /server_lost/,
    // A sender that lived on would continue.
    strike: ({ stack, sender }) =>
      stack.server.freeze().then(() => () => sender.stop('SIGKILL').then(stack.server.thaw)),
  },
  'the hub is killed': {
    live: /hub_restarted/,
    playing: /hub_restarted/,
    strike: ({ stack }) => stack.hub.stop('SIGKILL').then(() => stack.startHub),
  },
  'rigctld is killed': {
    live: /radio_no_answer/,
    playing: /radio_no_answer/,
    async strike(scene) {
      await scene.rig.kill();
      await scene.stack.waitForStatus({ broadcastState: 'error' });
      scene.rig = await startRigctld({ port: scene.rig.port });
    },
  },
  'the radio unkeys itself': {
    live: /radio_dropped/,
    playing: /radio_dropped/,
    strike: ({ rig }) => void rig.setKeyed(false),
  },
  'the sound device is lost': {
    live: /output_lost/,
    playing: /output_lost/,
    strike: ({ stack }) => rm(stack.radioFile),
  },
  "the speaker's permission is withdrawn": {
    live: /permission_withdrawn/,
    playing: /permission_withdrawn/,
    async strike({ stack, official }) {
      const grant = (perms) =>
        stack.admin.api.saveMember(stack.mosque.id, { userId: official.user.id, role: 'official', perms });
      await grant([]);
      return () => grant(['live', 'play']);
    },
  },
};

async function openScene(t) {
  const scene = { rig: await startRigctld() };
  t.after(async () => {
    await scene.stack?.close();
    await scene.rig.kill();
  });
  const stack = (scene.stack = await startStack({ radio: scene.rig.url }));
  scene.official = await stack.addMember(['live', 'play']);
  scene.announcement = await stack.upload(toWav(announcement));
  await stack.admin.hub.setMode('radio');
  return scene;
}

async function startBroadcast(scene, state) {
  const { stack, official } = scene;
  const heard = stack.listen();
  if (state === 'live') {
    scene.sender = stack.startLive(official);
    scene.sender.child.stdin.write(toBytes(sermon));
  } else {
    await official.hub.play((await stack.upload(toWav(sermon))).id);
  }
  await stack.waitForStatus((hub) => hub.broadcastState === state && hub.broadcast.elapsedMs > 500);
  await waitFor('sound on the radio output', () => peak(heard('radio')) > 0.05);
  assert.equal(await scene.rig.isKeyed(), true);
}

async function checkNextBroadcast({ stack, rig, announcement: { id } }) {
  const heard = stack.listen();
  await stack.admin.hub.play(id);
  await stack.waitForStatus({ broadcastState: 'idle' });
  assert.ok(shareHeard(announcement, heard('radio')) > 0.8);
  assert.equal(await rig.isKeyed(), false);
  assert.equal(peak(heard('speaker')), 0);
}

describe('faults on air', { concurrency: availableParallelism() + 1 }, () => {
  for (const [name, fault] of Object.entries(FAULTS)) {
    test(name, async (t) => {
      const scene = await openScene(t);
      const { stack, official } = scene;
      for (const state of ['live', 'playing'].filter((each) => fault[each])) {
        await startBroadcast(scene, state);
        const struckMs = performance.now();
        const mend = await fault.strike(scene);
        await waitFor('the unkey', async () => !(await scene.rig.isKeyed()));
        t.diagnostic(`${state}: unkeyed after ${Math.round(performance.now() - struckMs)} ms`);
        await mend?.();

        const { error } = await stack.waitForStatus({ broadcastState: 'error' });
        assert.match(error.code, fault[state]);
        const action = state === 'live' ? 'live_stop' : 'play';
        const entry = await stack.waitForLog(action, 'failed', ({ facts }) => facts.cause === error.code);
        assert.equal(entry.userId, official.user.id);
        await stack.admin.hub.acknowledge();
        await checkNextBroadcast(scene);
      }
    });
  }

  test('a recording plays on without the server, and its log arrives once when the server is back', async (t) => {
    const { stack, rig, official } = await openScene(t);
    const talk = makeSpeech({ seconds: 6, seed: 23 });
    const heard = stack.listen();
    await official.hub.play((await stack.upload(toWav(talk))).id);
    await stack.waitForStatus({ broadcastState: 'playing' });
    await stack.server.stop('SIGKILL');
    await waitFor('the unkey', async () => !(await rig.isKeyed()));
    assert.ok(shareHeard(talk, heard('radio')) > 0.9);
    await stack.startServer();
    await stack.waitForStatus({ broadcastState: 'idle' });
    await stack.admin.hub.setMode('internet');
    await stack.waitForLog('mode_change', 'ok', ({ detail }) => detail === 'internet');
    assert.deepEqual(
      (await stack.log()).map(({ action }) => action),
      ['mode_change', 'play', 'mode_change'],
    );
  });
});
