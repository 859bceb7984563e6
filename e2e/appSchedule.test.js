// The schedule, devices and offline drafts, in Chromium against a real server and a real hub. In order, on one phone.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { computeDay, mosqueDate } from '../core/prayerTimes.js';
import {
  byId,
  byText,
  fillIn,
  launchBrowser,
  openApp,
  openSection,
  waitUntilChecked,
  waitUntilDisabled,
} from './support/browser.js';
import { makeSpeech, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const MINUTE_MS = 60_000;

// A zone where it is now morning, so that the mosque's date cannot change during the tests.
const ZONES = ['Pacific/Honolulu', 'America/Lima', 'Africa/Dakar', 'Asia/Dhaka', 'Australia/Brisbane'];
const localTime = (instant, timeZone) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
const timezone = ZONES.find(
  (zone) => localTime(Date.now(), zone) > '02:00' && localTime(Date.now(), zone) < '11:00',
);
const today = mosqueDate(timezone, Date.now());

function placeWithIshaAt(time) {
  for (let tenths = -1800; tenths <= 1800; tenths += 1) {
    const place = { lat: 21.5, lng: tenths / 10, timezone, calcMethod: 'MWL' };
    try {
      if (localTime(computeDay(place, today).isha, timezone) === time) return place;
    } catch {
      // Too far from the zone to have times.
    }
  }
}

let browser, stack, page;
const savedMosque = () => stack.admin.api.getMosque(stack.mosque.id);

before(async () => {
  [browser, stack] = await Promise.all([launchBrowser(), startStack({ hubArgs: ['--relays', 'simulated'] })]);
  page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id });
});

after(async () => {
  await Promise.all([browser.close(), stack.close()]);
  assert.deepEqual(page.errors, []);
});

test("the phone's location fills the form, a longitude far from the zone is refused, and short summer nights ask for a ruling", async () => {
  const london = await openApp(browser, stack.url, {
    account: stack.admin,
    mosqueId: stack.mosque.id,
    timezoneId: 'Europe/London',
    permissions: ['geolocation'],
    geolocation: { latitude: 51.52891, longitude: -0.16503 },
  });
  await byText(london, 'Set the location').click();
  await byId(london, 'use-location').click();
  await byId(london, 'time-fajr').waitFor();
  await fillIn(london, { lng: '74' });
  await byId(london, 'save').click();
  await byText(london, 'does not fit these coordinates').waitFor();
  await fillIn(london, { lat: `30°02'40"N 31°14'09"E` });
  await byId(london, 'use-zone').getByText('Use Africa/Cairo').waitFor();
  await fillIn(london, { lat: '51.5289', lng: '0,165 W' });
  await byId(london, 'save').click();
  await byId(london, 'dialog').getByTestId('rule-seventh').click();
  await byId(london, 'dialog-confirm').click();
  await byId(london, 'saved').waitFor();
  const { lat, lng, timezone: zone, highLatitudeRule } = await savedMosque();
  assert.deepEqual([lat, lng, zone, highLatitudeRule], [51.5289, -0.165, 'Europe/London', 'seventh']);
  await london.context().close();
});

test('with location refused, coordinates are pasted; an offset of +5 moves Isha, and the hub gets the table', async () => {
  const place = placeWithIshaAt('20:00');
  await page.reload();
  await byId(page, 'next-prayer').click();
  await byId(page, 'use-location').click();
  await byText(page, 'Type the coordinates instead').waitFor();
  await fillIn(page, { lat: `٢١٫٥, ${place.lng}` });
  await byId(page, 'timezone').click();
  await byId(page, 'option-search').fill(timezone.split('/')[1]);
  await byId(page, `option-${timezone}`).click();
  assert.equal(await byId(page, 'time-isha').innerText(), '20:00');

  await fillIn(page, { 'offsets.isha': '31' });
  await byId(page, 'save').click();
  await byText(page, 'Enter whole minutes from -30 to 30').waitFor();
  await fillIn(page, { 'offsets.isha': '+5' });
  const sending = page.waitForRequest((request) => request.url().endsWith('/day-table'));
  await byId(page, 'save').click();
  await byId(page, 'hub-has-settings').waitFor();

  assert.equal(await byId(page, 'time-isha').innerText(), '20:05');
  const { revision, days } = (await sending).postDataJSON();
  assert.equal(localTime(days[0].isha, timezone), '20:05');
  const { dayTable } = await stack.waitForStatus((hub) => hub.dayTable?.revision === revision);
  assert.deepEqual(dayTable, { revision, lastDate: days[7].date });
});

