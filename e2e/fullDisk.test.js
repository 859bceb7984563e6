// A server whose data folder is a small file system of its own, which the test fills.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { createApi } from '../client/api.js';
import { addMosqueWithScriptedHub, openSite, wholeLog } from './support/operator.js';
import { CLI } from './support/processes.js';
import { logEntry, ScriptedHub, ScriptedSender } from './support/scriptedPeers.js';
import { makeSpeech, toWav } from './support/speech.js';
import { signUp, uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

const DISK_MB = 300;
const UNSHARE = ['--map-root-user', '--mount'];
const skip =
  spawnSync('unshare', [...UNSHARE, 'true']).status !== 0 && 'This system gives no mount namespace';

async function openSmallDisk(t) {
  const { dir } = await openSite(t);
  async function start(program, args) {
    const child = spawn(program, args, { stdio: ['pipe', 'pipe', 'ignore'] });
    t.after(() => child.kill('SIGKILL'));
    const [firstWords] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
    return Object.assign(child, { url: /http\S+/.exec(firstWords)?.[0] });
  }
  const mount = `mount -t tmpfs -o size=${DISK_MB}m disk "$0" && echo mounted && exec cat`;
  const { pid } = await start('unshare', [...UNSHARE, 'sh', '-c', mount, dir]);
  const enter = ['--target', pid, '--user', '--mount', '--preserve-credentials'];
  const filler = `/proc/${pid}/root${dir}/filler`;
  return {
    startServer: () =>
      start('nsenter', [...enter, process.execPath, CLI, 'server', '--port', '0', '--data', dir]),
    fill: () => assert.rejects(appendFile(filler, Buffer.alloc(DISK_MB * 1024 ** 2)), { code: 'ENOSPC' }),
    clear: () => rm(filler),
  };
}

test(
  'on a full disk the server says so, restarts, signs in, broadcasts and deletes, and loses no log entry',
  { skip },
  async (t) => {
    const disk = await openSmallDisk(t);
    const first = await disk.startServer();
    const admin = await addMosqueWithScriptedHub(first.url);
    const { mosque } = admin;
    const audio = toWav(makeSpeech({ seconds: 1, seed: 1 }));
    const recording = await uploadRecording(admin, mosque.id, audio);
    const official = await signUp(first.url);
    await official.api.redeemInvite((await admin.api.createInvite(mosque.id, [])).code);
    assert.equal((await admin.api.call('GET', '/health')).status, 'ok');

    first.kill();
    await once(first, 'exit');
    await disk.fill();
    const { url } = await disk.startServer();
    await disk.fill();
    const api = createApi({
      server: url,
      token: (await createApi({ server: url }).login({ email: admin.email, password: admin.password })).token,
    });
    const { status, troubles } = await api.call('GET', '/health');
    assert.deepEqual([status, troubles], ['degraded', ['disk_full']]);
    await assert.rejects(uploadRecording({ api }, mosque.id, audio), { code: 'disk_full' });
    await assert.rejects(signUp(url), { code: 'disk_full' });

    async function sendLog() {
      const hub = await ScriptedHub.dial(url, { secret: admin.hub.secret });
      await hub.next('config');
      hub.send({ type: 'log', entries: [logEntry('waiting', mosque)] });
      return hub;
    }
    const hub = (await sendLog()).obey();
    const sender = await ScriptedSender.dial(url, { token: admin.token, mosqueId: mosque.id });
    await sender.next('onAir');
    sender.sendFrames(5);
    await waitFor('sound', () => hub.frames.length === 5);
    for (const change of [
      () => api.removeMember(mosque.id, official.user.id),
      () => api.deleteRecording(recording.id),
      api.logout,
    ]) {
      await disk.fill();
      await change();
    }
    assert.deepEqual(
      hub.all('logged').flatMap(({ ids }) => ids),
      [],
    );

    await disk.clear();
    await (await sendLog()).next('logged');
    const again = { mosque, api: createApi({ server: url, token: admin.token }) };
    assert.equal((await wholeLog(again)).length, 1);
    assert.deepEqual(
      [(await again.api.listMembers(mosque.id)).length, await again.api.listRecordings(mosque.id)],
      [1, []],
    );
  },
);
