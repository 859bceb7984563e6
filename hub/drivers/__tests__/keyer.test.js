import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRigctld } from '../../../e2e/support/rigctld.js';
import { freePort } from '../../../e2e/support/services.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { openKeyer } from '../index.js';
import { endGuard, guardsOf } from './support/owners.js';
import { startScriptedRadio } from './support/scriptedRadio.js';

const FREQUENCY_MHZ = 454.00625;

after(() => guardsOf(process.pid).forEach(endGuard));

/** Hooks run in order, so the keyer closes while its radio still answers. */
function open(t, url, stopRadio) {
  const keyer = openKeyer(url, { frequencyMHz: FREQUENCY_MHZ });
  t.after(keyer.close);
  if (stopRadio) t.after(stopRadio);
  return keyer;
}

async function openWithRigctld(t, options) {
  const radio = await startRigctld(options);
  return { radio, keyer: open(t, radio.url, radio.kill) };
}

describe("a keyer on Hamlib's rigctld", { concurrency: 3 }, () => {
  it('tunes, keys and unkeys, and tunes again if someone turned the dial', async (t) => {
    const { radio, keyer } = await openWithRigctld(t);
    await keyer.check();
    assert.deepEqual([await radio.frequencyHz(), await radio.isKeyed()], [454_006_250, false]);

    await radio.setFrequencyHz(145_000_000);
    await keyer.key();
    assert.deepEqual([await radio.frequencyHz(), await radio.isKeyed()], [454_006_250, true]);
    assert.equal(await keyer.isKeyed(), true);

    await keyer.unkey();
    assert.equal(await radio.isKeyed(), false);
  });

  it('keys for data, which takes sound from the rear socket, only when set to', async (t) => {
    const radio = await startRigctld({ pttType: 'RIGMICDATA' });
    t.after(radio.kill);
    for (const setting of ['', '?ptt=data']) {
      const keyer = openKeyer(`${radio.url}${setting}`);
      await keyer.key();
      assert.deepEqual([await keyer.isKeyed(), await radio.isKeyedForData()], [true, setting !== '']);
      await keyer.close();
      assert.equal(await radio.isKeyed(), false);
    }
  });

  it('unkeys on opening and on closing, and stays closed', async (t) => {
    const radio = await startRigctld();
    await radio.setKeyed(true);
    const keyer = open(t, radio.url, radio.kill);
    await waitFor('the key to lift', async () => !(await radio.isKeyed()));

    await keyer.key();
    await keyer.close();
    await assert.rejects(keyer.key(), { code: 'radio_did_not_key' });
    assert.equal(await radio.isKeyed(), false);
  });

  it('obeys the last of several calls that nobody waited for', async (t) => {
    const { radio, keyer } = await openWithRigctld(t);
    await Promise.all([keyer.key(), keyer.unkey(), keyer.key()]);
    assert.equal(await radio.isKeyed(), true);
    await Promise.all([keyer.unkey(), keyer.key(), keyer.unkey()]);
    assert.equal(await radio.isKeyed(), false);
  });

  it('sees a radio unkey itself', async (t) => {
    const { radio, keyer } = await openWithRigctld(t);
    await keyer.key();
    await radio.setKeyed(false);
    assert.equal(await keyer.isKeyed(), false);
  });

  it('refuses to key a radio that has no keying set up', async (t) => {
    const { keyer } = await openWithRigctld(t, { pttType: 'None' });
    await assert.rejects(keyer.key(), { code: 'radio_did_not_key' });
  });

  it('unkeys a rigctld that was killed and comes back keyed, then works again', async (t) => {
    const { radio, keyer } = await openWithRigctld(t);
    await keyer.key();
    await radio.kill();
    await assert.rejects(keyer.isKeyed(), { code: 'radio_no_answer' });
    await assert.rejects(keyer.unkey(), { code: 'radio_no_answer' });

    const back = await startRigctld({ port: radio.port });
    await back.setKeyed(true);
    t.after(back.kill);
    await waitFor('the key to lift', async () => !(await back.isKeyed()));
    await keyer.key();
    await sleep(2500);
    assert.equal(await back.isKeyed(), true, 'an old retry cut the new broadcast');
  });

  it('gives up on a frozen rigctld, and unkeys it when it wakes', async (t) => {
    const { radio, keyer } = await openWithRigctld(t);
    await keyer.key();
    await radio.freeze();
    const calls = [keyer.isKeyed(), keyer.check(), keyer.unkey()];
    await Promise.all(calls.map((call) => assert.rejects(call, { code: 'radio_no_answer' })));
    radio.thaw();
    await waitFor('the key to lift', async () => !(await radio.isKeyed()));
  });

  it('opens with no radio there, and works once it appears', async (t) => {
    const port = await freePort();
    const keyer = open(t, `rigctld://127.0.0.1:${port}`);
    await assert.rejects(keyer.key(), { code: 'radio_no_answer' });
    const radio = await startRigctld({ port });
    t.after(radio.kill);
    await keyer.key();
    assert.equal(await radio.isKeyed(), true);
  });
});

