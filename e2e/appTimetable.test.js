// Importing a timetable and setting Friday's time, in Chromium against a real server and a real hub.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mosqueDate } from '../core/prayerTimes.js';
import { workbook } from '../server/__tests__/support/workbook.js';
import {
  byId,
  byText,
  fillIn,
  launchBrowser,
  openApp,
  openSection,
  waitUntilDisabled,
} from './support/browser.js';
import { CAIRO, printedRows } from './support/schedule.js';
import { startStack } from './support/stack.js';

test('a timetable is previewed, corrected, used, warned of as it ends, and removed', async (t) => {
  const [browser, stack] = await Promise.all([launchBrowser(), startStack()]);
  t.after(() => Promise.all([browser.close(), stack.close()]));
  const { api } = stack.admin;
  await api.saveSettings(stack.mosque.id, { ...CAIRO, revision: stack.mosque.revision, schedule: [] });
  const page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id });
  const rows = printedRows({ ...CAIRO, offsets: { fajr: 17 } }, mosqueDate(CAIRO.timezone, Date.now()), 10);
  await openSection(page, 'Schedule');
  await fillIn(page, { 'friday.dhuhr': '11:00' });
  await byId(page, 'friday-misfit').getByText("before Dhuhr's time").waitFor();
  await fillIn(page, { 'friday.dhuhr': '1.15' });

  await byId(page, 'timetable-import').click();
  await byId(page, 'timetable-text').fill('Ask the imam');
  await byId(page, 'timetable-read').click();
  await byText(page, 'No rows with five prayer times').waitFor();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    byId(page, 'timetable-file').click(),
  ]);
  const twoIshas = rows.map((cells) => [...cells, cells.at(-1)]);
  await chooser.setFiles({
    name: 'times.xlsx',
    mimeType: 'application/zip',
    buffer: workbook({ Times: twoIshas }),
  });
  await byText(page, 'It is not clear which column is Isha').waitFor();
  await waitUntilDisabled(byId(page, 'timetable-save'));
  await byId(page, 'column-isha').click();
  await byId(page, 'option-6').click();
  await byText(page, 'Fajr is 17 min later').waitFor();
  assert.equal((await api.getMosque(stack.mosque.id)).timetable, null);
  await byId(page, 'timetable-save').click();
  await byText(page, "From the mosque's own timetable").waitFor();

  await byId(page, 'friday-silent').click();
  await byId(page, 'save').click();
  await byId(page, 'saved').waitFor();
  const { friday, timetable } = await api.getMosque(stack.mosque.id);
  assert.deepEqual([friday, Object.keys(timetable).length], [{ dhuhr: '13:15', autoPlay: false }, 10]);
  await stack.waitForStatus({ hasSettings: true });

  await openSection(page, 'Home');
  await byId(page, 'timetable-ends').waitFor();
  await openSection(page, 'Schedule');
  await byId(page, 'timetable-remove').click();
  await byId(page, 'dialog-confirm').click();
  await byText(page, "Calculated from the mosque's location").waitFor();
  assert.deepEqual(page.errors, []);
});