test('an automatic adhan needs a recording, keeps it while off, and is not left unsaved without a question', async () => {
  const bytes = toWav(await makeSpeech({ seconds: 2, seed: 1 }));
  const recording = await stack.upload(bytes, { title: 'Fajr adhan', category: 'adhan' });
  await page.reload();
  await openSection(page, 'Schedule');
  await byId(page, 'auto-fajr').click();
  await openSection(page, 'Home');
  await byText(page, 'Keep editing').click();
  await byId(page, 'save').click();
  await byText(page, 'Choose a recording to play').waitFor();
  await byId(page, 'recording-fajr').click();
  await byId(page, `option-${recording.id}`).click();
  await byId(page, 'options-fajr').click();
  await fillIn(page, { 'schedule.0.volume': '٤٠' });
  await byId(page, 'more-schedule.0.waitMin').click();
  await byId(page, 'auto-fajr').click();
  await byId(page, 'save').click();
  await byId(page, 'saved').waitFor();
  await byId(page, 'auto-fajr').click();
  await byId(page, 'save').click();
  await byId(page, 'saved').waitFor();
  assert.deepEqual((await savedMosque()).schedule[0], {
    prayer: 'fajr',
    autoPlay: true,
    recordingId: recording.id,
    volume: 40,
    waitMin: 1,
  });
});

test('a rule turns its device on ten minutes before Dhuhr', async () => {
  await openSection(page, 'Automation');
  await byId(page, 'add-device').click();
  await byId(page, 'rule-dhuhr').click();
  await fillIn(page, { name: 'Hall lights', 'rules.1.onBeforeMin': '121', 'rules.1.offAfterMin': '٢٠' });
  await byId(page, 'save').click();
  await byText(page, 'Enter whole minutes from 0 to 120').waitFor();
  await fillIn(page, { 'rules.1.onBeforeMin': '10' });
  await byId(page, 'save').click();
  await byText(page, 'Turns on today').waitFor();
  await byId(page, 'switch-1').click();
  await byText(page, 'Turns off today').waitFor();
  await byId(page, 'switch-1').click();
  await waitUntilChecked(byId(page, 'switch-1'), false);

  const dhuhrMs = Date.parse(computeDay(await savedMosque(), today).dhuhr);
  await stack.setHubClock(dhuhrMs - 10 * MINUTE_MS);
  await waitUntilChecked(byId(page, 'switch-1'));
  await stack.waitForLog('rule_fire', 'ok', ({ facts }) => facts.on);
});

test('a channel cannot be used twice, and leaving an edit asks first', async () => {
  await byId(page, 'add-device').click();
  await fillIn(page, { name: 'Fans', relayChannel: '1' });
  await byId(page, 'save').click();
  await byText(page, 'Another device already uses this channel').waitFor();
  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asking).dismiss();
  await byId(page, 'back').click();
  await byId(page, 'dialog-confirm').click();
  assert.equal((await stack.admin.api.listDevices(stack.mosque.id)).length, 1);
});

test('a switch follows the hub, and stays as it is while the hub is stopped', async () => {
  await byId(page, 'switch-1').click();
  await waitUntilChecked(byId(page, 'switch-1'), false);
  assert.equal((await stack.status()).channels[1], false);

  await stack.hub.stop();
  await stack.waitForStatus({ online: false });
  await byId(page, 'switch-1').click();
  await byText(page, 'Hub unreachable').waitFor();
  assert.equal(await byId(page, 'switch-1').getAttribute('aria-checked'), 'false');
  await openSection(page, 'Home');
  await byText(page, 'Hub offline. Last seen').waitFor();
  await waitUntilDisabled(byId(page, 'go-live'));
  await stack.startHub();
});

/** Cuts the phone off from the server's API, while the page itself can still be loaded like an installed app. */
async function cutOff() {
  const isApiCall = ({ pathname }) => /^\/(mosques|recordings)/.test(pathname);
  await page.route(isApiCall, (route) => route.abort());
  await page.reload();
  await byId(page, 'offline-banner').waitFor();
  return () => page.unroute(isApiCall);
}

