import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRigctld } from '../../e2e/support/rigctld.js';
import { runCommand } from './runCommand.js';

async function install(t, radioOptions) {
  const folder = await mkdtemp(join(tmpdir(), 'hub-tools-'));
  const radio = await startRigctld(radioOptions);
  t.after(() => Promise.all([radio.kill(), rm(folder, { recursive: true })]));
  const wav = join(folder, 'out.wav');
  const flags = `--speaker file:${wav} --radio file:${wav}.radio --ptt ${radio.url} --frequency 454.5 --relays simulated`;
  return { radio, wav, flags };
}

describe("the installer's commands", { concurrency: 2 }, () => {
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

  it('check --key passes a radio that keys, and leaves it unkeyed', async (t) => {
    const { radio, flags } = await install(t);
    assert.equal((await runCommand(`hub check ${flags} --key`)).status, 0);
    assert.equal(await radio.isKeyed(), false);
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
    assert.equal((await runCommand('hub unkey', { MOSQUE_BROADCAST_PTT: '' })).status, 0);
  });
});