async function openWithScript(t, replies) {
  const { heard, url } = await startScriptedRadio(replies);
  return { heard, keyer: open(t, url) };
}

describe('a keyer on a lesser radio', { concurrency: 2 }, () => {
  const CANNOT = 'RPRT -11';

  it('keys one that can be neither tuned nor read back', async (t) => {
    const { heard, keyer } = await openWithScript(t, { f: CANNOT, F: 'RPRT -4', t: CANNOT });
    await keyer.check();
    await keyer.key();
    assert.deepEqual([heard.includes('T 1'), await keyer.isKeyed()], [true, true]);
    await keyer.unkey();
    assert.equal(await keyer.isKeyed(), false);
  });

  for (const [fault, replies, code] of [
    [
      'is fixed on another channel',
      { f: 'Frequency: 446000000\nRPRT 0', F: CANNOT },
      'radio_wrong_frequency',
    ],
    ['ignores tuning', { f: 'Frequency: 454012500\nRPRT 0' }, 'radio_wrong_frequency'],
    ['rejects the frequency', { f: CANNOT, F: 'RPRT -9' }, 'radio_wrong_frequency'],
    ['is switched off behind rigctld', { f: 'RPRT -5' }, 'radio_no_answer'],
  ]) {
    it(`never keys one that ${fault}`, async (t) => {
      const { heard, keyer } = await openWithScript(t, { t: CANNOT, ...replies });
      await assert.rejects(keyer.key(), { code });
      assert.ok(!heard.includes('T 1'));
    });
  }

  it('refuses one that takes the command but does not transmit', async (t) => {
    const { keyer } = await openWithScript(t, { f: CANNOT, t: 'PTT: 0\nRPRT 0' });
    await assert.rejects(keyer.key(), { code: 'radio_did_not_key' });
  });

  it('unkeys more than once after a command to key went unanswered', async (t) => {
    const { heard, keyer } = await openWithScript(t, {
      f: CANNOT,
      t: CANNOT,
      'T 1': () => new Promise(() => {}),
    });
    await assert.rejects(keyer.key(), { code: 'radio_no_answer' });
    await waitFor(
      'a second unkey',
      () => heard.slice(heard.indexOf('T 1')).filter((command) => command === 'T 0').length >= 2,
    );
  });
});

it('keys nothing real when always on or simulated, and says which is simulated', async () => {
  for (const spec of ['always-on', 'simulated']) {
    const keyer = openKeyer(spec);
    await keyer.key();
    assert.deepEqual([keyer.simulated, await keyer.isKeyed()], [spec === 'simulated', true]);
    await keyer.close();
    assert.equal(await keyer.isKeyed(), false);
  }
});
