// Resetting a password in Chromium, through a real SMTP server and without one.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createApi } from '../client/api.js';
import { byId, byText, fillIn, launchBrowser, openApp } from './support/browser.js';
import { startProcess } from './support/processes.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const NEW_PASSWORD = 'كلمة مرور جديدة';

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

async function askForCode(stack) {
  const page = await openApp(browser, stack.url);
  await fillIn(page, { email: ` ${stack.admin.email.toUpperCase()}` });
  await byId(page, 'forgot-password').click();
  await byId(page, 'reset-screen').getByTestId('submit').click();
  return page;
}

async function enterCode(page, code) {
  await fillIn(page, { code, password: NEW_PASSWORD });
  await byId(page, 'submit').click();
}

async function assertReset(stack, page) {
  await byText(page, 'Test Mosque').waitFor();
  await assert.rejects(stack.admin.api.listMosques(), { code: 'signed_out' });
  await createApi({ server: stack.url }).login({ email: stack.admin.email, password: NEW_PASSWORD });
  assert.deepEqual(page.errors, []);
}

test('the code from the e-mail sets a new password, signs in and ends the old sessions', async (t) => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const stack = await startStack({ serverArgs: ['--smtp', url, '--mail-from', 'server@example.org'] });
  t.after(() => stack.close());

  const page = await askForCode(stack);
  await byId(page, 'mail-sent').waitFor();
  const { to, source } = await waitFor('the e-mail', () => mails[0]);
  assert.equal(to, stack.admin.email);
  const body = source.slice(source.indexOf('\r\n\r\n'));
  const [code] = /\w{8}/.exec(/Encoding: base64/.test(source) ? Buffer.from(body, 'base64') : body);

  await enterCode(page, '22222222');
  await byText(page, 'This reset code is wrong, used or expired').waitFor();
  await enterCode(page, code.toLowerCase());
  await assertReset(stack, page);
});

test("without SMTP the app says to ask the operator, whose command's code works", async (t) => {
  const stack = await startStack();
  t.after(() => stack.close());
  const page = await askForCode(stack);
  await byId(page, 'no-mail').getByText("Ask the server's operator").waitFor();

  const command = startProcess([
    'server',
    'reset-password',
    stack.admin.email,
    '--data',
    join(stack.dir, 'server'),
  ]);
  await enterCode(page, await command.printed(/Reset code: (\w+)\n/));
  await assertReset(stack, page);
});
