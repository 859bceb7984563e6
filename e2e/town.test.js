// One voice from Chromium to eight real hubs on two servers, judged by the sound that each hub writes.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { byId, byText, launchBrowser, openApp } from './support/browser.js';
import { makeCountingSound, stretchesHeard } from './support/countingSound.js';
import { startCuttableLink } from './support/cuttableLink.js';
import { startRigctld } from './support/rigctld.js';
import { makeSpeech, peak, shareHeard, toBytes, toWav } from './support/speech.js';
import { startTown } from './support/town.js';
import { waitFor } from './support/wait.js';

/** The five that must carry the whole call, and the output of each. */
const WHOLE = { centre: 'speaker', north: 'radio', south: 'radio', east: 'speaker', cutOff: 'speaker' };

/** Longer than the call, since the microphone plays its file in a loop. */
const SECONDS = 150;
const wav = toWav(makeCountingSound(SECONDS));
/** A hub that is catching up leaves out a tone here and there, and so does Chromium's microphone on a busy machine. */
const SYLLABLE_MS = 150;
const closers = [];
let town, rig, hubLink, phoneLink, browser;

before(async () => {
  rig = await startRigctld();
  closers.push(rig.kill, () => hubLink?.close());
  const hubRoute = async (url) => (hubLink = await startCuttableLink(url)).url;
  town = await startTown(
    {
      north: { radio: rig.url },
      south: { radio: 'simulated' },
      east: {},
      busy: {},
      cutOff: { hubRoute },
      stopping: {},
      frozen: {},
    },
    (close) => closers.push(close),
  );
  phoneLink = await startCuttableLink(town.centre.url);
  const microphoneWav = join(town.centre.dir, 'microphone.wav');
  await writeFile(microphoneWav, wav);
  browser = await launchBrowser({ microphoneWav });
  closers.push(town.frozen.hub.thaw, phoneLink.close, () => browser.close());
});

after(async () => {
  for (const close of closers.reverse()) await close();
});

const listenEverywhere = () =>
  Object.fromEntries(Object.entries(town).map(([name, stack]) => [name, stack.listen()]));

/** Waits until each of the five has played about 2 s more, pauses aside. */
async function untilAllSound() {
  const heard = listenEverywhere();
  for (const [name, output] of Object.entries(WHOLE)) {
    const loudSamples = () => heard[name](output).reduce((count, sample) => count + (sample > 500), 0);
    await waitFor(`the sound at ${name}`, () => loudSamples() > 40_000, { everyMs: 300 });
  }
}

async function outcomesOf(broadcastId) {
  const { admin, mosque } = town.centre;
  const { mosques } = await waitFor('the call to end', async () => {
    const call = await admin.api.getCall(mosque.id, broadcastId);
    return !call.running && call;
  });
  const outcomeOf = ({ state, cause, droppedMs }) =>
    state === 'sounded' ? `sounded, ${droppedMs} ms lost` : cause;
  return Object.fromEntries(mosques.map((each) => [each.name, outcomeOf(each)]));
}

test('five hubs carry the call whole, whatever befalls the others, the phone and a server', async () => {
  const { centre, busy, stopping, frozen } = town;
  const ownSermon = await busy.upload(wav);
  await busy.admin.hub.play(ownSermon.id);
  const page = await openApp(browser, phoneLink.url, { account: centre.admin, mosqueId: centre.mosque.id });
  await byId(page, 'go-live').click();
  await byId(page, 'audience-all').click();
  const heard = listenEverywhere();
  await frozen.hub.freeze();
  await byText(page, 'Go Live in 8 mosques').click();
  await byText(page, 'Sounding in 6 of 8').waitFor();
  await untilAllSound();
  const { broadcast } = await centre.status();

  await stopping.admin.hub.stop();
  await stopping.waitForStatus({ broadcastState: 'idle' });
  const heardAfterStop = stopping.listen();
  await byText(page, 'Sounding in 5 of 8').waitFor();

  hubLink.cut();
  await sleep(3000);
  hubLink.mend();
  await untilAllSound();
  phoneLink.handOver();
  await untilAllSound();
  await centre.server.stop('SIGKILL');
  await centre.startServer();
  await untilAllSound();
  await byText(page, 'Sounding in 5 of 8').waitFor();
  await byId(page, 'live-stop').click();

  assert.deepEqual(await outcomesOf(broadcast.id), {
    ...Object.fromEntries(Object.keys(WHOLE).map((name) => [name, 'sounded, 0 ms lost'])),
    busy: 'busy',
    stopping: 'stopped',
    frozen: 'hub_unreachable',
  });
  const atCentre = stretchesHeard(heard.centre('speaker'), SECONDS);
  assert.ok(atCentre.at(-1).toMs - atCentre[0].fromMs > 7000);
  for (const [name, output] of Object.entries(WHOLE)) {
    const stretches = stretchesHeard(heard[name](output), SECONDS);
    const lossesMs = [
      Math.abs(stretches[0].fromMs - atCentre[0].fromMs),
      ...stretches.map(({ skippedMs }) => skippedMs),
      Math.abs(stretches.at(-1).toMs - atCentre.at(-1).toMs),
    ];
    assert.ok(
      lossesMs.every((lossMs) => lossMs >= 0 && lossMs < SYLLABLE_MS),
      JSON.stringify({ name, stretches, atCentre }),
    );
    if (output === 'radio') assert.equal(peak(heard[name]('speaker')), 0);
    await town[name].waitForStatus({ broadcastState: 'idle' });
  }

  frozen.hub.thaw();
  await waitFor('the frozen hub to answer', () => frozen.admin.hub.setMode('internet'));
  assert.deepEqual([peak(heard.frozen('speaker')), peak(heardAfterStop('speaker'))], [0, 0]);
  assert.equal((await busy.status()).broadcast.recordingId, ownSermon.id);
  assert.deepEqual([await rig.isKeyed(), page.errors], [false, []]);
});

test("a centre's recording reaches its followers, and not one that has left", async () => {
  const { centre, north, east } = town;
  const announcement = makeSpeech({ seconds: 2, seed: 43 });
  const recording = await centre.upload(toWav(announcement));
  await east.admin.api.leaveCentre(east.mosque.id);
  const heard = listenEverywhere();
  await centre.admin.hub.play(recording.id, { to: 'all' });
  const { facts } = await north.waitForLog('play', 'ok');
  assert.deepEqual([facts.centreName, facts.speakerName], ['centre', centre.admin.user.displayName]);
  assert.equal((await outcomesOf(facts.broadcastId)).north, 'sounded, 0 ms lost');
  assert.ok(shareHeard(announcement, heard.north('radio')) > 0.9);
  assert.equal(peak(heard.east('speaker')), 0);
});

test('`live --to` reaches the chosen followers, and no others', async () => {
  const { centre, south, cutOff } = town;
  const words = makeSpeech({ seconds: 2, seed: 44 });
  const heard = listenEverywhere();
  const live = centre.startLive(centre.admin, { args: ['--to', `${south.mosque.id},${cutOff.mosque.id}`] });
  live.child.stdin.end(toBytes(words));
  assert.equal(await live.exited, 0, live.output);
  for (const output of [heard.centre('speaker'), heard.south('radio'), heard.cutOff('speaker')])
    assert.ok(shareHeard(words, output) > 0.9);
  assert.equal(peak(heard.north('radio')), 0);
});
