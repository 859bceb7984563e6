// A live broadcast outlives its sockets and its server. Real processes, judged by the sound that the hub writes.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { byId, launchBrowser, openApp, waitUntilEnabled } from './support/browser.js';
import { makeCountingSound, stretchesHeard } from './support/countingSound.js';
import { startCuttableLink } from './support/cuttableLink.js';
import { startProcess } from './support/processes.js';
import { startRigctld } from './support/rigctld.js';
import { startPostgres, startRedis } from './support/services.js';
import { toBytes, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const SECONDS = 240;
const sound = makeCountingSound(SECONDS);

/** Each goes live, and resolves to the function that stops it as its user would. */
const SPEAKERS = {
  live({ stack, phoneLink }) {
    const live = stack.startLive(stack.admin, { server: phoneLink.url });
    live.child.stdin.write(toBytes(sound));
    return Object.assign(async () => assert.equal(await live.stop('SIGINT'), 0, live.output), { live });
  },

  async Chromium({ stack, phoneLink, afterwards }) {
    const microphoneWav = join(stack.dir, 'microphone.wav');
    await writeFile(microphoneWav, toWav(sound));
    const browser = await launchBrowser({ microphoneWav });
    afterwards(() => browser.close());
    const page = await openApp(browser, phoneLink.url, { account: stack.admin, mosqueId: stack.mosque.id });
    await waitUntilEnabled(byId(page, 'go-live'));
    await byId(page, 'go-live').click();
    return async () => {
      await byId(page, 'live-stop').click();
      await byId(page, 'live-screen').waitFor({ state: 'hidden' });
      assert.deepEqual(page.errors, []);
    };
  },
};

const BREAKS = {
  'a reset': ({ phoneLink }) => phoneLink.reset(),
  'a silent handover': ({ phoneLink }) => phoneLink.handOver(),
  'a dropped hub link': ({ hubLink }) => hubLink.reset(),
  'a killed and restarted server': ({ stack }) => stack.server.stop('SIGKILL').then(stack.startServer),
  async 'a killed server of two'({ stack, phoneLink, hubLink, secondUrl }) {
    phoneLink.targetUrl = hubLink.targetUrl = secondUrl;
    await stack.server.stop('SIGKILL');
    // Only the test asks this one from now on.
    await stack.startServer();
  },
};

async function startTwoServersStorage(afterwards) {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  afterwards(() => Promise.all([postgres.stop(), redis.stop()]));
  return ['--database', postgres.url, '--redis', redis.url];
}

async function openScene(t, { mode, hasTwoServers }) {
  const cleanUps = [];
  const afterwards = (cleanUp) => cleanUps.unshift(cleanUp);
  t.after(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });
  const scene = { afterwards, rig: await startRigctld() };
  afterwards(() => scene.rig.kill());
  const serverArgs = hasTwoServers ? await startTwoServersStorage(afterwards) : [];
  const hubRoute = async (url) => (scene.hubLink = await startCuttableLink(url)).url;
  const stack = (scene.stack = await startStack({ radio: scene.rig.url, serverArgs, hubRoute }));
  scene.phoneLink = await startCuttableLink(stack.url);
  afterwards(() => stack.close().then(scene.hubLink.close).then(scene.phoneLink.close));
  if (hasTwoServers) {
    const second = startProcess([
      'server',
      '--port',
      '0',
      '--data',
      join(stack.dir, 'server'),
      ...serverArgs,
    ]);
    afterwards(second.stop);
    scene.secondUrl = await second.printed(/Listening on (\S+)\n/);
  }
  await stack.admin.hub.setMode(mode);

  const listen = stack.listen();
  const played = () => listen(mode === 'radio' ? 'radio' : 'speaker');
  const loudSamples = () => played().reduce((count, sample) => count + (sample > 500), 0);
  return Object.assign(scene, {
    heard: () => stretchesHeard(played(), SECONDS),
    /** Waits until about this much more has sounded, pauses aside. */
    hearMore(seconds) {
      const enough = loudSamples() + seconds * 20_000;
      return waitFor('more sound', () => loudSamples() > enough, { everyMs: 300 });
    },
  });
}

