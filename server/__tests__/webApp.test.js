import assert from 'node:assert/strict';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer();
const webDir = join(server.storage.dataDir, 'web');
const get = (path, headers) => server.call(null, 'GET', path, undefined, headers);
const BUNDLE = `index-${'0f'.repeat(16)}.js`;

async function publish(page) {
  await mkdir(`${webDir}.new`);
  const files = { 'index.html': page, [BUNDLE]: 'start()', [`${BUNDLE}.gz`]: gzipSync('start()') };
  for (const [name, content] of Object.entries(files)) await writeFile(join(`${webDir}.new`, name), content);
  await rm(webDir, { recursive: true, force: true });
  await rename(`${webDir}.new`, webDir);
}

test('the web app may be absent at the start, and swapped while the server runs', async () => {
  assert.equal((await get('/')).code, 'web_app_missing');
  await publish('first');
  assert.equal(String(await ok(get('/'))), 'first');
  await publish('second');
  const page = await get('/');
  assert.deepEqual([String(page.body), page.headers.get('cache-control')], ['second', 'no-cache']);
});

test('a bundle is compressed and cached for good, and a missing one is not', async () => {
  await publish('page');
  const { body, headers } = await get(`/${BUNDLE}`, { 'Accept-Encoding': 'br, gzip' });
  assert.deepEqual([String(body), headers.get('content-encoding')], ['start()', 'gzip']);
  assert.match(headers.get('content-type'), /javascript/);
  assert.match(headers.get('cache-control'), /immutable/);
  assert.match(headers.get('vary'), /accept-encoding/i);
  const missing = await get(`/other-${BUNDLE}`);
  assert.deepEqual([missing.code, missing.headers.get('cache-control')], ['not_found', null]);
});

test('nothing outside the web folder is served', async () => {
  await writeFile(join(webDir, '..', 'private.txt'), 'private');
  for (const path of ['/..%2fprivate.txt', '/%2e%2e%2fprivate.txt', '/..%5cprivate.txt', '/%00']) {
    assert.ok([400, 404].includes((await get(path)).status), path);
  }
});

test('the headers confine the page, and insist on TLS only where there is TLS', async () => {
  const { headers } = await get('/health');
  assert.match(headers.get('content-security-policy'), /script-src 'self' blob:;.*frame-ancestors 'none'/);
  assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure/);
  assert.equal(headers.get('strict-transport-security'), null);
  const proxied = await startTestServer({ trustProxy: '127.0.0.1' });
  assert.match(
    (await proxied.call(null, 'GET', '/health')).headers.get('strict-transport-security'),
    /max-age/,
  );
});

test('a page from another origin may call with a bearer token, and can read refusals', async () => {
  const origin = { Origin: 'http://localhost:8081' };
  const preflight = { ...origin, 'Access-Control-Request-Method': 'DELETE' };
  const { headers } = await server.call(null, 'OPTIONS', '/recordings/a', undefined, preflight);
  assert.match(headers.get('access-control-allow-methods'), /DELETE/);
  assert.match(headers.get('access-control-allow-headers'), /Authorization/);
  const refused = await get('/mosques', origin);
  assert.deepEqual([refused.code, refused.headers.get('access-control-allow-origin')], ['signed_out', '*']);
});
