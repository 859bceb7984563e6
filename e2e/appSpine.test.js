// Signing in, pairing and Home, in Chromium against a real server and a real hub.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  byId,
  byText,
  fillIn,
  launchBrowser,
  openApp,
  openSection,
  waitUntilChecked,
  waitUntilDisabled,
  waitUntilEnabled,
} from './support/browser.js';
import { makeSpeech, peak, readWav, toWav } from './support/speech.js';
import { PASSWORD, startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

async function openFor(t, url, options) {
  const page = await openApp(browser, url, options);
  t.after(async () => {
    await page.context().close();
    assert.deepEqual(page.errors, []);
  });
  return page;
}

test('a new account adds its mosque with the pairing code, and is its admin', async (t) => {
  const stack = await startStack({ pair: false });
  t.after(stack.close);
  const page = await openFor(t, stack.url);

  await fillIn(page, { email: ' Imam@Example.org ', password: PASSWORD });
  await byId(page, 'submit').click();
  await byText(page, 'Wrong e-mail or password').waitFor();
  await byId(page, 'switch-form').click();
  await byId(page, 'submit').click();
  await byText(page, 'Enter your name').waitFor();
  await fillIn(page, { displayName: 'Imam Yusuf' });
  await byId(page, 'submit').click();
  await byText(page, 'No mosque yet').waitFor();

  await byId(page, 'add-mosque').click();
  await fillIn(page, { pairingCode: 'AAAAAAAA', name: 'Test Mosque' });
  await byId(page, 'dialog-confirm').click();
  await byText(page, 'This pairing code is wrong, used or expired').waitFor();
  await fillIn(page, { pairingCode: stack.pairingCode.toLowerCase().replace(/^..../, '$& ') });
  await byId(page, 'dialog-confirm').click();
  assert.match(await byId(page, 'mosque').innerText(), /Test Mosque\s+Administrator/);
  await byId(page, 'mosque').getByText('Hub online').waitFor();

  await byId(page, 'mosque').click();
  await byText(page, 'Hub online').waitFor();
  await byId(page, 'location-needed').waitFor();
  await page.reload();
  await waitUntilEnabled(byId(page, 'go-live'));

  await openSection(page, 'Settings');
  await byId(page, 'language-ar').click();
  await byText(page, 'الإعدادات').waitFor();
  assert.equal(await page.evaluate(() => document.documentElement.dir), 'rtl');
  await byId(page, 'sign-out').click();
  await byId(page, 'sign-in-screen').waitFor();
  await waitFor('the account to leave the storage', async () => {
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    return !/Test Mosque|imam@example/.test(stored);
  });
});

describe('Home', () => {
  let stack;
  before(async () => (stack = await startStack({ radio: 'simulated' })));
  after(() => stack.close());
  const openHome = (t, account = stack.admin) =>
    openFor(t, stack.url, { account, mosqueId: stack.mosque.id });

  test('a playing recording locks the mode; once stopped, the mode switches and the radio sounds', async (t) => {
    const recording = await stack.upload(toWav(await makeSpeech({ seconds: 90, seed: 1 })), {
      title: 'Khutbah',
    });
    await stack.admin.hub.play(recording.id);
    await stack.waitForStatus({ broadcastState: 'playing' });
    const page = await openHome(t);

    assert.match(await byId(page, 'on-air').innerText(), /On air\s+Khutbah\s+Started by Imam Yusuf.*1:30/s);
    await byText(page, 'Simulated: transmitter').waitFor();
    await byText(page, 'The mode cannot change during a broadcast').waitFor();
    for (const control of ['mode-radio', 'go-live', 'play-recording'])
      await waitUntilDisabled(byId(page, control));

    await byId(page, 'stop').click();
    await byId(page, 'mode-radio').click();
    await byText(page, 'Radio · 454.1 MHz').waitFor();
    await waitUntilChecked(byId(page, 'mode-radio'));
    assert.equal(peak(await readWav(stack.radioFile)), 0);

    await byId(page, 'sound-test').click();
    await byId(page, 'dialog-confirm').click();
    await waitFor('the chime on the radio', async () => peak(await readWav(stack.radioFile)) > 0);
    await stack.waitForStatus({ broadcastState: 'idle' });
    await stack.admin.hub.setMode('internet');
  });

  test('an error names its cause until it is acknowledged', async (t) => {
    const sender = stack.startLive();
    await stack.waitForStatus({ broadcastState: 'live' });
    await sender.stop('SIGKILL');
    await stack.waitForStatus({ broadcastState: 'error' });
    const page = await openHome(t);

    await byText(page, "The connection to the broadcaster's phone was lost").waitFor();
    await waitUntilDisabled(byId(page, 'play-recording'));
    await byId(page, 'acknowledge').click();
    await waitUntilEnabled(byId(page, 'play-recording'));
    assert.equal((await stack.status()).broadcastState, 'idle');
  });

  test('a 403 shows in place and changes nothing, and a 401 returns to Sign in', async (t) => {
    const official = await stack.addMember(['switchMode']);
    const page = await openHome(t, official);
    await waitUntilEnabled(byId(page, 'mode-radio'));
    await byText(page, 'you do not have permission to broadcast').waitFor();

    // The app's own refresh must not bring the news before the tap does.
    let release;
    const tapped = new Promise((resolve) => (release = resolve));
    await page.route('**/mosques', (route) => tapped.then(() => route.continue()));
    await stack.admin.api.saveMember(stack.mosque.id, {
      userId: official.user.id,
      role: 'official',
      perms: [],
    });
    await byId(page, 'mode-radio').click();
    release();
    await byText(page, 'You do not have permission to do this').waitFor();
    await waitUntilDisabled(byId(page, 'mode-radio'));
    await waitUntilChecked(byId(page, 'mode-internet'));
    assert.equal((await stack.status()).mode, 'internet');

    await official.api.logout();
    await byText(page, 'You were signed out').waitFor();
    assert.equal(await byId(page, 'field-email').inputValue(), official.email);
  });
});
