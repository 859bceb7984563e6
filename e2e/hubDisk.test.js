// A real hub whose files are damaged or missing, or whose disk is full.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { computeDay } from '../core/prayerTimes.js';
import { addMosque, openSite } from './support/operator.js';
import { CLI } from './support/processes.js';
import { FIRST_FORMATS, unlessInHistory, unpackRelease } from './support/released.js';
import { CAIRO, scheduleAdhan } from './support/schedule.js';
import { makeSpeech, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const UNSHARE = ['--map-root-user', '--mount'];
const unlessMountable =
  spawnSync('unshare', [...UNSHARE, 'true']).status !== 0 && 'This system gives no mount namespace';

/** Resolves to the Hub record once it has the mosque's settings and exactly these troubles. */
function waitForTroubles(admin, codes) {
  return waitFor(`the troubles [${codes}]`, async () => {
    const hub = await admin.status();
    assert.deepEqual(
      [hub.online, hub.hasSettings, hub.troubles.map(({ code }) => code)],
      [true, true, codes],
    );
    return hub;
  });
}

test('an adhan whose copy is zeroed while the hub runs is fetched again, and sounds', async (t) => {
  const stack = await startStack();
  t.after(stack.close);
  const adhan = makeSpeech({ seconds: 3, seed: 32 });
  const asrMs = Date.parse(computeDay(CAIRO, '2027-03-15').asr);
  await stack.setHubClock(asrMs - 30 * 60_000);
  await scheduleAdhan(stack, 'asr', toWav(adhan));
  const folder = join(stack.dir, 'hub', 'recordings');
  const copy = join(folder, ...(await readdir(folder)));
  await writeFile(copy, (await readFile(copy)).fill(0, 44));

  const heard = stack.listen();
  await stack.setHubClock(asrMs - 3000);
  await waitFor('the adhan', () => shareHeard(adhan, heard('speaker')) > 0.9, { everyMs: 500 });
});

test(
  'with its disk filled by its own log, the hub runs on, stores new settings and says so',
  { skip: unlessMountable },
  async (t) => {
    const site = await openSite(t);
    const { url } = await site.startServer();
    const onSmallDisk = [
      'sh',
      '-c',
      'mount -t tmpfs -o size=4m disk "$0" && exec "$@" 2>>"$0/log"',
      site.dir,
    ];
    const flags = [
      '--server',
      url,
      '--data',
      site.dir,
      '--speaker',
      'file:/dev/null',
      '--relays',
      'simulated',
    ];
    const hub = spawn('unshare', [
      ...UNSHARE,
      ...onSmallDisk,
      process.execPath,
      CLI,
      'hub',
      '--trust-clock',
      ...flags,
    ]);
    t.after(() => hub.kill('SIGKILL'));
    const [, pairingCode] = /Pairing code: (\w+)/.exec(await once(hub.stdout, 'data'));
    const admin = await addMosque(url, { pairingCode });
    await waitForTroubles(admin, []);

    const disk = `/proc/${hub.pid}/root${site.dir}`;
    await assert.rejects(appendFile(join(disk, 'log'), Buffer.alloc(4 * 1024 ** 2)), { code: 'ENOSPC' });
    await admin.api.saveDevice(admin.mosque.id, { id: 'fans', name: 'Fans', relayChannel: 1 });
    await waitForTroubles(admin, ['hub_disk_failed']);
    for (const on of [true, false, true])
      await admin.api.call('POST', `/mosques/${admin.mosque.id}/hub/device`, { channel: 1, on });
    assert.equal(JSON.parse(await readFile(join(disk, 'state.json'))).relays[1].on, true);
  },
);

test('a hub without ffmpeg says so', async (t) => {
  const site = await openSite(t);
  const { url } = await site.startServer();
  const admin = await addMosque(url, await site.startHub(url, [], { env: { PATH: site.dir } }));
  await waitForTroubles(admin, ['hub_ffmpeg_missing']);
});

test(
  "damage to the first release's files, or to today's, is named and costs neither the mode nor the pairing",
  { skip: unlessInHistory(FIRST_FORMATS) },
  async (t) => {
    const site = await openSite(t);
    const data = join(site.dir, 'hub');
    const radio = ['--radio', `file:${data}-radio.wav`, '--ptt', 'simulated', '--frequency', '454.1'];
    const flags = ['--data', data, '--speaker', `file:${data}.wav`, ...radio];
    const released = { script: unpackRelease(FIRST_FORMATS, join(site.dir, 'release')) };
    const oldServer = await site.startServer([], released);
    const oldHub = await site.startHub(oldServer.url, flags, released);
    const admin = await addMosque(oldServer.url, oldHub);
    await admin.api.saveSettings(admin.mosque.id, {
      ...CAIRO,
      revision: admin.mosque.revision,
      schedule: [],
    });
    await admin.api.call('POST', `/mosques/${admin.mosque.id}/hub/mode`, { mode: 'radio' });
    await oldHub.stop();
    await oldServer.stop();
    const { url } = await site.startServer(['--port', new URL(oldServer.url).port]);

    for (const [file, damage] of [
      ['state.json', (text) => text.replace('Egypt', 'Egypx')],
      ['state.json', (text) => text.slice(0, 100)],
      ['identity.json', (text) => text.slice(0, 30)],
    ]) {
      await writeFile(join(data, file), damage(await readFile(join(data, file), 'utf8')));
      const hub = site.start(['hub', '--server', url, '--trust-clock', ...flags]);
      await hub.printed(`(${file} is damaged)`);
      await hub.printed(/(Connected to the server)/);
      const { mode, troubles } = await waitForTroubles(admin, ['state_recovered']);
      assert.deepEqual([mode, troubles[0].params], ['radio', { file }]);
      await hub.stop();
    }
  },
);
