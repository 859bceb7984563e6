import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TrustedTime } from '../time/trustedTime.js';
import { TestClock } from './support/testClock.js';

const HOUR = 3_600_000;

function machineWith(facts) {
  const clock = new TestClock(Date.UTC(2027, 0, 6));
  const serverTime = { value: null, set: (value) => (serverTime.value = value) };
  const store = { fact: () => serverTime };
  const machine = {
    bootId: async () => facts.bootId ?? 'first boot',
    hasNetworkTime: async () => Boolean(facts.ntp),
    hasHardwareTime: async () => Boolean(facts.rtc),
  };
  async function startHub() {
    const time = new TrustedTime({ clock: clock.process(), store, machine });
    await time.start();
    return time;
  }
  return { clock, startHub };
}

test('the clock is trusted only once NTP, a hardware clock or the server vouches for it', async () => {
  assert.equal((await machineWith({ rtc: true }).startHub()).isTrusted, true);
  const facts = {};
  const { clock, startHub } = machineWith(facts);
  const time = await startHub();
  let changes = 0;
  time.on('change', () => (changes += 1));
  await clock.advance(HOUR / 60);
  assert.deepEqual([time.isTrusted, changes], [false, 0]);
  facts.ntp = true;
  await clock.advance(HOUR / 60);
  assert.deepEqual([time.isTrusted, changes], [true, 1]);
});

test("the server corrects a wrong clock, and NTP's later step is not added on top", async () => {
  const { clock, startHub } = machineWith({});
  clock.errorMs = -5 * HOUR;
  const time = await startHub();
  time.serverSaid(clock.trueNowMs, 5000);
  assert.equal(time.isTrusted, false, 'an answer that slow says little');
  time.serverSaid(clock.trueNowMs, 50);
  assert.equal(time.now(), clock.trueNowMs);
  clock.errorMs = 0;
  await clock.advance(HOUR / 60);
  assert.equal(time.now(), clock.trueNowMs);
});

test("the server's word lasts through a restart of the hub, but not through a reboot", async () => {
  const facts = {};
  const { clock, startHub } = machineWith(facts);
  (await startHub()).serverSaid(clock.trueNowMs, 50);
  assert.equal((await startHub()).isTrusted, true);
  facts.bootId = 'second boot';
  assert.equal((await startHub()).isTrusted, false);
});

test('NTP is believed over a server whose clock is wrong', async () => {
  const { clock, startHub } = machineWith({ ntp: true });
  const time = await startHub();
  time.serverSaid(clock.trueNowMs + HOUR, 50);
  assert.equal(time.now(), clock.trueNowMs);
});
