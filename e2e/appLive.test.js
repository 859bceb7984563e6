import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { peakOf, SAMPLE_RATE } from '../core/audioFormat.js';
import { nextPrayer } from '../core/prayerTimes.js';
import { byId, byText, launchBrowser, openApp, openSection } from './support/browser.js';
import { startRigctld } from './support/rigctld.js';
import { CAIRO } from './support/schedule.js';
import { ScriptedHub } from './support/scriptedPeers.js';
import { makeSpeech, readWav, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const HEADER_HEIGHT = 64;
const LOUD = 2000;
const DAY_MS = 24 * 60 * 60_000;

// Chromium plays it in a loop, so a few seconds on air hold all of it.
const speech = makeSpeech({ seconds: 3, seed: 6 });
let rigctld, stack, browser, page;

before(async () => {
  rigctld = await startRigctld();
  stack = await startStack({ radio: rigctld.url });
  const microphoneWav = join(stack.dir, 'microphone.wav');
  await writeFile(microphoneWav, toWav(speech));
  browser = await launchBrowser({ microphoneWav });
});

afterEach(async () => {
  const { errors } = page;
  await page.context().close();
  assert.deepEqual(errors, []);
});

after(async () => {
  await browser?.close();
  await stack?.close();
  await rigctld?.kill();
});

/** Opens Home, runs `prepare` in the page, and taps Go Live. */
async function tapGoLive({ prepare, ...options } = {}) {
  page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id, ...options });
  if (prepare) await page.evaluate(prepare);
  await byId(page, 'go-live').click();
}

const untilState = (text) => byId(page, 'live-phase').getByText(text).waitFor();
const untilOnAir = () => untilState('On air');
const untilProblem = (text) => byId(page, 'live-problem').getByText(text).waitFor();
const outputLength = () => readWav(stack.speakerFile).length;
const lastSecondsPeak = () => peakOf(readWav(stack.speakerFile).subarray(-SAMPLE_RATE));
const untilSilent = () => waitFor('silence', () => lastSecondsPeak() < 100);
const untilLoud = () => waitFor('the voice', () => lastSecondsPeak() > LOUD);

function untilSpeechIsHeard(fromSample) {
  const isHeard = () => {
    const output = readWav(stack.speakerFile).subarray(fromSample);
    return shareHeard(speech, output.subarray(-7 * SAMPLE_RATE)) > 0.8;
  };
  return waitFor("the speech in the hub's output", isHeard, { everyMs: 1000 });
}

async function stop() {
  await byId(page, 'live-stop').click();
  await byId(page, 'live-screen').waitFor({ state: 'hidden' });
  await stack.waitForStatus({ broadcastState: 'idle' });
}

async function expectHubUntouched(action) {
  const before = await stack.log();
  await action();
  assert.equal((await stack.status()).broadcastState, 'idle');
  assert.deepEqual(await stack.log(), before);
}

test('acceptance 6: Go Live, then Stop after 10 s, sounds the voice and logs both', async () => {
  const from = outputLength();
  await tapGoLive();
  await untilOnAir();
  assert.equal((await stack.status()).broadcastState, 'live');
  for (const meter of ['meter-microphone', 'meter-hub']) {
    await waitFor(`${meter} to move`, async () => (await page.getByTestId(meter).boundingBox()).width > 100);
  }
  await untilSpeechIsHeard(from);
  await byId(page, 'live-elapsed')
    .getByText(/^0:[1-5]\d$/)
    .waitFor();
  await stop();

  assert.equal((await stack.waitForLog('live_start', 'ok')).userId, stack.admin.user.id);
  assert.ok((await stack.waitForLog('live_stop', 'ok')).facts.durationSec >= 9);
  await openSection(page, 'ActivityLog');
  assert.match(await byId(page, 'log-live_stop').innerText(), /Lasted \d+:\d\d\s+Delay at the hub \d/);
});

test('the voice carries on after leaving Live, even while the page is frozen', async () => {
  await tapGoLive();
  await untilOnAir();
  await byId(page, 'back').click();
  await byId(page, 'on-air-bar').waitFor();

  const from = outputLength();
  await page.evaluate(() => {
    for (const endMs = Date.now() + 5000; Date.now() < endMs;);
  });
  const share = shareHeard(speech, readWav(stack.speakerFile).subarray(from));
  assert.ok(share > 0.6, `${share} of the speech was heard`);

  await byId(page, 'on-air-bar').click();
  await stop();
});

test('a browser without MediaStreamTrackProcessor goes live through the worklet', async () => {
  const from = outputLength();
  await tapGoLive({ prepare: () => delete window.MediaStreamTrackProcessor });
  await untilSpeechIsHeard(from);
  await stop();
});

test('a browser without an Opus encoder is told so', () =>
  expectHubUntouched(async () => {
    await tapGoLive({ prepare: () => delete window.AudioEncoder });
    await untilProblem('This browser cannot send live sound');
  }));

test('a refused microphone is explained and leaves the hub alone; allowing it then works', async () => {
  await expectHubUntouched(async () => {
    await tapGoLive({ permissions: [] });
    await untilProblem('Open the site settings');
  });
  await page.context().grantPermissions(['microphone']);
  await byId(page, 'live-again').click();
  await untilOnAir();
  await stop();
});

test('a busy microphone never puts the hub on air', () =>
  expectHubUntouched(async () => {
    await tapGoLive({
      prepare() {
        navigator.mediaDevices.getUserMedia = () =>
          new Promise((_, reject) => setTimeout(reject, 1000, new DOMException('', 'NotReadableError')));
      },
    });
    await untilProblem('The microphone could not be opened');
  }));

