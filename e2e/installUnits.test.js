// What can be tried of the units without root. setup.test.js runs them under systemd.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { hubCommand } from '../cli/hub.js';
import { serverCommand } from '../cli/server.js';
import { unitOf } from '../cli/setup/services.js';
import { openSite } from './support/operator.js';
import { CLI } from './support/processes.js';
import { waitFor } from './support/wait.js';

const deployed = (name) => readFileSync(new URL(`../deploy/${name}`, import.meta.url), 'utf8');
const skip = spawnSync('systemd-analyze', ['--version']).error && 'needs systemd';

test('every setting in deploy/ is one that its program reads', () => {
  for (const command of [serverCommand, hubCommand]) {
    const text =
      deployed(`${command.name()}.env.example`) + deployed(`mosque-broadcast-${command.name()}.service`);
    const known = [command, ...command.commands].flatMap(({ options }) =>
      options.map(({ envVar }) => envVar),
    );
    assert.deepEqual(
      text.match(/MOSQUE_BROADCAST_\w+/g).filter((name) => !known.includes(name)),
      [],
    );
  }
});

test('systemd finds nothing wrong with the units', { skip }, async (t) => {
  const { dir } = await openSite(t);
  for (const name of ['server', 'hub', 'rigctld'].map(unitOf)) {
    writeFileSync(
      join(dir, name),
      deployed(name).replaceAll('=mosque-broadcast ', `=${process.execPath} ${CLI} `),
    );
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', join(dir, name)], {
      encoding: 'utf8',
    });
    assert.deepEqual([status, stderr.split('\n').filter((line) => line.includes(name))], [0, []]);
  }
});

test(
  'under systemd the server and the hub say that they are ready, and then that they are alive',
  { skip },
  async (t) => {
    const site = await openSite(t);
    function listenAsSystemd(name) {
      const env = { NOTIFY_SOCKET: join(site.dir, name), WATCHDOG_USEC: '2000000' };
      const listener = spawn('socat', ['-u', `UNIX-RECV:${env.NOTIFY_SOCKET}`, '-']);
      t.after(() => listener.kill());
      const socket = { env, notices: '' };
      listener.stdout.on('data', (notice) => (socket.notices += notice));
      return waitFor('the socket', () => existsSync(env.NOTIFY_SOCKET) && socket);
    }

    const [forServer, forHub] = await Promise.all(['server.socket', 'hub.socket'].map(listenAsSystemd));
    const server = await site.startServer([], forServer);
    const hub = await site.startHub(server.url, [], forHub);
    for (const socket of [forServer, forHub])
      await waitFor('notices', () => /^READY=1.*WATCHDOG=1.*WATCHDOG=1/s.test(socket.notices));
    assert.deepEqual([await hub.stop(), await server.stop()], [0, 0]);
  },
);
