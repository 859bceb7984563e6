// The central call as a district's officials meet it. The tests run in order, each from where the last one ended.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { byId, byText, fillIn, launchBrowser, openApp, openSection } from './support/browser.js';
import { makeSpeech, readWav, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const speech = makeSpeech({ seconds: 3, seed: 6 });
let stack, browser, village, centre, follower;

before(async () => {
  stack = await startStack();
  village = await stack.addMosque({ name: 'Village Mosque' });
  const microphoneWav = join(stack.dir, 'microphone.wav');
  await writeFile(microphoneWav, toWav(speech));
  browser = await launchBrowser({ microphoneWav });
  const open = ({ admin, mosque }) => openApp(browser, stack.url, { account: admin, mosqueId: mosque.id });
  [centre, follower] = await Promise.all([open(stack), open(village)]);
});

after(async () => {
  await browser?.close();
  await stack?.close();
  assert.deepEqual([...centre.errors, ...follower.errors], []);
});

async function tap(page, ...testIDs) {
  for (const testID of testIDs) await byId(page, testID).click();
}

function untilVillageHears(sound) {
  const isHeard = () => shareHeard(sound, readWav(village.speakerFile).subarray(-3 * sound.length)) > 0.8;
  return waitFor("the sound in the follower's output", isHeard, { everyMs: 1000 });
}

test("a follower's admin reads who the centre is and what it can do, and agrees", async () => {
  await openSection(centre, 'Settings');
  await tap(centre, 'open-central', 'make-follow-code');
  const code = await byId(centre, 'code').innerText();

  await openSection(follower, 'Settings');
  await tap(follower, 'open-central', 'centre-enterCode');
  await fillIn(follower, { code: code.toLowerCase() });
  await tap(follower, 'dialog-confirm');
  await byText(follower, 'Follow Test Mosque?').waitFor();
  assert.match(await byId(follower, 'dialog').innerText(), /It can speak and play recordings/);
  assert.equal((await village.admin.api.getMosque(village.mosque.id)).centre, null);
  await tap(follower, 'dialog-confirm');
  await byText(follower, 'Following Test Mosque').waitFor();
  await tap(follower, 'back');
  await openSection(follower, 'Home');

  await tap(centre, 'dialog-cancel');
  await byId(centre, 'mosque-row').getByText('Village Mosque').waitFor();
  await tap(centre, 'back');
  await openSection(centre, 'Home');
});

test('a live call sounds at the follower, who stops it there, and the log leads to that', async () => {
  await tap(centre, 'go-live', 'audience-all');
  await byText(centre, 'Go Live in 2 mosques').click();
  await byText(centre, 'Sounding in 2 of 2').waitFor();
  await untilVillageHears(speech);

  await byId(follower, 'on-air').getByText('Imam Yusuf, from Test Mosque').waitFor();
  await tap(follower, 'stop', 'dialog-confirm');
  await byText(centre, 'Sounding in 1 of 2').click();
  await byText(centre, 'Stopped by its own official').waitFor();
  await tap(centre, 'on-air-bar', 'live-stop');
  await byId(centre, 'live-screen').waitFor({ state: 'hidden' });

  await openSection(centre, 'ActivityLog');
  await tap(centre, 'open-call');
  await byText(centre, 'Sounded in 1 of 2').waitFor();
  const [first] = await centre.getByTestId('mosque-row').allInnerTexts();
  assert.match(first, /Village Mosque\s+Stopped by its own official/);
  await tap(centre, 'back');
  await openSection(follower, 'ActivityLog');
  await byId(follower, 'log-live_start').getByText('Imam Yusuf, from Test Mosque').waitFor();
});

test('a recording plays to a chosen follower', async () => {
  const sermon = makeSpeech({ seconds: 3, seed: 7 });
  await stack.upload(toWav(sermon));
  await openSection(centre, 'Recordings');
  await tap(centre, 'play', 'audience-chosen', 'choose-mosque');
  await byText(centre, 'Play in 2 mosques').click();
  await byId(centre, 'home-screen').waitFor();
  await untilVillageHears(sermon);
});

test('once its last follower is removed, Go Live asks nothing', async () => {
  await openSection(centre, 'Settings');
  await tap(centre, 'open-central', 'remove-follower', 'dialog-confirm');
  await byText(centre, 'Be the centre').waitFor();
  await tap(centre, 'back');
  await openSection(centre, 'Home');
  await tap(centre, 'go-live');
  await byText(centre, 'Test Mosque can hear you').waitFor();
});
