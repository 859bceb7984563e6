import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { REFUSALS } from '../../core/refusal.js';
import { MAX_BODY_BYTES } from '../limits.js';
import { upload, wav } from './support/audio.js';
import { ROUTES } from './support/routes.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limitScale: 100 });
const mosque = await server.newMosque();
const recording = await ok(upload(server, mosque, wav(2)));

const ODD_VALUES = [
  null,
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '__proto__',
  'constructor',
  'x'.repeat(3000),
];
const ODD_NUMBERS = [-1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324, '1e3', '٣'];
const junk = fc.oneof(
  fc.constantFrom(...ODD_VALUES, ...ODD_NUMBERS, [null], [[]], { toString: 1 }, { length: 9 }),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** The path to every value in a body, the body itself included. */
function placesIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => placesIn(child, [...path, key]))];
}

function withValue(body, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(body), { [key]: withValue(body[key], rest, value) });
}

function assertClear({ status, body }, sent) {
  const message = `${status} ${JSON.stringify(body)} for ${JSON.stringify(sent)}`;
  assert.ok(status < 500, message);
  if (status >= 400) assert.ok(REFUSALS[body.code]?.[0] === status && body.message, message);
}

for (const [name, { prepare }] of Object.entries(ROUTES)) {
  const [method, template] = name.split(' ');
  test(`${name} answers any body or id clearly`, async () => {
    const { path, body } = await prepare({ server, mosque, recording, caller: mosque.admin, template });
    for (const id of template.includes('{') ? ['%00', '%', '..%2F..', 'é', 'x'.repeat(200)] : []) {
      assertClear(await server.call(mosque.admin, method, template.replace(/\{\w+\}/g, id), body), id);
    }
    if (!body || body instanceof FormData) return;
    // A body that is still valid costs these routes a password hash.
    const numRuns = /register|login/.test(name) ? 15 : 15 * Math.min(placesIn(body).length, 12);
    for (const [place, value] of fc.sample(fc.tuple(fc.constantFrom(...placesIn(body)), junk), {
      seed: 7,
      numRuns,
    })) {
      const sent = withValue(body, place, value);
      assertClear(await server.call(mosque.admin, method, path, JSON.stringify(sent)), sent);
    }
  });
}

test('any query is answered clearly', async () => {
  for (const value of [...ODD_VALUES, ...ODD_NUMBERS, '9'.repeat(15) + '_' + '9'.repeat(15)]) {
    for (const path of [
      '/recordings?mosqueId',
      `${mosque.path}/log?cursor`,
      `${mosque.path}/log?limit=1&limit`,
    ]) {
      const sent = `${path}=${encodeURIComponent(String(value).toWellFormed())}`;
      assertClear(await server.call(mosque.admin, 'GET', sent), sent);
    }
  }
});

test('broken, foreign and oversized bodies and unknown routes get a code and a message', async () => {
  const post = (body, headers) => server.call(null, 'POST', '/auth/login', body, headers);
  const replies = [
    await post('{"email":'),
    await post('{"__proto__": {"admin": true}}'),
    await post('<xml/>', { 'Content-Type': 'application/xml' }),
    await post({ email: 'x'.repeat(MAX_BODY_BYTES) }),
    await server.call(null, 'POST', '/nowhere', {}),
    await server.call(null, 'GET', '/nowhere'),
  ];
  replies.forEach(assertClear);
  assert.deepEqual(
    replies.map(({ code }) => code),
    ['malformed', 'malformed', 'malformed', 'too_large', 'not_found', 'not_found'],
  );
});
