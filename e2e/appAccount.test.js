// Settings, the picker, a browser's Back and an older app's storage, in Chromium against a real server and hub. In order.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createApi } from '../client/api.js';
import {
  byId,
  byText,
  fillIn,
  launchBrowser,
  openApp,
  openSection,
  waitUntilChecked,
} from './support/browser.js';
import { cardOf, makeMp3 } from './support/library.js';
import { PASSWORD, startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const CAIRO = { lat: 30.04, lng: 31.24, timezone: 'Africa/Cairo' };
const NEW_PASSWORD = 'another long password';

let browser, smtp, stack, page, adhan;
const savedMosque = () => stack.admin.api.getMosque(stack.mosque.id);
const openAs = (account) => openApp(browser, stack.url, { account, mosqueId: stack.mosque.id });

async function submit(values) {
  await fillIn(page, values);
  await byId(page, 'dialog-confirm').click();
}

before(async () => {
  smtp = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], closeTimeout: 100 });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const serverArgs = [
    '--smtp',
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    '--mail-from',
    'server@example.org',
  ];
  [browser, stack] = await Promise.all([launchBrowser(), startStack({ serverArgs })]);
  adhan = await stack.upload(makeMp3(20), { title: 'Fajr adhan', category: 'adhan' });
  page = await openAs(stack.admin);
});

after(async () => {
  await Promise.all([browser.close(), stack.close()]);
  smtp.close();
  assert.deepEqual(page.errors, []);
});

test("version 1 of the phone's storage opens whole without the server, and its drafts are then sent", async () => {
  const { api, user } = stack.admin;
  const schedule = [{ prayer: 'fajr', autoPlay: true, recordingId: adhan.id }];
  await api.saveSettings(stack.mosque.id, { ...stack.mosque, ...CAIRO, schedule });
  await api.saveDevice(stack.mosque.id, { id: 'fans', name: 'Fans', relayChannel: 1 });
  // What the app of commit 2287569 stored for such a mosque, with two edits made offline.
  const stored = (await readFile(new URL('./support/phoneStorage1.json', import.meta.url), 'utf8'))
    .replaceAll('rWh68XZx0PIerg6jXcfzU', stack.mosque.id)
    .replaceAll('Wya4CnXNemJdhlkyGyDk5', user.id)
    .replaceAll('THDhs1YjafvXw4JLh32Yw', adhan.id);
  const old = await openAs(stack.admin);
  await old.addInitScript((values) => Object.assign(localStorage, values), JSON.parse(stored));
  await old.route(/\/(mosques|recordings)/, (route) => route.abort());
  await old.reload();

  await byText(old, 'will be sent when it reconnects').waitFor();
  await openSection(old, 'Recordings');
  await cardOf(old, 'Fajr adhan').getByText('Plays automatically at Fajr').waitFor();
  await openSection(old, 'Automation');
  await byId(old, 'device-1').getByTestId('draft-notice').waitFor();
  await openSection(old, 'Settings');
  for (const choice of ['theme-dark', 'sound-levelling']) await waitUntilChecked(byId(old, choice));
  await openSection(old, 'Schedule');
  assert.equal(await byId(old, 'field-offsets.isha').inputValue(), '5');

  await old.unrouteAll();
  await byId(old, 'hub-has-settings').waitFor();
  const mosque = await savedMosque();
  assert.deepEqual(
    [mosque.offsets.isha, mosque.schedule[0]],
    [5, { ...schedule[0], volume: 100, waitMin: 0 }],
  );
  const [{ name, rules }] = await api.listDevices(mosque.id);
  assert.deepEqual([name, rules[1].enabled, old.errors], ['Hall fans', true, []]);
  await old.context().close();
});

test("the browser's Back asks before it loses an edit, closes a dialog with its screen, and leads Home", async () => {
  await openSection(page, 'Recordings');
  await cardOf(page, 'Fajr adhan').getByTestId('edit').click();
  await fillIn(page, { title: 'Changed' });
  await page.evaluate(() => history.back());
  await byText(page, 'Keep editing').click();
  assert.equal(await byId(page, 'field-title').inputValue(), 'Changed');
  await page.evaluate(() => history.back());
  await byId(page, 'dialog-confirm').click();
  await page.getByTestId('recording-editor').waitFor({ state: 'detached' });

  await openSection(page, 'Settings');
  await byId(page, 'leave-mosque').click();
  await page.evaluate(() => history.back());
  await byId(page, 'go-live').hover();
  assert.equal(page.url(), `${stack.url}/`);
});

