// Throw-away PostgreSQL and Redis servers on loopback, from the system's packages.
import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function postgresProgram(name) {
  if (!existsSync(DEBIAN_POSTGRES)) return name;
  const [newest] = readdirSync(DEBIAN_POSTGRES).sort((first, second) => second - first);
  return join(DEBIAN_POSTGRES, newest, 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Resolves to a function that stops the program, once the program has printed `readyText`. */
async function startDaemon(program, args, { readyText, stopSignal, ...options }) {
  const child = spawn(program, args, { ...options, env: { ...process.env, LC_ALL: 'C' } });
  const kill = () => child.kill(stopSignal);
  process.once('exit', kill);
  const closed = new Promise((resolve) => child.once('close', resolve));
  await new Promise((resolve, reject) => {
    let output = '';
    const read = (chunk) => {
      output = (output + chunk).slice(-8000);
      if (output.includes(readyText)) resolve();
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('error', reject);
    closed.then(() => reject(new Error(`${program} did not start:\n${output}`)));
  });
  return async () => {
    process.off('exit', kill);
    kill();
    await closed;
  };
}

/** `pause()` takes the service away, `resume()` brings it back on the same port, and `stop()` also removes it. */
async function startService(folder, launch) {
  let halt = await launch();
  return {
    pause: () => halt(),
    async resume() {
      halt = await launch();
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** `{ url, createDatabase, pause, resume, stop }`. `createDatabase()` resolves to a new empty database's URL. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'mosque-postgres-'));
  const options = { cwd: folder, ...unprivilegedAccount() };
  if (options.uid) await chown(folder, options.uid, options.gid);
  const setup = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)(postgresProgram('initdb'), setup, options);

  const port = await freePort();
  const args = ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder];
  const daemon = { ...options, readyText: 'ready to accept connections', stopSignal: 'SIGQUIT' };
  const urlOf = (database) => `postgres://postgres@127.0.0.1:${port}/${database}`;

  async function createDatabase() {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(`create database ${name}`).finally(() => client.end());
    return urlOf(name);
  }

  const service = await startService(folder, () => startDaemon(postgresProgram('postgres'), args, daemon));
  return { url: urlOf('postgres'), createDatabase, ...service };
}

/** `{ url, pause, resume, stop }` */
export async function startRedis() {
  const folder = await mkdtemp(join(tmpdir(), 'mosque-redis-'));
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', folder];
  const daemon = { readyText: 'Ready to accept connections', stopSignal: 'SIGTERM' };
  const service = await startService(folder, () => startDaemon('redis-server', args, daemon));
  return { url: `redis://127.0.0.1:${port}`, ...service };
}
