import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRigctld } from '../../e2e/support/rigctld.js';
import { settingsFile } from '../installedSettings.js';
import { runCommand } from './runCommand.js';

async function install(t, radioOptions) {
  const folder = await mkdtemp(join(tmpdir(), 'hub-tools-'));
  const radio = await startRigctld(radioOptions);
  t.after(() => Promise.all([radio.kill(), rm(folder, { recursive: true })]));
  const wav = join(folder, 'out.wav');
  const flags = `--speaker file:${wav} --radio file:${wav}.radio --ptt ${radio.url} --frequency 454.5 --relays simulated`;
  return { radio, wav, flags };
}

const skip = existsSync(settingsFile('hub')) && "these commands would use this machine's own hub";

describe("the installer's commands", { concurrency: 2, skip }, () => {
  it('check leaves a running broadcast alone', async (t) => {
    const { radio, wav, flags } = await install(t);
    await Promise.all([radio.setKeyed(true), writeFile(wav, 'sound')]);
    const { status, stdout } = await runCommand(`hub check ${flags}`);
    assert.equal(status, 0, stdout);
    assert.match(stdout, /ok +ffmpeg[^]*ok +speaker[^]*ok +ptt[^]*ok +relays/);
    assert.deepEqual([await radio.isKeyed(), await readFile(wav, 'utf8')], [true, 'sound']);
  });

  it('check names each thing that fails, and fails', async (t) => {
    const { radio, flags } = await install(t);
    await radio.kill();
    const { status, stdout } = await runCommand(
      `hub check ${flags} --speaker no-such-card --relays modbus:1`,
    );
    assert.equal(status, 1);
    assert.match(stdout, /FAILED +speaker no-such-card/);
    assert.match(stdout, /FAILED +ptt .*does not answer.*ECONNREFUSED/);
    assert.match(stdout, /FAILED +relays .*Give one of/);
  });

  it("check --key sends the receivers' codes on the radio alone, and leaves it unkeyed", async (t) => {
    const { radio, wav, flags } = await install(t);
    const codes = '--radio-open DTMF:١٢٣# --radio-close ccir:54321';
    const { status, stdout } = await runCommand(`hub check ${flags} ${codes} --key`);
    assert.deepEqual([status, await radio.isKeyed(), existsSync(wav)], [0, false, false], stdout);
    const receiver = `ffmpeg -v error -i ${wav}.radio -ar 22050 -f s16le - | multimon-ng -q -a DTMF -a CCIR -t raw -`;
    assert.match(execSync(receiver).toString(), /DTMF: 1\sDTMF: 2\sDTMF: 3\sDTMF: #\sCCIR: 54321/);
  });

  it('check --key finds a radio with no keying set up', async (t) => {
    const { flags } = await install(t, { pttType: 'None' });
    assert.match((await runCommand(`hub check ${flags} --key`)).stdout, /FAILED +ptt .*--ptt-type/);
    // After a failed keying the guard stays until it has unkeyed twice, for which it needs the radio.
    await sleep(3000);
  });

  it("unkey works from the service's variables, and warns when it cannot", async (t) => {
    const { radio } = await install(t);
    const unkey = () => runCommand('hub unkey', { MOSQUE_BROADCAST_PTT: radio.url });
    await radio.setKeyed(true);
    assert.equal((await unkey()).status, 0);
    assert.equal(await radio.isKeyed(), false);

    await radio.kill();
    const { status, stderr } = await unkey();
    assert.equal(status, 1);
    assert.match(stderr, /may still be keyed/);
  });

  it('unkey succeeds on a hub with no transmitter', async () => {
    const variables = { MOSQUE_BROADCAST_SPEAKER: 'default', MOSQUE_BROADCAST_PTT: 'none' };
    assert.equal((await runCommand('hub unkey', variables)).status, 0);
  });

  it('with no settings at all, check and unkey fail', async () => {
    for (const tool of ['check', 'unkey']) {
      const { status, stderr } = await runCommand(`hub ${tool}`);
      assert.equal(status, 1);
      assert.match(stderr, /No hub settings.*sudo/);
    }
  });
});
