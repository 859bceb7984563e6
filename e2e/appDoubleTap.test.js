// Double taps on three sizes of phone, in Chromium against a real server and a real hub.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { nextPrayer } from '../core/prayerTimes.js';
import { byId, fillIn, launchBrowser, openApp, waitUntilEnabled } from './support/browser.js';
import { cardOf, makeMp3 } from './support/library.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const PHONES = [
  { width: 360, height: 640, gapMs: 120 },
  { width: 360, height: 800, gapMs: 200 },
  { width: 390, height: 844, gapMs: 300 },
];
const DELIBERATE_MS = 500;
const CAIRO = { lat: 30.04, lng: 31.24, timezone: 'Africa/Cairo' };
const DAY_MS = 24 * 60 * 60_000;
const MP3 = { name: 'New.mp3', mimeType: 'audio/mpeg', buffer: makeMp3(120) };

let browser, stack;

before(async () => {
  [browser, stack] = await Promise.all([
    launchBrowser(),
    startStack({ radio: 'simulated', hubArgs: ['--relays', 'simulated'] }),
  ]);
  const { id: recordingId } = await stack.upload(MP3.buffer, { title: 'Adhan', category: 'adhan' });
  for (const title of ['Fourth', 'Third', 'Second', 'First']) await stack.upload(MP3.buffer, { title });
  const schedule = stack.mosque.schedule.map((row) => ({ ...row, autoPlay: true, recordingId }));
  await stack.setHubClock(nextPrayer({ ...stack.mosque, ...CAIRO }, Date.now()).atMs + 10 * 60_000);
  stack.mosque = await stack.admin.api.saveSettings(stack.mosque.id, { ...stack.mosque, ...CAIRO, schedule });
});

after(() => Promise.all([browser.close(), stack.close()]));

/** Each touch carries its own time, so a second tap can wait for the new screen and still be `gapMs` after the first. */
async function fingerOn(page, gapMs) {
  const chromium = await page.context().newCDPSession(page);
  let lastMs = 0;
  // Beneath the app's guard, so it hears only the clicks that a control gets.
  await byId(page, 'go-live').waitFor();
  await page.evaluate(() => {
    window.clicks = 0;
    document
      .querySelector('#root > *')
      .addEventListener('click', (event) => (window.clicks += event.isTrusted), true);
  });
  const countClicks = () => page.evaluate(() => window.clicks);

  async function touch(place, atMs) {
    lastMs = atMs;
    const timestamp = atMs / 1000;
    await chromium.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [place], timestamp });
    await chromium.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }

  async function tap(target, position) {
    const control = typeof target === 'string' ? byId(page, target) : target;
    await waitFor('a pause after the last tap', () => Date.now() >= lastMs + DELIBERATE_MS);
    await waitUntilEnabled(control);
    await control.hover({ position });
    const { x, y, width, height } = await control.boundingBox();
    const place = { x: x + (position?.x ?? width / 2), y: y + (position?.y ?? height / 2) };
    const clicks = await countClicks();
    await touch(place, Date.now());
    await waitFor(`the tap on ${target}`, async () => (await countClicks()) > clicks);
    return () => touch(place, lastMs + gapMs);
  }

  /** The second tap comes once the control `nextId` is ready to be pressed. */
  async function doubleTap(target, nextId, position) {
    const tapAgain = await tap(target, position);
    await waitUntilEnabled(byId(page, nextId));
    await byId(page, nextId).hover();
    const clicks = await countClicks();
    await tapAgain();
    assert.equal(await countClicks(), clicks, `The second tap on ${target} was taken`);
    return tapAgain;
  }

  return { tap, doubleTap };
}

for (const [index, { gapMs, ...viewport }] of PHONES.entries()) {
  describe(`${viewport.width}x${viewport.height}, ${gapMs} ms apart`, () => {
    let page, tap, doubleTap;

    before(async () => {
      const phone = { viewport, hasTouch: true, isMobile: true, isPaced: false };
      page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id, ...phone });
      ({ tap, doubleTap } = await fingerOn(page, gapMs));
    });

    after(async () => {
      await page.context().close();
      assert.deepEqual(page.errors, []);
    });

    async function goTo(section, firstControlId) {
      await doubleTap('menu', `drawer-${section}`);
      await doubleTap(`drawer-${section}`, firstControlId);
    }

    async function assertQuiet() {
      const { broadcastState, mode } = await stack.status();
      assert.deepEqual([broadcastState, mode], ['idle', 'internet']);
    }

    async function goLive(buttonId = 'go-live') {
      await doubleTap(buttonId, 'live-stop');
      await byId(page, 'live-phase').getByText('On air').waitFor();
    }

    test('Go Live does not cancel itself, and however often Stop is hit, nothing follows', async () => {
      await goLive();
      const tapAgain = await doubleTap('live-stop', 'go-live');
      for (let taps = 0; taps < 4; taps += 1) await tapAgain();
      await doubleTap('sound-test', 'dialog-confirm');
      await doubleTap('modal-backdrop', 'go-live', { x: 30, y: 30 });
      await assertQuiet();
    });

    test('"Go live again" stays on air, and "Stop and skip it" stays off', async () => {
      const { atMs } = nextPrayer(stack.mosque, Date.now() + (index + 1) * DAY_MS);
      await stack.setHubClock(atMs - 10 * 60_000);
      await goLive();
      await stack.admin.hub.stop({});
      await goLive('live-again');
      await stack.setHubClock(atMs - 500);
      await byId(page, 'live-adhan').getByText('adhan is waiting').waitFor();
      await doubleTap('live-stop', 'stop-and-skip');
      await doubleTap('stop-and-skip', 'go-live');
      await assertQuiet();
    });

    test("Play is not stopped, and Home's Stop starts nothing", async () => {
      await doubleTap('play-recording', 'add-recording');
      await doubleTap(cardOf(page, 'Second').getByTestId('play'), 'stop');
      await stack.waitForStatus({ broadcastState: 'playing' });
      await doubleTap('stop', 'go-live');
      await assertQuiet();
    });

    test("the editor's Discard and Save air nothing, and Save does not cancel its upload", async () => {
      await goTo('Recordings', 'add-recording');
      await doubleTap('add-recording', 'choose-file');
      await fillIn(page, { title: 'Unwanted' });
      await doubleTap('back', 'dialog-confirm');
      await doubleTap('dialog-confirm', 'add-recording');

      await tap('add-recording');
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('choose-file')]);
      await chooser.setFiles(MP3);
      await byId(page, 'audio-summary').waitFor();
      await tap('category-sermon');
      const held = new Promise((resolve) => page.route('**/recordings', resolve, { times: 1 }));
      const tapAgain = await doubleTap('save', 'cancel-upload');
      await (await held).continue();
      await page.getByTestId('recording-editor').waitFor({ state: 'detached' });
      await tapAgain();
      assert.equal(await cardOf(page, 'New').count(), index + 1);
      await assertQuiet();
    });

    test("a device's Save opens no blank device, and a stepper counts every tap", async () => {
      await goTo('Automation', 'add-device');
      await doubleTap('add-device', 'save');
      await fillIn(page, { name: 'Fans' });
      await doubleTap('save', 'add-device');

      await goTo('Schedule', 'more-offsets.fajr');
      const tapAgain = await tap('more-offsets.fajr');
      await tapAgain();
      await waitFor('both steps', async () => (await byId(page, 'field-offsets.fajr').inputValue()) === '2');
      await assertQuiet();
    });
  });
}