test('a lost server shows as reconnecting, the voice returns untapped, and the log has the break', async () => {
  await tapGoLive();
  await untilOnAir();
  await stack.server.stop('SIGKILL');
  await untilState('Reconnecting');
  assert.match(await byId(page, 'live-warning').innerText(), /server is out of reach/);
  await stack.startServer();
  await untilOnAir();
  await untilSpeechIsHeard(outputLength());
  await stop();

  await openSection(page, 'ActivityLog');
  await byText(page, 'Live broadcast cut off').waitFor();
  await byText(page, 'Live broadcast continued').waitFor();
});

test('Mute and Volume change the sound, and Home can stop it', async () => {
  await tapGoLive();
  await untilOnAir();
  await untilLoud();
  await byId(page, 'live-mute').click();
  await untilState('Muted');
  await untilSilent();
  await byId(page, 'live-mute').click();
  await untilLoud();

  await byId(page, 'live-volume').click();
  for (let step = 0; step < 10; step++) await byId(page, 'volume-speaker-down').click();
  await byId(page, 'volume-speaker').getByText(/^0%$/).waitFor();
  await untilSilent();
  await stack.admin.hub.setVolume('speaker', 100);
  await byId(page, 'dialog-cancel').click();

  await byId(page, 'back').click();
  await byId(page, 'stop').click();
  await stack.waitForStatus({ broadcastState: 'idle' });
});

test('the speaker is told who stopped them, and one tap goes live again', async () => {
  await tapGoLive({ account: await stack.addMember(['live']) });
  await untilOnAir();
  await stack.admin.hub.stop();
  await untilProblem('Imam Yusuf stopped your broadcast');
  await byId(page, 'live-again').click();
  await untilOnAir();
  await stop();
});

// A real hub takes a leap of its clock for a freeze, so its limits are tested on a simulated clock in hub/__tests__.
test("the hub's warnings reach the speaker, and the taps that answer them reach the hub", async (t) => {
  const hub = (await ScriptedHub.dial(stack.url)).obey();
  t.after(() => hub.close());
  const { code: pairingCode } = await hub.next('pairingCode');
  const { id: mosqueId } = await stack.admin.api.addMosque({ pairingCode, name: 'Scripted' });
  let news = {};
  const send = hub.send.bind(hub);
  hub.send = (message) => send(message.type === 'report' ? { ...message, ...news } : message);
  function report(fields, text) {
    news = fields;
    return byText(page, text).waitFor();
  }

  await tapGoLive({ mosqueId });
  await report({ warnings: ['howl'] }, 'Move away from the loudspeaker');
  await report({ warnings: ['too_quiet'] }, 'Too quiet');
  await report({ remainingMs: 15 * 60_000 }, 'stops by itself in 15 minutes');
  await byText(page, 'Add time').click();
  await hub.next('liveRenew');
  await report({ silentEndsInMs: 40_000 }, 'It stops in 40');
  await byText(page, 'I am here').click();
  await hub.next('liveStillHere');
  hub.air.end(hub.air.call.broadcastId, 'time_limit', null);
  await untilProblem('limit of 90 minutes');
});

test('an adhan that falls due stays in view beside a warning on a small phone, and Stop offers to skip it', async () => {
  const { api } = stack.admin;
  const { id: recordingId } = await stack.upload(toWav(speech), { category: 'adhan' });
  const saved = await api.getMosque(stack.mosque.id);
  const schedule = saved.schedule.map((row) => ({ ...row, autoPlay: true, recordingId }));
  const { prayer, atMs } = nextPrayer({ ...saved, ...CAIRO }, Date.now() + DAY_MS);
  await stack.setHubClock(atMs - 10 * 60_000);
  const { revision } = await api.saveSettings(saved.id, { ...saved, ...CAIRO, schedule });

  await tapGoLive({ viewport: { width: 360, height: 640 } });
  await untilOnAir();
  await stack.waitForStatus((hub) => hub.dayTable?.revision === revision);
  await stack.setHubClock(atMs - 500);
  await byId(page, 'live-adhan').getByText('adhan is waiting').waitFor();
  await byId(page, 'live-mute').click();
  const footerY = (await byId(page, 'live-stop').boundingBox()).y;
  for (const part of ['live-warning', 'live-disc', 'live-adhan', 'live-link']) {
    const { y, height } = await byId(page, part).boundingBox();
    assert.ok(y >= HEADER_HEIGHT && y + height <= footerY, `${part} is in view`);
  }
  await byId(page, 'live-stop').click();
  await byId(page, 'stop-and-skip').click();
  await stack.waitForLog(
    'play',
    'failed',
    ({ facts }) => facts.note === 'skipped' && facts.prayer === prayer,
  );
  await stack.waitForStatus({ broadcastState: 'idle', waitingAdhan: null });
});

test('a radio that dies while keyed is to be checked at once, says Live and then Home', async () => {
  await stack.admin.hub.setMode('radio');
  await tapGoLive();
  await untilOnAir();
  await rigctld.kill();
  await untilProblem('You are off air');
  await byId(page, 'urgent-trouble').getByText('Check it now').waitFor();
  await byId(page, 'live-leave').click();
  await byId(page, 'home-screen').getByText('Check it now').waitFor();
  await byId(page, 'hub-error').waitFor();
});
