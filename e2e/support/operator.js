// What an operator does: runs the programs by hand, wherever they are installed, and tries them out.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProcess } from './processes.js';
import { ScriptedHub } from './scriptedPeers.js';
import { makeSpeech, readWav, shareHeard, toBytes } from './speech.js';
import { signUp } from './stack.js';

/**
 * A temporary folder and the programs run in it, all cleared away after the test.
 * `defaults` are options of `startProcess`, such as the `script` of an installed copy.
 */
export async function openSite(t, defaults = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'mosque-site-'));
  const programs = [];
  t.after(async () => {
    await Promise.all(programs.map((program) => program.stop('SIGKILL')));
    await rm(dir, { recursive: true, force: true, maxRetries: 3 });
  });

  function start(args, options = {}) {
    programs.push(startProcess(args, { ...defaults, ...options, env: { ...defaults.env, ...options.env } }));
    return programs.at(-1);
  }

  return {
    dir,
    start,

    /** Resolves to `{ code, output }` once the command has ended. */
    async run(args, options) {
      const program = start(args, options);
      await new Promise((resolve) => program.child.once('close', resolve));
      return { code: await program.exited, output: program.output };
    },

    /** For the server with these flags of storage, or the usual one. */
    async newKey(storage = ['--data', join(dir, 'server')]) {
      return /Server key: (\S+)/.exec((await this.run(['server', 'new-key', ...storage])).output)[1];
    },

    /** Later flags win over the folder and the free port given here. */
    async startServer(args = [], options) {
      const server = start(['server', '--port', '0', '--data', join(dir, 'server'), ...args], options);
      return Object.assign(server, { url: await server.printed(/Listening on (\S+)\n/) });
    },

    async startHub(url, args = [], options) {
      const speakerFile = join(dir, `${randomUUID()}.wav`);
      const flags = ['--server', url, '--data', `${speakerFile}.hub`, '--speaker', `file:${speakerFile}`];
      const hub = start(['hub', ...flags, '--trust-clock', ...args], options);
      return Object.assign(hub, { speakerFile, pairingCode: await hub.printed(/Pairing code: (\w+)\n/) });
    },

    /** Goes live through `url` with `mosque-broadcast live`, and finds the speech in the hub's output. */
    async assertCarriesVoice(url, { token }, hub, seed = 1) {
      const speech = makeSpeech({ seconds: 2, seed });
      const heardBefore = readWav(hub.speakerFile).length;
      const live = start(['live', '--server', url, '--acknowledge'], {
        env: { MOSQUE_BROADCAST_TOKEN: token },
        stdin: 'pipe',
      });
      live.child.stdin.end(toBytes(speech));
      assert.equal(await live.exited, 0, live.output);
      const share = shareHeard(speech, readWav(hub.speakerFile).subarray(heardBefore));
      assert.ok(share > 0.7, `Only ${share} of the speech was heard`);
    },
  };
}

/** A new account whose only mosque has the hub with this code. */
export async function addMosque(url, { pairingCode }) {
  const admin = await signUp(url);
  const mosque = await admin.api.addMosque({ pairingCode, name: 'Test Mosque' });
  return { ...admin, mosque, status: () => admin.api.call('GET', `/mosques/${mosque.id}/hub`) };
}

export async function addMosqueWithScriptedHub(url) {
  const hub = (await ScriptedHub.dial(url)).obey();
  const admin = await addMosque(url, { pairingCode: (await hub.next('pairingCode')).code });
  await hub.next('config');
  return { ...admin, hub };
}

/** Every entry of the mosque's log, newest first. */
export async function wholeLog({ api, mosque }) {
  const all = [];
  for (let cursor; cursor !== null;) {
    const { entries, next } = await api.getLog(mosque.id, cursor);
    all.push(...entries);
    cursor = next;
  }
  return all;
}

export async function downloadRecording({ api }, recordingId) {
  const response = await fetch(api.recordingFileUrl(recordingId), { headers: api.headers });
  return Buffer.from(await response.arrayBuffer());
}
