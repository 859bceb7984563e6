// Crash reports from the web app, to a local receiver that speaks Sentry's envelope protocol.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { byId, launchBrowser, openApp, openSection } from './support/browser.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

let browser, stack, receiver, page;
const envelopes = [];
const events = () => envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));

function crash(message) {
  return page.evaluate((words) => {
    setTimeout(() => {
      throw new TypeError(words);
    });
  }, message);
}

/** Puts the DSN where a build with MOSQUE_BROADCAST_SENTRY_DSN has it, which spares a second build. */
async function reloadWithDsn(sentryDsn) {
  const inScript = (json) => JSON.stringify(json).slice(1, -1);
  await page.route(/\/index-\w+\.js$/, async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace(inScript('"extra":{}'), inScript(`"extra":${JSON.stringify({ sentryDsn })}`));
    assert.notEqual(body, script);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.reload();
  await page.waitForFunction(() => window.onerror);
}

before(async () => {
  [browser, stack] = await Promise.all([launchBrowser(), startStack()]);
  receiver = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  page = await openApp(browser, stack.url, { account: stack.admin, mosqueId: stack.mosque.id });
});

after(() => Promise.all([browser.close(), stack.close(), receiver.close()]));

test('without a DSN, Sentry is not even fetched', async () => {
  await byId(page, 'go-live').waitFor();
  const fetched = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  assert.ok(fetched.some((name) => /index-\w+\.js/.test(name)));
  assert.deepEqual(
    fetched.filter((name) => /sentry/i.test(name)),
    [],
  );
});

test('an error is reported with the mosque, and without codes, tokens or addresses', async () => {
  await reloadWithDsn(`http://key@127.0.0.1:${receiver.address().port}/1`);
  await openSection(page, 'Members');
  await byId(page, 'invite').click();
  await byId(page, 'dialog-confirm').click();
  const code = await byId(page, 'code').textContent();
  await byId(page, 'code').click();
  await byId(page, 'dialog-cancel').click();

  const secrets = [code, code.replace('-', ''), stack.pairingCode, stack.admin.token, stack.admin.email];
  await page.evaluate((words) => {
    console.error(words);
    Promise.reject({ words });
  }, secrets);
  await crash(`Broken by ${secrets.join(' and ')}`);
  await waitFor('both reports', () => envelopes.length >= 2);

  const { tags, exception } = events().find((event) => event.exception.values[0].type === 'TypeError');
  assert.deepEqual(tags, { mosqueId: stack.mosque.id });
  assert.match(exception.values[0].value, /^Broken by \[hidden\]/);
  assert.ok(exception.values[0].stacktrace.frames.length > 0);
  for (const secret of secrets) assert.ok(!envelopes.join().includes(secret), `${secret} was sent`);
  assert.ok(events().every((event) => !event.breadcrumbs && !event.extra && !event.user));
  assert.equal(envelopes.length, 2);
});

test('with the receiver down, the app carries on', async () => {
  receiver.close().closeAllConnections();
  page.errors.length = 0;
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => /envelope/.test(request.url())),
    crash('Lost'),
  ]);
  await openSection(page, 'Home');
  await byId(page, 'sound-test').click();
  await byId(page, 'dialog-confirm').click();
  await stack.waitForLog('play', 'ok');
  assert.deepEqual(
    page.errors.map(({ message }) => message),
    ['Lost'],
  );
});
