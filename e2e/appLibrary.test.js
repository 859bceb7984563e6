// The recordings library and its editor, in Chromium against a real server and a real hub. In order, on one phone.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { SAMPLE_RATE } from '../core/audioFormat.js';
import { nextPrayer } from '../core/prayerTimes.js';
import {
  byId,
  byText,
  fillIn,
  launchBrowser,
  openSection,
  waitUntilDisabled,
  waitUntilEnabled,
} from './support/browser.js';
import { cardOf, chooseFile, convert, makeMp3, openLibrary, saveAndReturn } from './support/library.js';
import { makeSpeech, readWav, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const speech = makeSpeech({ seconds: 8 });
const part = (fromSec, toSec) => speech.subarray(fromSec * SAMPLE_RATE, toSec * SAMPLE_RATE);

let browser, stack, page;
const library = () => stack.admin.api.listRecordings(stack.mosque.id);
const stored = async (wanted) => (await library()).find(({ title }) => title === wanted);
const edit = (title, on = page) => cardOf(on, title).getByTestId('edit').click();
const durationOf = (title) => cardOf(page, title).getByTestId('duration').textContent();

async function discardEdits(on = page) {
  await byId(on, 'back').click();
  await byId(on, 'dialog-confirm').click();
}

before(async () => {
  stack = await startStack();
  const microphoneWav = join(stack.dir, 'microphone.wav');
  await writeFile(microphoneWav, toWav(speech));
  browser = await launchBrowser({ microphoneWav });
  page = await openLibrary(browser, stack);
});

after(async () => {
  await Promise.all([browser.close(), stack.close()]);
  assert.deepEqual(page.errors, []);
});

test('a 3-minute mp3 uploaded to an empty library shows 3:00', async () => {
  await byId(page, 'upload-or-record').getByText('Upload or record').click();
  await chooseFile(page, { name: 'أذان_الفجر.MP3', buffer: makeMp3(180) });
  await byId(page, 'audio-summary').waitFor();
  assert.equal(await byId(page, 'field-title').inputValue(), 'أذان الفجر');
  await fillIn(page, { title: 'Fajr adhan' });
  await byId(page, 'category-adhan').click();
  await saveAndReturn(page);

  assert.equal(await durationOf('Fajr adhan'), '3:00');
  assert.equal((await stored('Fajr adhan')).category, 'adhan');
  await byId(page, 'filter-sermon').click();
  await byText(page, 'No sermons yet').waitFor();
  await byId(page, 'filter-adhan').click();
  await cardOf(page, 'Fajr adhan').waitFor();
  await byId(page, 'filter-all').click();
});

test('start 100 and end 90 blocks Save, and leaving asks before it loses the edit', async () => {
  await edit('Fajr adhan');
  await fillIn(page, { trimStartSec: 100, trimEndSec: 90 });
  await byId(page, 'save').click();
  await byId(page, 'form-error').getByText('The start must be before the end').waitFor();

  await byId(page, 'back').click();
  await byId(page, 'dialog-cancel').click();
  assert.equal(await byId(page, 'field-trimStartSec').inputValue(), '100');
  await discardEdits();
  const { trimStartSec, trimEndSec } = await stored('Fajr adhan');
  assert.deepEqual([trimStartSec, trimEndSec], [0, 180]);
});

test('a recording that Fajr plays cannot be deleted, and the refusal names Fajr', async () => {
  const { id: recordingId } = await stored('Fajr adhan');
  const schedule = [{ prayer: 'fajr', autoPlay: true, recordingId }];
  const place = { lat: 30.04, lng: 31.24, timezone: 'Africa/Cairo' };
  // Well clear of Fajr, or the hub could call it during these tests.
  await stack.setHubClock(nextPrayer({ ...stack.mosque, ...place }, Date.now()).atMs + 30 * 60_000);
  stack.mosque = await stack.admin.api.saveSettings(stack.mosque.id, { ...stack.mosque, ...place, schedule });

  await edit('Fajr adhan');
  await byId(page, 'delete-recording').click();
  await byId(page, 'dialog-confirm').click();
  await byText(page, 'This recording is scheduled for Fajr').waitFor();
  await byId(page, 'dialog-cancel').click();
  await byId(page, 'back').click();
  assert.ok(await stored('Fajr adhan'));
});

test('in Arabic the handles move as the finger does, Arabic digits are read, and the prayer is named', async () => {
  const arabic = await openLibrary(browser, stack, { language: 'ar' });
  await edit('Fajr adhan', arabic);
  await byId(arabic, 'delete-recording').click();
  await byId(arabic, 'dialog-confirm').click();
  await byId(arabic, 'dialog').getByRole('alert').getByText('الفجر').waitFor();
  await byId(arabic, 'dialog-cancel').click();

  const handle = byId(arabic, 'handle-trimStartSec');
  await handle.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await handle.boundingBox();
  async function dragTo(share) {
    await arabic.mouse.move(x + 14, y + height / 2);
    await arabic.mouse.down();
    await arabic.mouse.move(x + 14 + (width - 28) * share, y + height / 2, { steps: 4 });
    await arabic.mouse.up();
    return byId(arabic, 'field-trimStartSec').inputValue();
  }
  await fillIn(arabic, { trimEndSec: '٢:٠٠' });
  assert.equal(await dragTo(1), '119');
  assert.equal(await dragTo(0.25), '45');
  await saveAndReturn(arabic);
  const { trimStartSec, trimEndSec } = await stored('Fajr adhan');
  assert.deepEqual([trimStartSec, trimEndSec, arabic.errors], [45, 120, []]);
  await arabic.context().close();
});

test('the hub plays the trimmed part of a recording, and only that', async () => {
  await byId(page, 'add-recording').click();
  await chooseFile(page, { name: 'Sermon.wav', buffer: toWav(speech) });
  await fillIn(page, { trimStartSec: 3, trimEndSec: 6 });
  await byId(page, 'category-sermon').click();
  await saveAndReturn(page);
  assert.equal(await durationOf('Sermon'), '0:03');

  const fromSample = readWav(stack.speakerFile).length;
  await cardOf(page, 'Sermon').getByTestId('play').click();
  await byId(page, 'broadcast-card').waitFor();
  await stack.waitForLog('play', 'ok', ({ facts }) => facts.title === 'Sermon');
  await stack.waitForStatus({ broadcastState: 'idle' });
  const output = readWav(stack.speakerFile).subarray(fromSample);
  assert.ok(shareHeard(part(3, 6), output) > 0.9);
  assert.ok(shareHeard(part(0, 3), output) < 0.1);
  assert.ok(shareHeard(part(6, 8), output) < 0.1);
  await openSection(page, 'Recordings');
});

test('a preview keeps to the trim, with the token in a header and in no URL', async () => {
  await page.evaluate(() => {
    const { play, pause } = HTMLMediaElement.prototype;
    const noting = (name, act) =>
      function () {
        window[name] = this.currentTime;
        return act.call(this);
      };
    Object.assign(HTMLMediaElement.prototype, {
      play: noting('fromSec', play),
      pause: noting('toSec', pause),
    });
  });
  const [request] = await Promise.all([
    page.waitForRequest(/\/file/),
    cardOf(page, 'Sermon').getByTestId('preview').click(),
  ]);
  assert.equal(request.headers().authorization, `Bearer ${stack.admin.token}`);
  assert.equal(request.url(), stack.admin.api.recordingFileUrl((await stored('Sermon')).id));
  await page.waitForFunction(() => window.toSec > window.fromSec);
  await page.getByTestId('preview-progress').waitFor({ state: 'detached' });
  const [fromSec, toSec] = await page.evaluate(() => [window.fromSec, window.toSec]);
  assert.equal(fromSec, 3);
  assert.ok(toSec >= 6 && toSec < 8, `It ended at ${toSec} s`);
});

test("an adhan asks first ahead of its prayer, but not at the prayer's time", async () => {
  const { atMs } = nextPrayer(stack.mosque, Date.now());
  const plays = async () => (await stack.log()).filter(({ facts }) => facts.title === 'Fajr adhan').length;
  const playButton = cardOf(page, 'Fajr adhan').getByTestId('play');
  async function stopFromHome() {
    await byId(page, 'progress').waitFor();
    await openSection(page, 'Recordings');
    await byId(page, 'why-not-play').getByText('A broadcast is already running').waitFor();
    await waitUntilDisabled(playButton);
    await byText(page, 'Go to Home').click();
    await byId(page, 'stop').click();
    await stack.waitForStatus({ broadcastState: 'idle' });
    await openSection(page, 'Recordings');
  }

  await page.clock.setSystemTime(atMs - 5 * 60_000);
  await page.reload();
  await openSection(page, 'Recordings');
  await cardOf(page, 'Fajr adhan').getByText('Plays automatically at Fajr').waitFor();
  await playButton.click();
  await byText(page, 'It is not time for the adhan').waitFor();
  await byId(page, 'dialog-cancel').click();
  assert.equal(await plays(), 0);
  await playButton.click();
  await byId(page, 'dialog-confirm').click();
  await stopFromHome();

  await page.clock.setSystemTime(atMs + 60_000);
  await playButton.click();
  await stopFromHome();
  await waitFor('both starts and both stops in the log', async () => (await plays()) === 4);
});

test('a recording made in the browser replaces the audio, and holds what was said', async () => {
  const old = await stored('Sermon');
  await edit('Sermon');
  await byId(page, 'record').click();
  await byId(page, 'recorder-elapsed')
    .getByText(/0:(0[3-9]|[1-5]\d)/)
    .waitFor();
  await byId(page, 'stop-recording').click();
  await byId(page, 'choose-file').click();
  await byText(page, 'Discard what you recorded?').waitFor();
  await byId(page, 'dialog-cancel').click();
  await saveAndReturn(page);

  const { id, fileKey, trimStartSec, trimEndSec, durationSec } = await stored('Sermon');
  assert.notEqual(fileKey, old.fileKey);
  assert.deepEqual([id, trimStartSec, trimEndSec], [old.id, 0, durationSec]);
  const { api } = stack.admin;
  const bytes = await (await fetch(api.recordingFileUrl(id), { headers: api.headers })).arrayBuffer();
  const raw = convert(`-i pipe:0 -ar ${SAMPLE_RATE} -f s16le`, Buffer.from(bytes));
  assert.ok(shareHeard(part(1, 3), new Int16Array(new Uint8Array(raw).buffer)) > 0.6);
});

test('on air, previews and recording are refused', async () => {
  await openSection(page, 'Home');
  await byId(page, 'go-live').click();
  await stack.waitForStatus({ broadcastState: 'live' });
  await byId(page, 'back').click();
  await openSection(page, 'Recordings');
  await byId(page, 'why-not-play').getByText('You are on air').waitFor();
  await waitUntilDisabled(cardOf(page, 'Sermon').getByTestId('preview'));
  await edit('Sermon');
  await waitUntilDisabled(byId(page, 'record'));
  await stack.admin.hub.stop({});
  await waitUntilEnabled(byId(page, 'record'));
});

test('a recording that no prayer uses is deleted after a question', async () => {
  await byId(page, 'delete-recording').click();
  await byId(page, 'dialog-confirm').click();
  await page.getByTestId('recording-editor').waitFor({ state: 'detached' });
  assert.deepEqual(await page.getByTestId('title').allTextContents(), ['Fajr adhan']);
  assert.equal(await stored('Sermon'), undefined);
});

test('without the server, the library can still be read after a restart', async () => {
  await page.waitForFunction(() =>
    /^(?!.*"Sermon").*Fajr adhan/.test(localStorage['mosque-broadcast.cache']),
  );
  await page.route(/\/(mosques|recordings)/, (route) => route.abort());
  await page.reload();
  await openSection(page, 'Recordings');
  await byId(page, 'why-not-play').getByText('No connection').waitFor();
  assert.equal(await durationOf('Fajr adhan'), '1:15');
  await waitUntilDisabled(cardOf(page, 'Fajr adhan').getByTestId('play'));
});
