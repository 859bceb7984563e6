import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';

async function connected(url, use) {
  const client = new pg.Client(url);
  // The query that is under way fails with the same error.
  client.on('error', () => {});
  await client.connect();
  return use(client).finally(() => client.end());
}

/** The password goes in the environment, since any user of the machine can read a command line. */
async function runClient(program, url, args) {
  const address = new URL(url);
  const password = address.searchParams.get('password') ?? decodeURIComponent(address.password);
  address.password = '';
  if (address.searchParams.has('password')) address.searchParams.delete('password');
  const env = password ? { ...process.env, PGPASSWORD: password } : process.env;
  try {
    await promisify(execFile)(program, ['--no-password', `--dbname=${address}`, ...args], { env });
  } catch (error) {
    if (error.code === 'ENOENT')
      throw new Error(`${program} is missing. Install it: apt install postgresql-client`);
    throw new Error(error.stderr.trim() || `${program} failed`);
  }
}

export function postgresEngine({ databaseUrl }) {
  return {
    name: 'PostgreSQL',
    snapshotName: 'server.pgdump',

    // The query and the dump share one snapshot, so they see the same rows.
    snapshot: (target, query) =>
      connected(databaseUrl, async (client) => {
        await client.query('begin isolation level repeatable read read only');
        const {
          rows: [{ id }],
        } = await client.query('select pg_export_snapshot() as id');
        const { rows } = await client.query(query);
        await runClient('pg_dump', databaseUrl, ['--format=custom', `--snapshot=${id}`, `--file=${target}`]);
        return rows;
      }),

    requireEmpty: () =>
      connected(databaseUrl, async (client) => {
        const { rowCount } = await client.query(
          'select 1 from pg_tables where schemaname = current_schema()',
        );
        if (rowCount > 0) throw new Error('That database already has tables. Restore into a new, empty one');
      }),

    load: (snapshot) =>
      runClient('pg_restore', databaseUrl, [
        '--single-transaction',
        '--no-owner',
        '--no-privileges',
        snapshot,
      ]),
  };
}
