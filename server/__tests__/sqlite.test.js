import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { waitFor } from '../../e2e/support/wait.js';
import { openDatabase } from '../database/index.js';
import { newStorage, ok, ON_POSTGRES } from './support/server.js';
import { startFrontAndBack } from './support/twoServers.js';

async function openNotes(t) {
  const storage = await newStorage();
  const db = await openDatabase(storage);
  t.after(() => db.destroy());
  await sql`create table notes (text text)`.execute(db);
  return { db, file: storage.file };
}

const addNote = (db, text) => db.insertInto('notes').values({ text }).execute();
const notesIn = async (db) => (await db.selectFrom('notes').select('text').execute()).map(({ text }) => text);

describe('SQLite', { skip: ON_POSTGRES }, () => {
  test('syncs every commit to a file that only its owner reads, and that is whole once closed', async (t) => {
    const { db, file } = await openNotes(t);
    assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
    for (const path of [file, `${file}-wal`]) assert.equal((await stat(path)).mode & 0o077, 0);
    await db.destroy();
    assert.ok(!existsSync(`${file}-wal`));
  });

  test('refuses a file that is no database, with the cause', async () => {
    const storage = await newStorage();
    await writeFile(storage.file, 'These are the minutes of the committee.');
    await assert.rejects(openDatabase(storage), /not a database/);
  });

  test('holds up no broadcast and no status while a save waits', async () => {
    const { back, newMosque } = await startFrontAndBack();
    const { hub, goLive, status, admin } = await newMosque();
    const otherProgram = new Database(back.storage.file).exec('begin immediate');
    const saving = back.db.updateTable('mosques').set({ name: 'Al-Nur' }).execute();
    try {
      (await goLive()).sendFrames(100);
      await waitFor('the frames', () => hub.frames.length === 100);
      assert.equal((await status()).online, true);
    } finally {
      otherProgram.close();
    }
    await saving;
    assert.equal((await ok(back.call(admin, 'GET', '/mosques')))[0].name, 'Al-Nur');
  });

  test('saves nothing of a transaction that fills the disk, names the cause, and goes on', async (t) => {
    const { db } = await openNotes(t);
    await sql`pragma max_page_count = 1`.execute(db);
    const tooLong = 'x'.repeat(100_000);
    const around = (middle) =>
      db.transaction().execute(async (trx) => {
        await addNote(trx, 'before');
        await middle(addNote(trx, tooLong));
        await addNote(trx, 'after');
      });
    const [heeded, ignored] = [(adding) => adding, (adding) => adding.catch(() => {})];
    await assert.rejects(around(heeded), { code: 'SQLITE_FULL' });
    await assert.rejects(around(ignored), /rolled back/);
    await addNote(db, 'later');
    assert.deepEqual(await notesIn(db), ['later']);
  });

  test('keeps any mix of saves apart, and shows each once it is confirmed and never if it failed', async (t) => {
    const { db } = await openNotes(t);
    async function save(text) {
      if (text.startsWith('alone')) await addNote(db, text);
      else {
        const adding = db.transaction().execute(async (trx) => {
          await addNote(trx, text);
          assert.ok((await notesIn(trx)).includes(text));
          assert.ok(!(await notesIn(db)).includes(text));
          if (text.startsWith('fails')) throw new Error('Refused');
        });
        await (text.startsWith('fails') ? assert.rejects(adding, /Refused/) : adding);
      }
      assert.equal((await notesIn(db)).includes(text), !text.startsWith('fails'));
    }

    const mixes = fc.array(fc.constantFrom('alone', 'commits', 'fails'), { maxLength: 12 });
    const property = fc.asyncProperty(mixes, async (kinds) => {
      await db.deleteFrom('notes').execute();
      const texts = kinds.map((kind, index) => `${kind} ${index}`);
      await Promise.all(texts.map(save));
      assert.deepEqual((await notesIn(db)).sort(), texts.filter((text) => !text.startsWith('fails')).sort());
    });
    await fc.assert(property, { seed: 5, numRuns: 30 });
  });
});
