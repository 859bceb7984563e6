// Invites, permissions and the activity log, in Chromium against a real server and a real hub. In order.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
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
import { cardOf } from './support/library.js';
import { signUp, startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

let browser, stack, adminPage, bilalPage;
const stored = async (name) =>
  (await stack.admin.api.listMembers(stack.mosque.id)).find(({ displayName }) => displayName === name);

async function confirm(page, name, action) {
  await cardOf(page, name).getByTestId(action).click();
  await byId(page, 'dialog-confirm').click();
}

before(async () => {
  [browser, stack] = await Promise.all([launchBrowser(), startStack({ hubArgs: ['--relays', 'simulated'] })]);
  adminPage = await openApp(browser, stack.url, {
    account: stack.admin,
    mosqueId: stack.mosque.id,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openSection(adminPage, 'Members');
});

after(async () => {
  await Promise.all([browser.close(), stack.close()]);
  assert.deepEqual([...adminPage.errors, ...bilalPage.errors], []);
});

test('the only admin can neither remove nor demote themself', async () => {
  for (const action of ['remove', 'demote']) {
    await confirm(adminPage, 'Imam Yusuf', action);
    await byId(adminPage, 'dialog').getByText('The last admin cannot be removed or demoted').waitFor();
    await byId(adminPage, 'dialog-cancel').click();
  }
  assert.equal((await stored('Imam Yusuf')).role, 'admin');
});

test('an invite with only play gives Play, and neither Live nor Mode', async () => {
  await byId(adminPage, 'invite').click();
  await byId(adminPage, 'perm-play').click();
  await byId(adminPage, 'dialog-confirm').click();
  const code = await byId(adminPage, 'code').textContent();
  await byId(adminPage, 'share-code').click();
  await byText(adminPage, 'Copied').waitFor();
  const message = await adminPage.evaluate(() => navigator.clipboard.readText());
  for (const needed of [code, 'Test Mosque', stack.url]) assert.ok(message.includes(needed), message);
  await byId(adminPage, 'dialog-cancel').click();

  bilalPage = await openApp(browser, stack.url, { account: await signUp(stack.url, 'Bilal') });
  await byText(bilalPage, 'Join with an invite').click();
  await fillIn(bilalPage, { code: code.toLowerCase() });
  await byId(bilalPage, 'dialog-confirm').click();
  await byId(bilalPage, 'mosque').click();
  await waitUntilEnabled(byId(bilalPage, 'play-recording'));
  await waitUntilDisabled(byId(bilalPage, 'go-live'));
  await waitUntilDisabled(byId(bilalPage, 'mode-radio'));

  await byId(bilalPage, 'play-recording').click();
  await byText(bilalPage, 'No recordings yet').waitFor();
  assert.equal(await bilalPage.getByTestId(/add-recording|upload-or-record|drawer-Members/).count(), 0);
});

test('a checkbox moves only when the server has taken the change', async () => {
  await openSection(adminPage, 'Home');
  await openSection(adminPage, 'Members');
  const checkbox = cardOf(adminPage, 'Bilal').getByTestId('perm-manageUsers');
  await checkbox.waitFor();
  await adminPage.route('**/members/*', (route) => route.abort(), { times: 1 });
  await checkbox.click();
  await cardOf(adminPage, 'Bilal').getByText('No connection').waitFor();
  await waitUntilChecked(checkbox, false);

  await checkbox.click();
  await waitUntilChecked(checkbox);
  assert.deepEqual((await stored('Bilal')).perms, ['play', 'manageUsers']);
});

test("quick ticks all count and undo nobody else's change, and a demoted admin has what they had", async () => {
  const { user } = await stack.addMember(['live'], 'Umar');
  await adminPage.reload();
  await openSection(adminPage, 'Members');
  const umar = cardOf(adminPage, 'Umar');
  await waitUntilChecked(umar.getByTestId('perm-live'));
  assert.equal(await umar.getByTestId('perm-central').count(), 0);
  await stack.admin.api.changeMember(stack.mosque.id, user.id, { withdraw: ['live'] });
  const slowTick = new Promise((resolve) => adminPage.route('**/members/*', resolve, { times: 1 }));
  await umar.getByTestId('perm-play').click();
  await umar.getByTestId('perm-automation').click();
  await waitUntilChecked(umar.getByTestId('perm-automation'));
  await (await slowTick).continue();
  await waitUntilChecked(umar.getByTestId('perm-play'));

  await confirm(adminPage, 'Umar', 'promote');
  await confirm(adminPage, 'Umar', 'demote');
  await waitUntilChecked(umar.getByTestId('perm-live'), false);
  assert.deepEqual((await stored('Umar')).perms, ['play', 'automation']);
});

test('an unused invite is listed, and stops working once withdrawn', async () => {
  await byId(adminPage, 'invite').click();
  await byId(adminPage, 'perm-live').click();
  await byId(adminPage, 'dialog-confirm').click();
  const code = await byId(adminPage, 'code').textContent();
  await byId(adminPage, 'dialog-cancel').click();
  assert.match(await byId(adminPage, 'open-invite').innerText(), /Go live\s+From Imam Yusuf/);
  await byId(adminPage, 'withdraw-invite').click();
  await adminPage.getByTestId('open-invites').waitFor({ state: 'detached' });
  await assert.rejects((await signUp(stack.url)).api.redeemInvite(code), { status: 400 });
});

test('someone who manages users gives only what they hold, and cannot touch an admin', async () => {
  await stack.addMember(['live'], 'Hamza');
  await bilalPage.reload();
  await openSection(bilalPage, 'Members');
  const hamza = cardOf(bilalPage, 'Hamza');
  await waitUntilDisabled(hamza.getByTestId('perm-automation'));
  assert.equal(await cardOf(bilalPage, 'Imam Yusuf').getByRole('button').count(), 0);
  assert.equal(await hamza.getByTestId('promote').count(), 0);
  await hamza.getByTestId('perm-play').click();
  await waitUntilChecked(hamza.getByTestId('perm-play'));

  await confirm(bilalPage, 'Hamza', 'remove');
  await hamza.waitFor({ state: 'detached' });
  assert.equal(await stored('Hamza'), undefined);
});

test("the log gives the mosque's time, the user and the result, and pages back to the first entry", async () => {
  const { api, hub } = stack.admin;
  const place = { lat: 27.7, lng: 85.3, timezone: 'Asia/Kathmandu' };
  await api.saveSettings(stack.mosque.id, { ...stack.mosque, ...place });
  await api.saveDevice(stack.mosque.id, { id: 'fans', name: 'Fans', relayChannel: 1 });
  await assert.rejects(hub.setMode('radio'));
  await waitFor('more than a page of entries', async () => {
    await hub.setDevice(1, true);
    await hub.setDevice(1, false);
    return (await api.getLog(stack.mosque.id)).next;
  });
  await hub.soundTest();
  const { at } = await stack.waitForLog('play', 'ok');

  const arabic = await openApp(browser, stack.url, {
    account: stack.admin,
    mosqueId: stack.mosque.id,
    language: 'ar',
  });
  await openSection(arabic, 'ActivityLog');
  const clock = new Date(at).toLocaleTimeString('en-GB', { timeZone: place.timezone, timeStyle: 'short' });
  assert.match(
    await byId(arabic, 'log-play').innerText(),
    new RegExp(`اختبار الصوت\n${clock}\n.*Imam Yusuf.*تم`, 's'),
  );
  await arabic.mouse.move(200, 500);
  await waitFor('the oldest entry', async () => {
    await arabic.mouse.wheel(0, 2000);
    return arabic.getByTestId('log-mode_change').count();
  });
  assert.match(await byId(arabic, 'log-mode_change').innerText(), /إلى الراديو\nلا يوجد جهاز إرسال.*فشل/s);
  assert.deepEqual(arabic.errors, []);
  await arabic.context().close();
});

test('once there is a second admin, the first may leave', async () => {
  await confirm(adminPage, 'Bilal', 'promote');
  await cardOf(adminPage, 'Bilal').getByText('Administrators hold every permission').waitFor();
  await confirm(adminPage, 'Imam Yusuf', 'remove');
  await byText(adminPage, 'No mosque yet').waitFor();
});
