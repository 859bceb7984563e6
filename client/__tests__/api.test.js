import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { CALL_TIMEOUT_MS, createApi } from '../api.js';

async function apiAnswering(t, respond, options) {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return createApi({ server: `127.0.0.1:${server.address().port}`, token: 'secret', ...options });
}

test('the token goes in a header, and an id stays one part of the path', async (t) => {
  const api = await apiAnswering(t, ({ url, headers }, reply) =>
    reply.end(JSON.stringify([url, headers.authorization])),
  );
  assert.deepEqual(await api.getLog('a/b?c', 'x&y'), [
    '/mosques/a%2Fb%3Fc/log?cursor=x%26y',
    'Bearer secret',
  ]);
});

test('an ended session signs out, and a wrong password does not', async (t) => {
  const codes = ['wrong_password', 'signed_out'];
  const onSignedOut = t.mock.fn();
  const respond = (_, reply) =>
    reply.writeHead(401).end(JSON.stringify({ code: codes.shift(), message: 'No' }));
  const api = await apiAnswering(t, respond, { onSignedOut });
  await assert.rejects(api.login({}), { code: 'wrong_password' });
  assert.equal(onSignedOut.mock.callCount(), 0);
  await assert.rejects(api.listMosques(), { code: 'signed_out' });
  assert.equal(onSignedOut.mock.callCount(), 1);
});

test("a proxy's or a hotspot's page is named for what it is", async (t) => {
  const statuses = [502, 200, 413];
  const api = await apiAnswering(t, (_, reply) => reply.writeHead(statuses.shift()).end('<html>'));
  for (const code of ['no_connection', 'not_a_server', 'too_large'])
    await assert.rejects(api.listMosques(), { code });
});

test('a call that gets no answer ends with "No connection" after 15 seconds', async (t) => {
  const api = await apiAnswering(t, () => t.mock.timers.tick(CALL_TIMEOUT_MS));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await assert.rejects(api.listMosques(), { message: 'No connection' });
});
