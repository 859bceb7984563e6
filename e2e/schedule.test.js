import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDay } from '../core/prayerTimes.js';
import { CAIRO, scheduleAdhan } from './support/schedule.js';
import { makeSpeech, peak, shareHeard, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

test('with no server and no phone, a restarted hub calls the adhan once and switches a device', async (t) => {
  const stack = await startStack({ hubArgs: ['--relays', 'simulated'] });
  t.after(stack.close);
  const adhan = makeSpeech({ seconds: 3, seed: 31 });
  const maghribMs = Date.parse(computeDay(CAIRO, '2026-03-15').maghrib);
  await stack.setHubClock(maghribMs - 30 * 60_000);
  const rules = [{ prayer: 'maghrib', onBeforeMin: 10, offAfterMin: 20, enabled: true }];
  await stack.admin.api.saveDevice(stack.mosque.id, { id: 'lights', name: 'Lights', relayChannel: 1, rules });
  await scheduleAdhan(stack, 'maghrib', toWav(adhan));

  await stack.server.stop();
  await stack.hub.stop();
  await stack.startHub();
  const heard = stack.listen();
  assert.equal(peak(heard('speaker')), 0);
  await stack.setHubClock(maghribMs - 4000);
  await waitFor('the adhan', () => shareHeard(adhan, heard('speaker')) > 0.9, { everyMs: 500 });
  await stack.hub.stop();

  await stack.startServer();
  const heardAfterRestart = stack.listen();
  await stack.startHub();
  const entry = await stack.waitForLog('play', 'ok');
  assert.deepEqual([entry.userId, entry.detail], [null, 'Maghrib adhan']);
  assert.ok(Date.parse(entry.at) >= maghribMs, 'not early');
  await stack.waitForLog('rule_fire', 'ok');
  await stack.waitForStatus((hub) => hub.channels[1] && hub.broadcast === null);
  assert.equal(peak(heardAfterRestart('speaker')), 0);
});
