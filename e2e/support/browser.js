import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PATIENCE_MS = 30_000;
// A little more than the app's own measure of a double tap, in app/utils/doubleTap.js.
const DOUBLE_TAP = { ms: 470, distance: 48 };

export function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** `microphoneWav` is the path of a WAV file that pages hear, in a loop, as their microphone. */
export function launchBrowser({ microphoneWav, args = [] } = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(microphoneWav ? [`--use-file-for-fake-audio-capture=${microphoneWav}`] : []),
      ...args,
    ],
  });
}

/** What the app would have stored on a phone that had been used before. */
function storedState(url, { account, mosqueId, theme }) {
  const values = {
    ...(theme && { preferences: { theme } }),
    ...(account && { token: account.token, session: { user: account.user, mosqueId } }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name: `mosque-broadcast.${name}`,
    value: JSON.stringify({ version: 1, value }),
  }));
  return { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] };
}

/**
 * Runs in the page. Playwright clicks faster than a person can mean to, and the app ignores the second tap of a pair.
 * So the place of each click is covered for that long, and Playwright waits by itself if its next click is there.
 */
function paceClicks({ ms, distance }) {
  function coverPlace({ clientX, clientY }) {
    const cover = document.body.appendChild(document.createElement('div'));
    cover.style.cssText = `position: fixed; z-index: 9999; left: ${clientX - distance}px;
      top: ${clientY - distance}px; width: ${2 * distance}px; height: ${2 * distance}px`;
    setTimeout(() => cover.remove(), ms);
  }
  window.addEventListener('click', (event) => event.isTrusted && coverPlace(event), true);
}

/**
 * Opens the app as a new phone. With `account` ({ token, user }) it starts signed in, and with `mosqueId` on Home.
 * `isPaced: false` lets a test tap twice. Other options go to Playwright's newContext.
 * Uncaught errors of the page collect in `page.errors`.
 */
export async function openApp(
  browser,
  url,
  { account, mosqueId, theme, language = 'en', isPaced = true, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: language,
    permissions: ['microphone'],
    storageState: storedState(url, { account, mosqueId, theme }),
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  if (isPaced) await context.addInitScript(paceClicks, DOUBLE_TAP);
  const page = await context.newPage();
  page.errors = [];
  page.on('pageerror', (error) => page.errors.push(error));
  await page.goto(url);
  return page;
}

// Screens that were left stay in the page, hidden, so these look only at what can be seen.
export const byId = (page, testID) => page.getByTestId(testID).filter({ visible: true }).last();
export const byText = (page, text) => page.getByText(text).filter({ visible: true }).last();

export const waitUntilEnabled = (locator) =>
  locator.and(locator.page().locator(':not([aria-disabled=true])')).waitFor();
export const waitUntilDisabled = (locator) =>
  locator.and(locator.page().locator('[aria-disabled=true]')).waitFor();
export const waitUntilChecked = (locator, checked = true) =>
  locator.and(locator.page().locator(`[aria-checked=${checked}]`)).waitFor();

/** Types into a form's fields, by their names. */
export async function fillIn(page, values) {
  for (const [name, value] of Object.entries(values)) await byId(page, `field-${name}`).fill(String(value));
}

/** Goes to a section of the drawer: Home, Recordings, Schedule, Automation, Members, ActivityLog or Settings. */
export async function openSection(page, route) {
  await byId(page, 'menu').click();
  await byId(page, `drawer-${route}`).click();
}
