import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitFor } from '../../../e2e/support/wait.js';
import { openKeyer, openRelayBoard } from '../index.js';
import { installGpioChip } from './support/gpioChip.js';
import { hasEnded, startOwner } from './support/owners.js';

for (const version of [1, 2]) {
  describe(`GPIO through libgpiod ${version}`, () => {
    it('keys and unkeys a transmitter, and leaves no process behind', async (t) => {
      const { chip, history, holders } = installGpioChip(t, version);
      const keyer = openKeyer(`gpio:${chip}/17`);
      await keyer.check();
      await waitFor('the line levels', () => history(17) === '0');
      await keyer.key();
      await waitFor('the line levels', () => history(17) === '01');
      assert.equal(await keyer.isKeyed(), true);

      await keyer.unkey();
      await waitFor('the line levels', () => history(17) === '010');
      await keyer.close();
      assert.deepEqual(holders(), []);
    });

    it('drives an active-low key back up when the hub is killed', async (t) => {
      const { chip, level } = installGpioChip(t, version);
      const owner = await startOwner(t, `gpio:${chip}/4?active-low`);
      const guardPid = owner.guardPid();
      await waitFor('the line level', () => level(4) === '0');
      owner.signalGroup('SIGKILL');
      await waitFor('the guard to leave', () => hasEnded(guardPid));
      assert.equal(level(4), '1');
    });

    it('switches active-low relays, which a restarted hub finds as they were', async (t) => {
      const { chip, history, holders } = installGpioChip(t, version);
      const open = () => openRelayBoard(`gpio:${chip}/5,6,15`, { activeLow: true });
      const histories = () => [5, 6, 15].map(history).join('|');
      const board = open();
      await board.check();
      assert.deepEqual([board.channelCount, histories()], [3, '||']);
      await Promise.all([board.set(1, true), board.set(3, false)]);
      await waitFor('the line levels', () => histories() === '0||1');

      const restarted = open();
      assert.deepEqual(await Promise.all([1, 2, 3].map(restarted.read)), [true, null, false]);
      await restarted.set(1, true);
      await restarted.set(3, true);
      await waitFor('the line levels', () => histories() === '0||10');
      await assert.rejects(restarted.set(4, true), { code: 'no_such_channel' });
      await restarted.close();
      assert.deepEqual(holders(), []);
    });

    it('fails the check of a line that the chip lacks', async (t) => {
      const { chip } = installGpioChip(t, version);
      await assert.rejects(openRelayBoard(`gpio:${chip}/5,40`).check(), ({ cause }) =>
        /no line 40/.test(cause),
      );
    });
  });
}

it('notices when the process that holds the key has died, and drives the line down', async (t) => {
  const { chip, level, holders } = installGpioChip(t, 2);
  const keyer = openKeyer(`gpio:${chip}/17`);
  await keyer.check();
  await keyer.key();
  await waitFor('the line level', () => level(17) === '1' && holders().length === 1);
  process.kill(holders()[0], 'SIGKILL');
  await waitFor('the keyer to notice', async () => !(await keyer.isKeyed()));
  await keyer.unkey();
  await waitFor('the line level', () => level(17) === '0');
  await keyer.close();
});

it("gets as far as opening the chip with the system's own gpioset", async () => {
  await assert.rejects(openRelayBoard('gpio:no-such-chip/5').set(1, true), ({ code, cause }) => {
    assert.match(cause.message, /No such file|cannot find GPIO chip/);
    return code === 'relay_no_answer';
  });
});
