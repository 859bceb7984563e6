// Retakes docs/images/ from the web build, against a real server and hub. Run: node app/scripts/takeScreenshots.mjs
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { byId, launchBrowser, openApp, openSection } from '../../e2e/support/browser.js';
import { makeSpeech, toWav } from '../../e2e/support/speech.js';
import { startStack, uploadRecording } from '../../e2e/support/stack.js';

const SETTLE_MS = 800;
const CAIRO = { lat: 30.0444, lng: 31.2357, timezone: 'Africa/Cairo', calcMethod: 'Egypt' };
const DEVICE_NAMES = { en: ['Hall lights', 'Fans'], ar: ['إنارة المصلى', 'المراوح'] };
const RULES = [{ prayer: 'dhuhr', enabled: true, onBeforeMin: 10, offAfterMin: 20 }];
const speech = async (seconds) => toWav(await makeSpeech({ seconds, seed: 1 }));

async function furnish({ admin, mosque }, language) {
  const upload = async (title, category, seconds) =>
    uploadRecording(admin, mosque.id, await speech(seconds), { title, category });
  await upload('Friday sermon', 'sermon', 240);
  const adhan = await upload('Adhan', 'adhan', 180);
  const schedule = mosque.schedule.map(({ prayer }) => ({ prayer, autoPlay: true, recordingId: adhan.id }));
  await admin.api.saveSettings(mosque.id, { ...mosque, ...CAIRO, schedule });
  for (const [index, name] of DEVICE_NAMES[language].entries()) {
    await admin.api.saveDevice(mosque.id, {
      id: `device-${index}`,
      name,
      relayChannel: index + 1,
      rules: RULES,
    });
  }
  await admin.hub.setDevice(1, true);
}

async function capture(page, name) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: fileURLToPath(new URL(`../../docs/images/${name}.png`, import.meta.url)) });
}

async function tour(page) {
  for (const section of ['Recordings', 'Schedule', 'Automation']) {
    await openSection(page, section);
    await capture(page, section.toLowerCase());
  }
  await openSection(page, 'Home');
  await byId(page, 'go-live').click();
  await page.waitForTimeout(4 * SETTLE_MS);
  await capture(page, 'live');
}

for (const language of ['en', 'ar']) {
  const stack = await startStack({ hubArgs: ['--relays', 'simulated'] });
  const microphoneWav = join(stack.dir, 'microphone.wav');
  await writeFile(microphoneWav, await speech(20));
  const browser = await launchBrowser({ microphoneWav });
  try {
    await furnish(stack, language);
    await stack.waitForStatus((hub) => hub.missingRecordings.length === 0);
    const page = await openApp(browser, stack.url, {
      account: stack.admin,
      mosqueId: stack.mosque.id,
      language,
    });
    await byId(page, 'hub-state').waitFor();
    await capture(page, language === 'en' ? 'home' : 'home-ar');
    if (language === 'en') await tour(page);
  } finally {
    await browser.close();
    await stack.close();
  }
}
