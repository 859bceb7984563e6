import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { SAMPLE_RATE } from '../core/audioFormat.js';
import { nextPrayer } from '../core/prayerTimes.js';
import { byId, byText, launchBrowser, openApp, openSection } from './support/browser.js';
import { makeSpeech, readWav, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const CAIRO = { lat: 30.04, lng: 31.24, timezone: 'Africa/Cairo' };
const DAY_MS = 24 * 60 * 60_000;

// Chromium plays it in a loop, so a few seconds on air hold all of it.
const speech = makeSpeech({ seconds: 3, seed: 6 });
let stack, browser, page;

before(async () => {
  stack = await startStack();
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
});

/** Opens Home, runs `prepare` in the page, and taps Go Live. */
async function tapGoLive({ prepare, ...options } = {}) {
  page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id, ...options });
  if (prepare) await page.evaluate(prepare);
  await byId(page, 'go-live').click();
}

const untilOnAir = () => byId(page, 'live-phase').getByText('On air').waitFor();
const untilProblem = (text) => byId(page, 'live-problem').getByText(text).waitFor();
const outputLength = () => readWav(stack.speakerFile).length;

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

test('a microphone that fails to open after the hub is ready leaves no error there', async () => {
  await tapGoLive({
    prepare() {
      navigator.mediaDevices.getUserMedia = () =>
        new Promise((_, reject) => (window.failMicrophone = reject));
    },
  });
  await stack.waitForStatus({ broadcastState: 'live' });
  assert.equal(await byId(page, 'live-phase').innerText(), 'Connecting');
  await page.evaluate(() => window.failMicrophone(new DOMException('', 'NotReadableError')));
  await untilProblem('The microphone could not be opened');
  await stack.waitForStatus({ broadcastState: 'idle' });
});

test('a dropped socket is an error on both sides, and one tap goes live again', async () => {
  await tapGoLive();
  await untilOnAir();
  await stack.server.stop('SIGKILL');
  await untilProblem('You are off air');
  await stack.startServer();
  await stack.waitForStatus({ broadcastState: 'error' });

  const from = outputLength();
  await byText(page, 'Go live again').click();
  await untilSpeechIsHeard(from);
  await stop();
});

test('the speaker is warned before the 90th minute, and told when it ends the broadcast', async () => {
  await tapGoLive();
  await untilOnAir();
  await stack.skipHubTime(85.5 * 60_000);
  await byText(page, 'stops by itself in 5 minutes').waitFor();
  await stack.skipHubTime(5 * 60_000);
  await untilProblem('limit of 90 minutes');
  await stack.waitForStatus({ broadcastState: 'idle' });
});

test('an adhan that falls due waits, and Stop offers to skip it', async () => {
  const { api } = stack.admin;
  const { id: recordingId } = await stack.upload(toWav(speech), { category: 'adhan' });
  const saved = await api.getMosque(stack.mosque.id);
  const schedule = saved.schedule.map((row) => ({ ...row, autoPlay: true, recordingId }));
  const { prayer, atMs } = nextPrayer({ ...saved, ...CAIRO }, Date.now() + DAY_MS);
  await stack.setHubClock(atMs - 10 * 60_000);
  const { revision } = await api.saveSettings(saved.id, { ...saved, ...CAIRO, schedule });

  await tapGoLive();
  await untilOnAir();
  await stack.waitForStatus((hub) => hub.dayTable?.revision === revision);
  await stack.setHubClock(atMs - 500);
  await byId(page, 'live-adhan').getByText('adhan is waiting').waitFor();
  await byId(page, 'live-stop').click();
  await byId(page, 'stop-and-skip').click();
  await stack.waitForLog(
    'play',
    'failed',
    ({ facts }) => facts.note === 'skipped' && facts.prayer === prayer,
  );
  await stack.waitForStatus({ broadcastState: 'idle', waitingAdhan: null });
});
