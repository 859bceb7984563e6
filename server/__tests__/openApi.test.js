import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { format, resolveConfig } from 'prettier';
import { ok, startTestServer } from './support/server.js';

const FILE = new URL('../../docs/openapi.json', import.meta.url);

const server = await startTestServer();
const served = await ok(server.call(null, 'GET', '/openapi.json'));

test('docs/openapi.json is current (UPDATE_DOCS=1 rewrites it)', async () => {
  if (process.env.UPDATE_DOCS) {
    await writeFile(
      FILE,
      await format(JSON.stringify(served), { ...(await resolveConfig(FILE)), parser: 'json' }),
    );
  }
  assert.deepEqual(JSON.parse(await readFile(FILE)), served);
});

test('a body is described by the schema that checks it', () => {
  const { schema } =
    served.paths['/mosques/{id}/devices/{deviceId}'].put.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['name', 'relayChannel']);
  assert.deepEqual(schema.properties.relayChannel, { type: 'integer', minimum: 1, maximum: 16 });
});