test('the app can be installed from the browser', async () => {
  const chromium = await page.context().newCDPSession(page);
  const { errors, data } = await chromium.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  assert.deepEqual([errors, display], [[], 'standalone']);
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(`${stack.url}/${src}`)).body();
    assert.equal(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, sizes);
  }
});

test('an address that is not a server signs nobody out', async () => {
  await openSection(page, 'Settings');
  await byId(page, 'change-server').click();
  await submit({ server: `${stack.url}/mistyped` });
  await byId(page, 'dialog').getByRole('alert').getByText('did not answer as a Mosque Broadcast').waitFor();
  await byId(page, 'dialog-cancel').click();
  assert.ok(await savedMosque());
});

test('names, alert mails and the password can be changed', async () => {
  await byId(page, 'rename-mosque').click();
  await submit({ name: ' Al-Nur  Mosque ' });
  await byId(page, 'settings-screen').getByRole('heading', { name: 'Al-Nur Mosque' }).waitFor();
  await byId(page, 'mail-alerts').click();
  await waitUntilChecked(byId(page, 'mail-alerts'), false);
  const { name, mailAlerts } = await savedMosque();
  assert.deepEqual([name, mailAlerts], ['Al-Nur Mosque', false]);

  await byId(page, 'rename-account').click();
  await submit({ displayName: 'Shaykh Yusuf' });
  await byId(page, 'settings-screen').getByText('Shaykh Yusuf').waitFor();
  await byId(page, 'change-password').click();
  await submit({ currentPassword: 'a wrong guess', password: NEW_PASSWORD });
  await byText(page, 'This is not your current password').waitFor();
  await submit({ currentPassword: PASSWORD });
  await byText(page, 'Your password is changed').waitFor();
  const { user } = await createApi({ server: stack.url }).login({
    email: stack.admin.email,
    password: NEW_PASSWORD,
  });
  assert.equal(user.displayName, 'Shaykh Yusuf');
});

test('a removed official is told', async () => {
  const official = await stack.addMember(['play']);
  const theirs = await openAs(official);
  await byId(theirs, 'go-live').waitFor();
  await stack.admin.api.removeMember(stack.mosque.id, official.user.id);
  await byId(theirs, 'removed').getByText('Dismiss').click();
  await theirs.getByTestId('removed').waitFor({ state: 'detached' });
  await theirs.context().close();
});

test('an offline hub is said to have only the settings that it stored, and the picker shows its state', async () => {
  await stack.waitForStatus({ hasSettings: true });
  await stack.hub.stop();
  await stack.waitForStatus({ online: false });
  await page.reload();
  await openSection(page, 'Schedule');
  await byId(page, 'hub-has-settings').waitFor();
  await waitFor(
    'the newest settings',
    async () => (await byId(page, 'field-offsets.isha').inputValue()) === '5',
  );
  await byId(page, 'auto-fajr').click();
  await byId(page, 'save').click();
  await byId(page, 'saved').waitFor();
  assert.match(
    await byId(page, 'schedule-screen').getByTestId(/^hub-/).innerText(),
    /gets these settings when it is back/,
  );

  await openSection(page, 'Settings');
  await byId(page, 'switch-mosque').click();
  await byId(page, 'mosque').getByText('Hub offline').click();
});

test('the last admin can delete their account only after the mosque', async () => {
  await openSection(page, 'Settings');
  await byId(page, 'delete-account').click();
  await submit({ password: NEW_PASSWORD });
  await byText(page, 'You are the last admin of Al-Nur Mosque').waitFor();
  await byId(page, 'dialog-cancel').click();

  await byId(page, 'delete-mosque').click();
  await submit({ name: 'Test Mosque' });
  await byText(page, "This is not the mosque's name").waitFor();
  await submit({ name: 'al nur mosque' });
  await byText(page, 'No mosque yet').waitFor();
  assert.equal(await page.getByTestId('removed').count(), 0);

  await byId(page, 'open-settings').click();
  await byId(page, 'delete-account').click();
  await submit({ password: NEW_PASSWORD });
  await byId(page, 'sign-in-screen').waitFor();
  await assert.rejects(
    createApi({ server: stack.url }).login({ email: stack.admin.email, password: NEW_PASSWORD }),
    { status: 401 },
  );
});
