import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRigctld } from '../../../e2e/support/rigctld.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { openKeyer } from '../index.js';
import { endGuard, hasEnded, startOwner } from './support/owners.js';
import { startScriptedRadio } from './support/scriptedRadio.js';

const unkeyed = (radio) => waitFor('the key to lift', async () => !(await radio.isKeyed()));

async function onAir(t) {
  const radio = await startRigctld();
  t.after(radio.kill);
  const owner = await startOwner(t, radio.url);
  const guardPid = owner.guardPid();
  t.after(() => endGuard(guardPid));
  assert.equal(await radio.isKeyed(), true);
  return { radio, owner, guardPid };
}

describe("the transmitter's guard", { concurrency: 3 }, () => {
  it('leaves a healthy broadcast alone', async (t) => {
    const { radio } = await onAir(t);
    await sleep(7000);
    assert.equal(await radio.isKeyed(), true);
  });

  it('unkeys when the hub freezes, and the hub knows it on waking', async (t) => {
    const { radio, owner } = await onAir(t);
    owner.signalGroup('SIGSTOP');
    await unkeyed(radio);
    owner.signalGroup('SIGCONT');
    await waitFor('the hub to take the blame', async () => (await owner.isKeyed()) === 'guard_failed');
  });

  it('is replaced, with an unkey, when it freezes', async (t) => {
    const { radio, guardPid } = await onAir(t);
    process.kill(guardPid, 'SIGSTOP');
    await unkeyed(radio);
    assert.ok(hasEnded(guardPid));
  });

  it("unkeys when the hub's whole process group is killed, then leaves", async (t) => {
    const { radio, owner, guardPid } = await onAir(t);
    owner.signalGroup('SIGKILL');
    await unkeyed(radio);
    await waitFor('the guard to leave', () => hasEnded(guardPid));
  });

  it('unkeys when a service manager stops it beside a frozen hub', async (t) => {
    const { radio, owner, guardPid } = await onAir(t);
    owner.signalGroup('SIGSTOP');
    process.kill(guardPid, 'SIGTERM');
    await waitFor('the guard to leave', () => hasEnded(guardPid));
    assert.equal(await radio.isKeyed(), false);
  });

  it('is replaced, with an unkey, when it is killed', async (t) => {
    const { radio, owner, guardPid } = await onAir(t);
    process.kill(guardPid, 'SIGKILL');
    await unkeyed(radio);
    await waitFor('a new guard', () => ![undefined, guardPid].includes(owner.guardPid()));
    assert.equal(await owner.isKeyed(), 'guard_failed');
  });

  it('keeps trying a radio that was out of reach when the hub died', async (t) => {
    const { radio, owner } = await onAir(t);
    await radio.freeze();
    owner.signalGroup('SIGKILL');
    await sleep(3500);
    await radio.kill();

    const back = await startRigctld({ port: radio.port });
    t.after(back.kill);
    await back.setKeyed(true);
    await unkeyed(back);
  });

  it("does not cut a restarted hub's broadcast", async (t) => {
    const { radio, owner, guardPid } = await onAir(t);
    // Held still, so that it wakes with its work undone just when the new hub is on air.
    process.kill(guardPid, 'SIGSTOP');
    owner.signalGroup('SIGKILL');
    const restarted = await startOwner(t, radio.url);
    process.kill(guardPid, 'SIGCONT');
    await waitFor('the guard to leave', () => hasEnded(guardPid));
    assert.equal(await radio.isKeyed(), true);

    const newGuardPid = restarted.guardPid();
    restarted.signalGroup('SIGKILL');
    await unkeyed(radio);
    await waitFor('the guard to leave', () => hasEnded(newGuardPid));
  });

  it('finishes an unkey that is under way before a restarted hub keys', async (t) => {
    let isKeyed = false;
    let onUnkeying;
    // As on rigctld, a slow unkey can be overtaken from another connection.
    const { url } = await startScriptedRadio({
      t: () => `PTT: ${Number(isKeyed)}\nRPRT 0`,
      'T 1'() {
        isKeyed = true;
        return 'RPRT 0';
      },
      async 'T 0'() {
        onUnkeying?.();
        await sleep(300);
        isKeyed = false;
        return 'RPRT 0';
      },
    });
    const restarted = openKeyer(url);
    t.after(restarted.close);
    await restarted.check();
    const owner = await startOwner(t, url);
    const guardPid = owner.guardPid();
    t.after(() => endGuard(guardPid));

    owner.signalGroup('SIGKILL');
    await new Promise((resolve) => (onUnkeying = resolve));
    await restarted.key();
    await waitFor('the guard to leave', () => hasEnded(guardPid));
    assert.equal(isKeyed, true);
  });
});
