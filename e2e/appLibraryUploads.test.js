// Uploads that go wrong, and a large library, in Chromium against a real server.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { truncate, writeFile } from 'node:fs/promises';
import { createServer, request as forward } from 'node:http';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../core/records.js';
import { byId, byText, fillIn, launchBrowser, openSection } from './support/browser.js';
import { cardOf, chooseFile, convert, makeMp3, openLibrary, saveAndReturn } from './support/library.js';
import { PASSWORD, startStack } from './support/stack.js';

const MP3 = { name: 'Friday sermon.mp3', buffer: makeMp3(60) };

let browser, stack, proxy, page;
/** What the proxy does to uploads: null, `cut`, `hold` or `loseReply`. */
let fault = null;
let passedUploads = 0;
const library = () => stack.admin.api.listRecordings(stack.mosque.id);

function relay(request, response) {
  const isUpload = request.headers['content-type']?.startsWith('multipart');
  const ownFault = isUpload ? fault : null;
  if (ownFault === 'hold') return;
  const { method, headers } = request;
  const onward = forward(stack.url + request.url, { method, headers }, (reply) => {
    response.writeHead(reply.statusCode, reply.headers);
    // Half a reply, since a browser quietly repeats a request that got none.
    if (ownFault === 'loseReply') response.write('{', () => response.destroy());
    else reply.pipe(response);
  });
  onward.on('error', () => response.destroy());
  if (ownFault === 'cut') {
    request.once('data', (chunk) => onward.write(chunk.subarray(0, 2000), () => onward.destroy()));
    return;
  }
  if (isUpload) passedUploads += 1;
  request.pipe(onward);
}

async function startNew(file, title) {
  await byId(page, 'add-recording').click();
  await chooseFile(page, file);
  await byId(page, 'audio-summary').waitFor();
  await fillIn(page, { title });
  await byId(page, 'category-sermon').click();
}

async function failToSave(withFault, message) {
  fault = withFault;
  await byId(page, 'save').click();
  await byId(page, 'save-error').getByText(message).waitFor();
  fault = null;
}

before(async () => {
  [browser, stack] = await Promise.all([launchBrowser(), startStack()]);
  proxy = createServer(relay).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  page = await openLibrary(browser, stack, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    permissions: [],
  });
});

after(async () => {
  proxy.close().closeAllConnections();
  await Promise.all([browser.close(), stack.close()]);
  assert.deepEqual(page.errors, []);
});

test('an upload that is cut off keeps the form, and Try again sends it', async () => {
  await startNew(MP3, 'On patience');
  await fillIn(page, { trimStartSec: 10 });
  await failToSave('cut', 'No connection');
  assert.deepEqual(await library(), []);
  assert.equal(await byId(page, 'field-title').inputValue(), 'On patience');
  await byId(page, 'save').getByText('Try again').waitFor();
  await saveAndReturn(page);
  assert.equal(await cardOf(page, 'On patience').getByTestId('duration').textContent(), '0:50');
});

test('an upload whose reply was lost is neither sent nor stored twice', async () => {
  passedUploads = 0;
  await startNew(MP3, 'On patience');
  await failToSave('loseReply', 'No connection');
  await fillIn(page, { title: 'On gratitude' });
  await saveAndReturn(page);
  assert.deepEqual(
    (await library()).map(({ title }) => title),
    ['On gratitude', 'On patience'],
  );
  assert.equal(passedUploads, 1);
});

test('an upload shows its progress, and can be cancelled without losing the form', async () => {
  const path = join(stack.dir, 'long.wav');
  await writeFile(path, '');
  await truncate(path, 60e6);
  await startNew(path, 'Long');
  fault = 'hold';
  await byId(page, 'save').click();
  await byId(page, 'upload-progress').getByText('Uploading').waitFor();
  await byId(page, 'cancel-upload').click();
  await byId(page, 'save').getByText('Save').waitFor();
  fault = null;
  assert.equal(await byId(page, 'field-title').inputValue(), 'Long');

  await truncate(path, MAX_UPLOAD_BYTES + 1);
  await chooseFile(page, path);
  await byText(page, 'The file is larger than 100 MB').waitFor();
  await byId(page, 'back').click();
  await byId(page, 'dialog-confirm').click();
});

test('a replacement that is not audio is refused, and the old audio stays', async () => {
  const before = await library();
  await cardOf(page, 'On patience').getByTestId('edit').click();
  await chooseFile(page, { name: 'notes.mp3', buffer: Buffer.from('These are only words. '.repeat(100)) });
  await byText(page, 'This file can be trimmed once it is saved.').waitFor();
  await failToSave(null, 'The file is not mp3, m4a or wav audio');
  assert.deepEqual(await library(), before);
  await byId(page, 'keep-audio').click();
  assert.equal(await byId(page, 'field-trimStartSec').inputValue(), '10');
});