async function saveOffsetAsDraft(prayer, minutes) {
  await openSection(page, 'Schedule');
  await fillIn(page, { [`offsets.${prayer}`]: minutes });
  await byId(page, 'save').click();
  await byText(page, 'will be sent when it reconnects').waitFor();
}

test('offline, controls are disabled, and a draft survives a restart and is sent on reconnecting', async () => {
  const reconnect = await cutOff();
  await byText(page, 'Status unknown').waitFor();
  for (const control of ['go-live', 'mode-radio', 'tile-1']) await waitUntilDisabled(byId(page, control));
  await openSection(page, 'Recordings');
  await byText(page, 'Fajr adhan').waitFor();
  await saveOffsetAsDraft('asr', 3);

  await page.reload();
  await byText(page, 'will be sent when it reconnects').waitFor();
  await reconnect();
  await waitFor('the draft on the server', async () => (await savedMosque()).offsets.asr === 3);
  await byId(page, 'offline-banner').waitFor({ state: 'hidden' });
  await openSection(page, 'Schedule');
  await byId(page, 'hub-has-settings').waitFor();
});

test("a draft does not overwrite someone's newer change, and can be applied on top of it", async () => {
  await page.context().setOffline(true);
  await openSection(page, 'Home');
  await saveOffsetAsDraft('dhuhr', 2);
  const theirs = await savedMosque();
  await stack.admin.api.saveSettings(theirs.id, { ...theirs, offsets: { ...theirs.offsets, maghrib: 4 } });

  await page.context().setOffline(false);
  await byText(page, 'Someone else changed these settings').waitFor();
  assert.deepEqual((await savedMosque()).offsets, { fajr: 0, dhuhr: 0, asr: 3, maghrib: 4, isha: 5 });
  await byId(page, 'their-changes')
    .getByText(/Maghrib offset: .4/)
    .waitFor();

  await page.context().setOffline(true);
  await byId(page, 'draft-resend').click();
  const newer = await savedMosque();
  await stack.admin.api.saveSettings(newer.id, { ...newer, offsets: { ...newer.offsets, dhuhr: 7 } });
  await page.context().setOffline(false);
  await byId(page, 'their-changes')
    .getByText(/Dhuhr offset: .7. \(yours: .2/)
    .waitFor();
  assert.equal((await savedMosque()).offsets.dhuhr, 7);
  await byId(page, 'draft-resend').click();
  await byId(page, 'hub-has-settings').waitFor();
  assert.deepEqual((await savedMosque()).offsets, { fajr: 0, dhuhr: 2, asr: 3, maghrib: 4, isha: 5 });
});

test('a correction after a save whose reply was lost is saved without a conflict', async () => {
  const isApiCall = ({ pathname }) => /^\/(mosques|recordings)/.test(pathname);
  await fillIn(page, { 'offsets.fajr': 9 });
  await page.route(isApiCall, async (route) => {
    const isSave = route.request().url().endsWith('/settings');
    if ((await savedMosque()).offsets.fajr === 9) return route.abort();
    return isSave ? route.fetch().then(() => route.abort()) : route.continue();
  });
  await byId(page, 'save').click();
  await byText(page, 'will be sent when it reconnects').waitFor();
  await fillIn(page, { 'offsets.fajr': 0 });
  await byId(page, 'save').click();
  assert.equal((await savedMosque()).offsets.fajr, 9);
  await page.unrouteAll({ behavior: 'wait' });
  await byId(page, 'saved').waitFor();
  assert.equal((await savedMosque()).offsets.fajr, 0);
});

test('an edit to a device that was deleted meanwhile can add it again', async () => {
  const devices = () => stack.admin.api.listDevices(stack.mosque.id);
  await openSection(page, 'Automation');
  await byId(page, 'edit-1').click();
  await fillIn(page, { name: 'Courtyard lights' });
  await stack.admin.api.deleteDevice(stack.mosque.id, (await devices())[0].id);
  await byId(page, 'save').click();
  await byText(page, 'Someone has deleted this device').waitFor();
  assert.deepEqual(await devices(), []);
  await byId(page, 'draft-resend').click();
  await byId(page, 'device-1').getByText('Courtyard lights').waitFor();
  assert.equal((await devices())[0].rules[1].offAfterMin, 20);
});