const liveEntries = (log) => log.filter(({ action }) => action.startsWith('live_'));

describe('continuing', { concurrency: 3 }, () => {
  test('an outage of 40 s ends in a standing error, and nothing sounds when the link returns', async (t) => {
    const scene = await openScene(t, { mode: 'radio' });
    const { live } = SPEAKERS.live(scene);
    await scene.hearMore(1);
    scene.phoneLink.cut();
    await sleep(40_000);
    assert.equal(await live.exited, 1);
    assert.match(live.output, /Reconnecting.*did not play.*No connection/s);
    const before = scene.heard();
    scene.phoneLink.mend();

    const { error } = await scene.stack.waitForStatus((hub) => hub.error?.continuable === false);
    assert.match(error.code, /^sender_/);
    await sleep(2000);
    assert.equal((await scene.stack.status()).broadcastState, 'error');
    assert.deepEqual(scene.heard(), before);
    assert.equal(await scene.rig.isKeyed(), false);
  });

  test('an outage of 20 s continues, and states its loss', async (t) => {
    const scene = await openScene(t, { mode: 'radio' });
    const stop = SPEAKERS.live(scene);
    await scene.hearMore(1);
    scene.phoneLink.cut();
    await Promise.all([sleep(20_000), waitFor('the unkey', async () => !(await scene.rig.isKeyed()))]);
    scene.phoneLink.mend();
    await stop.live.printed(/(did not play)/);
    await stop();

    const [before, after, ...others] = scene.heard();
    assert.deepEqual(others, []);
    const { facts } = await scene.stack.waitForLog('live_stop', 'ok');
    // Either end of the loss may lie in one of the sound's pauses.
    const unheardMs = after.fromMs - before.toMs;
    assert.ok(
      facts.droppedMs >= 9500 && facts.droppedMs <= unheardMs && unheardMs <= facts.droppedMs + 1220,
      `${facts.droppedMs} of ${unheardMs}`,
    );
    assert.match(
      stop.live.output,
      new RegExp(`${Math.ceil(facts.droppedMs / 1000)} s of sound did not play`),
    );
    assert.equal(await scene.rig.isKeyed(), false);
  });

  // On a busy machine Chromium's fake microphone itself skips a buffer or two.
  for (const [speaker, mode, microphoneSkipsMs] of [
    ['Chromium', 'internet', 40],
    ['live', 'radio', 0],
  ]) {
    test(`from ${speaker} in ${mode} mode, no break loses or repeats a frame`, async (t) => {
      const scene = await openScene(t, { mode, hasTwoServers: true });
      const stop = await SPEAKERS[speaker](scene);
      function assertWhole(when) {
        const heard = scene.heard();
        const isWhole = ({ skippedMs }) => skippedMs >= 0 && skippedMs <= microphoneSkipsMs;
        assert.ok(heard.length > 0 && heard.every(isWhole), `After ${when}: ${JSON.stringify(heard)}`);
      }
      await scene.hearMore(1);
      for (const [name, strike] of Object.entries(BREAKS)) {
        await strike(scene);
        await scene.hearMore(1.5);
        await scene.stack.waitForStatus((hub) => hub.broadcastState === 'live' && !hub.broadcast.ending);
        await scene.hearMore(1.5);
        assertWhole(name);
      }
      await stop();
      assertWhole('Stop');
      assert.equal(await scene.rig.isKeyed(), false);

      assert.equal((await scene.stack.waitForLog('live_stop', 'ok')).facts.droppedMs, 0);
      const entries = liveEntries(await scene.stack.log());
      assert.equal(new Set(entries.map(({ facts }) => facts.broadcastId)).size, 1);
      const breaks = entries.filter(({ result }) => result === 'failed');
      assert.ok(breaks.length > 0);
      assert.equal(entries.filter(({ facts }) => facts.note === 'continued').length, breaks.length);
    });
  }
});
