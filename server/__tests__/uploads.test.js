import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MAX_UPLOAD_BYTES } from '../../core/records.js';
import { waitFor } from '../../e2e/support/wait.js';
import { issueResetCode } from '../accounts/reset.js';
import { toRefusal } from '../http/errors.js';
import { UPLOAD_LIFE_MS } from '../limits.js';
import { keepFile, reserveFile, sweepLooseFiles } from '../recordings/looseFiles.js';
import { upload, wav } from './support/audio.js';
import { device, times } from './support/records.js';
import { ok, ON_POSTGRES, startTestServer, toForm } from './support/server.js';

const server = await startTestServer();
const mosque = await server.newMosque();
const hasFiles = (count) =>
  waitFor(`${count} files`, async () => (await server.storedFiles()).length === count);

/** An upload that has sent its fields and the start of its file, and goes on only as the test says. */
function beginUpload({ who = mosque.admin, headers, title = 'Slow' } = {}) {
  const outgoing = request(`${server.url}/recordings`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${who.token}`,
      Connection: 'keep-alive',
      'Content-Type': 'multipart/form-data; boundary=cut',
      ...headers,
    },
  });
  const code = new Promise((resolve) => {
    outgoing.on('response', async (response) => resolve((await json(response)).code));
    outgoing.on('error', (error) => resolve(error.code));
  }).finally(() => outgoing.destroy());
  for (const [name, value] of Object.entries({ mosqueId: mosque.id, title, category: 'other' })) {
    outgoing.write(`--cut\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`);
  }
  outgoing.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n');
  outgoing.write(wav(1));
  return { outgoing, code, finish: () => outgoing.end('\r\n--cut--\r\n') };
}

test('a size, a sender or a title that will be refused is refused before the file is sent', async () => {
  const tooLarge = { 'Content-Length': 2 * MAX_UPLOAD_BYTES };
  assert.equal(await beginUpload({ headers: tooLarge }).code, 'file_too_large');
  assert.equal(await beginUpload({ who: await mosque.newMember(['play']) }).code, 'not_permitted');
  assert.equal(await beginUpload({ title: 'x'.repeat(81) }).code, 'bad_title');
  await hasFiles(0);
});

test('an upload is not saved once its sign-in has ended', async () => {
  const who = await mosque.newMember(['editRecordings']);
  const { code, finish } = beginUpload({ who });
  await hasFiles(1);
  const reset = await issueResetCode(server.db, who.email);
  await ok(
    server.call(null, 'POST', '/auth/reset/confirm', { ...reset, email: who.email, password: 'long enough' }),
  );
  finish();
  assert.equal(await code, 'signed_out');
  await hasFiles(0);
});

test('a file of unstated size is refused at the byte that passes 100 MB', async () => {
  const { outgoing, code } = beginUpload();
  outgoing.write(Buffer.alloc(MAX_UPLOAD_BYTES + 1 - wav(1).length));
  assert.equal(await code, 'file_too_large');
  assert.deepEqual(await server.storedFiles(), []);
});

test('a sender that reads only after sending everything still gets the refusal', async () => {
  const form = new Response(toForm({ mosqueId: 'other', file: Buffer.alloc(20_000_000) }));
  const headers = { Authorization: `Bearer ${mosque.admin.token}`, ...Object.fromEntries(form.headers) };
  const outgoing = request(`${server.url}/recordings`, { method: 'POST', headers });
  const events = Promise.all([once(outgoing, 'response'), once(outgoing, 'finish')]);
  outgoing.end(Buffer.from(await form.arrayBuffer()));
  const [[response]] = await events;
  assert.equal((await json(response)).code, 'not_a_member');
});

test('three uploads may run at once, and dropped ones leave nothing behind', async () => {
  const uploads = await times(3, () => beginUpload());
  await hasFiles(3);
  assert.equal(await beginUpload().code, 'too_many_uploads');
  for (const { outgoing } of uploads) outgoing.destroy();
  await hasFiles(0);
});

test('uploads that are dropped before the server starts to read them give their places back', async () => {
  const editor = await mosque.newMember(['editRecordings']);
  // SQLite has one connection, so this keeps each request waiting at its sign-in check.
  await server.db.transaction().execute(async () => {
    for (let count = 0; count < 3; count += 1) {
      const { outgoing } = beginUpload({ who: editor });
      const [incoming] = await once(server.app.server, 'request');
      outgoing.destroy();
      await new Promise((resolve) => incoming.on('close', resolve));
    }
  });
  await upload(server, mosque, wav(1), { title: '' }, editor);
  await waitFor(
    'a free place',
    async () => (await upload(server, mosque, Buffer.from('no'), {}, editor)).status === 415,
  );
  await hasFiles(0);
});

test('a permission withdrawn during the upload stops it', async () => {
  const editor = await mosque.newMember(['editRecordings']);
  const { code, finish } = beginUpload({ who: editor });
  await hasFiles(1);
  await ok(server.call(mosque.admin, 'DELETE', `${mosque.path}/members/${editor.id}`));
  finish();
  assert.equal(await code, 'not_a_member');
  assert.deepEqual(await server.storedFiles(), []);
});

test('a broken form gets a refusal and leaves nothing behind', async () => {
  const post = async (...args) => (await server.call(mosque.admin, 'POST', '/recordings', ...args)).code;
  const fields = { mosqueId: mosque.id, title: 'A', category: 'other' };
  assert.equal(await post(fields), 'malformed');
  assert.equal(await post('junk', { 'Content-Type': 'multipart/form-data' }), 'malformed');
  assert.equal(await post(toForm(fields)), 'file_required');
  assert.equal(await post(toForm({ file: wav(1) })), 'malformed');
  assert.equal(await post(toForm({ ...fields, file: wav(1), second: wav(1) })), 'malformed');
  assert.equal(await post(toForm({ ...fields, trimEndSec: 2, file: wav(1) })), 'trim_past_end');
  const unfinished = beginUpload();
  unfinished.outgoing.end();
  assert.equal(await unfinished.code, 'malformed');
  assert.deepEqual(await server.storedFiles(), []);
});

test('what a crash left of an upload is removed, and nothing else is', async () => {
  const crashed = await startTestServer();
  const { fileKey: kept } = await ok(upload(crashed, await crashed.newMosque(), wav(1)));
  const partial = await reserveFile(crashed.db, Date.now());
  for (const name of [partial, 'unknown']) await writeFile(join(crashed.app.recordingsDir, name), 'part');
  await crashed.close();

  // One of several servers waits until no upload can still be running.
  const now = () => Date.now() + (ON_POSTGRES ? 2 * UPLOAD_LIFE_MS : 0);
  const restarted = await startTestServer({ storage: crashed.storage, now });
  assert.deepEqual((await restarted.storedFiles()).sort(), [kept, 'unknown'].sort());
});

test('an upload that was swept away can no longer be acknowledged', async () => {
  const fileKey = await reserveFile(server.db, 0);
  await sweepLooseFiles(server.db, server.app.recordingsDir, Date.now());
  await assert.rejects(keepFile(server.db, fileKey), /cleared away/);
});

test('uploads stop short of a full disk, and all else goes on', async () => {
  const full = await startTestServer({ limits: { freeBytesKept: Number.MAX_SAFE_INTEGER } });
  const crowded = await full.newMosque();
  const { status, code } = await upload(full, crowded, wav(1));
  assert.deepEqual([status, code, await full.storedFiles()], [507, 'disk_full', []]);
  await ok(full.call(crowded.admin, 'PUT', `${crowded.path}/devices/lights`, device()));
  assert.equal(await writeFile('/dev/full', 'x').catch((error) => toRefusal(error).code), 'disk_full');
});

test('a full database says so and keeps all it acknowledged', { skip: ON_POSTGRES }, async () => {
  const full = await startTestServer();
  const { admin, id: mosqueId } = await full.newMosque();
  await sql`pragma max_page_count = 1`.execute(full.db);
  const codes = [];
  let reply;
  while ((reply = await full.call(admin, 'POST', '/invites', { mosqueId, perms: [] })).status === 200) {
    codes.push(reply.code);
  }
  assert.deepEqual([reply.status, reply.code, codes.length > 0], [507, 'disk_full', true]);
  await ok(full.call(admin, 'GET', `/mosques/${mosqueId}/hub`));

  await sql`pragma max_page_count = 100000`.execute(full.db);
  for (const code of codes) await ok(full.call(await full.newUser(), 'POST', '/invites/redeem', { code }));
});
