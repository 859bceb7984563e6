// Steps on the recordings library and its editor.
import { execFileSync } from 'node:child_process';
import { byId, openApp, openSection } from './browser.js';

export async function openLibrary(
  browser,
  stack,
  { url = stack.url, account = stack.admin, ...options } = {},
) {
  const page = await openApp(browser, url, { account, mosqueId: stack.mosque.id, ...options });
  await openSection(page, 'Recordings');
  return page;
}

/** The card of a recording or a member. */
export const cardOf = (page, name) => page.getByRole('group', { name, exact: true });

/** `file` is a path, or `{ name, buffer }`. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), byId(page, 'choose-file').click()]);
  await chooser.setFiles(file.buffer ? { mimeType: 'application/octet-stream', ...file } : file);
}

export async function saveAndReturn(page) {
  await byId(page, 'save').click();
  await page.getByTestId('recording-editor').waitFor({ state: 'detached' });
}

/** Runs ffmpeg on `input`, and returns what it writes. */
export const convert = (args, input) =>
  execFileSync('ffmpeg', ['-v', 'error', ...args.split(' '), 'pipe:1'], { input, maxBuffer: Infinity });

export const makeMp3 = (seconds) => convert(`-f lavfi -i sine=440:r=16000:d=${seconds} -b:a 32k -f mp3`);