test('a refused microphone says how to allow it', async () => {
  await byId(page, 'record').click();
  await byId(page, 'recorder-note').getByText('Open the site settings').waitFor();
  await byId(page, 'back').click();
});

test('saving a title keeps a trim that someone else set in the meantime', async () => {
  const { id } = (await library()).find(({ title }) => title === 'On gratitude');
  await cardOf(page, 'On gratitude').getByTestId('edit').click();
  await fillIn(page, { title: 'On thanks' });
  await stack.admin.api.saveRecording(id, { trimEndSec: 30 });
  await saveAndReturn(page);
  assert.equal(await cardOf(page, 'On thanks').getByTestId('duration').textContent(), '0:30');
});

test('a variable-bitrate mp3 without a header shows its true length, and previews the seconds that the hub plays', async () => {
  // Noise for a minute, then silence, with a tone from 2:01 to 2:02.
  const sound = "aevalsrc='lt(t,60)*(random(0)-0.5)+between(t,121,122)*0.5*sin(2765*t)':s=22050:d=180";
  await startNew(
    { name: 'v.mp3', buffer: convert(`-f lavfi -i ${sound} -q:a 2 -write_xing 0 -f mp3`) },
    'Variable',
  );
  assert.match(await byId(page, 'audio-summary').innerText(), /3:00/);
  await fillIn(page, { trimStartSec: 120, trimEndSec: 123 });
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.played = { uri: this.src, fromSec: this.currentTime };
      return play.call(this);
    };
  });

  async function assertPreview(button) {
    await page.evaluate(() => delete window.played);
    await button.click();
    await page.waitForFunction(() => window.played);
    const seconds = await page.evaluate(async () => {
      const bytes = await (await fetch(window.played.uri)).arrayBuffer();
      const samples = (await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes)).getChannelData(0);
      const isLoud = (sample) => sample > 0.2;
      const places = [samples.findIndex(isLoud), samples.findLastIndex(isLoud), samples.length];
      return places.map((place) => Math.round((place / 8000 - window.played.fromSec) * 5) / 5);
    });
    assert.deepEqual(seconds, [1, 2, 3]);
  }
  await assertPreview(byId(page, 'preview'));
  await saveAndReturn(page);
  await assertPreview(cardOf(page, 'Variable').getByTestId('preview'));
});

test('a silent file is saved, and said to be silent', async () => {
  await startNew({ name: 's.mp3', buffer: convert('-f lavfi -i anullsrc=d=3 -f mp3') }, 'Nothing');
  await byId(page, 'save').click();
  await byText(page, 'Saved, but it is silent').waitFor();
  await byId(page, 'dialog-cancel').click();
  await page.getByTestId('recording-editor').waitFor({ state: 'detached' });
});

test('a take outlasts the end of its sign-in, and the deletion of the recording that it was to replace', async () => {
  const account = await stack.addMember(['editRecordings']);
  const { id } = await stack.upload(MP3.buffer, { title: 'Lesson' });
  const phone = await openLibrary(browser, stack, { account });
  await cardOf(phone, 'Lesson').getByTestId('edit').click();
  await fillIn(phone, { title: 'New lesson' });
  await byId(phone, 'record').click();
  await byId(phone, 'recorder-elapsed')
    .getByText(/0:(0[2-9]|[1-5]\d)/)
    .waitFor();
  await stack.admin.api.deleteRecording(id);
  await account.api.logout();

  await byText(phone, 'Your unsaved recording is kept').waitFor();
  await fillIn(phone, { password: PASSWORD });
  await byId(phone, 'submit').click();
  await byId(phone, 'audio-summary').getByText('Your new recording').waitFor();
  await saveAndReturn(phone);
  const { durationSec } = (await library()).find(({ title }) => title === 'New lesson');
  assert.ok(durationSec >= 2 && durationSec < 60, `It lasts ${durationSec} s`);
  assert.deepEqual(phone.errors, []);
  await phone.context().close();
  // On the other phone, whose library stayed open.
  await cardOf(page, 'New lesson').waitFor();
});

test('of 1,000 recordings only those near the screen are drawn, and any can be found', async () => {
  const [model] = await library();
  const json = Array.from({ length: 1000 }, (_, index) => ({
    ...model,
    id: `r${index}`,
    title: `خُطبة ${index}`,
  }));
  await page.route(/\/recordings\?/, (route) => route.fulfill({ json }));
  await openSection(page, 'Home');
  await openSection(page, 'Recordings');
  await cardOf(page, 'خُطبة 0').waitFor();
  await page.mouse.move(200, 500);
  while ((await cardOf(page, 'خُطبة 60').count()) === 0) await page.mouse.wheel(0, 600);
  assert.ok((await page.getByTestId('recording').count()) < 60);

  await byId(page, 'search').fill('خطبة ٩٩٩');
  await cardOf(page, 'خُطبة 999').waitFor();
  assert.equal(await page.getByTestId('recording').count(), 1);
});
