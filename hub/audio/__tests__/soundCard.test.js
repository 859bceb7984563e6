import assert from 'node:assert/strict';
import { test } from 'node:test';
import { peak } from '../../../e2e/support/speech.js';
import { plugInCards, starve } from '../../../e2e/support/usbCards/index.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { openAudio } from '../index.js';
import { BufferSize } from '../outputs/alsa/bufferSize.js';
import { listCards } from '../outputs/cards.js';
import { play, startSounding, temporaryFolder } from './support.js';

const CHIME = { kind: 'test' };
const BEEP = { kind: 'code', system: 'dtmf', digits: '1' };

function plugIn(t, ids) {
  const { cards, env } = plugInCards(temporaryFolder(t), ids);
  Object.assign(process.env, env);
  return cards;
}

async function open(t, speaker, radio) {
  const warnings = [];
  const audio = await openAudio({
    outputs: { speaker: { target: speaker }, radio: radio && { target: radio } },
    logger: { warn: (fields) => warnings.push(fields), error: assert.fail },
  });
  t.after(audio.close);
  return Object.assign(audio, { warnings });
}

const withoutSilentEnds = (samples) =>
  samples.subarray(samples.findIndex(Boolean), samples.findLastIndex(Boolean) + 1);

test('twin cards are listed while in use, and each name opens its own card', async (t) => {
  const [first, second] = plugIn(t);
  const audio = await open(t, second.name, 'hw:CARD=Device,DEV=0');
  const names = (await listCards()).map(({ name }) => name);
  assert.ok(names.includes(first.name) && names.includes(second.name));

  await play(audio, BEEP, 'speaker');
  assert.deepEqual([peak(first.read()), peak(second.read()) > 0.3], [0, true]);
  const playedBefore = second.read().length;
  await play(audio, BEEP, 'radio');
  assert.deepEqual([peak(first.read()) > 0.3, peak(second.read().subarray(playedBefore))], [true, 0]);
});

test('a card that is missing or busy is refused, and its twin does not take its place', async (t) => {
  const cards = plugIn(t);
  await open(t, cards[0].name);
  const audio = await open(t, cards[0].name, 'plughw:CARD=Transmitter,DEV=0');
  for (const output of ['speaker', 'radio']) {
    await assert.rejects(audio.check(output), { code: 'output_lost' });
    assert.equal((await play(audio, BEEP, output)).failure, 'output_lost');
  }
  assert.match(audio.warnings.find(({ output }) => output === 'speaker').cause, /busy/);
  assert.deepEqual([peak(cards[0].read()), peak(cards[1].read())], [0, 0]);
});

test('a device that swallows sound at any speed is refused', async (t) => {
  const audio = await open(t, 'null');
  assert.equal((await play(audio, CHIME)).failure, 'output_lost');
  assert.ok(audio.warnings.some(({ cause }) => /real time/.test(cause)));
});

test('a card that takes another format plays under its hw: name too', async (t) => {
  const [card] = plugIn(t, ['Studio']);
  assert.equal((await play(await open(t, 'hw:CARD=Studio,DEV=0'), BEEP)).failure, null);
  assert.ok(peak(card.read()) > 0.3);
});

test('underruns lose no sample, and make the buffer grow', async (t) => {
  const [card] = plugIn(t);
  const audio = await open(t, card.name);
  await play(audio, CHIME);
  const undisturbed = card.read();

  const sound = await startSounding(audio, CHIME);
  for (let count = 0; count < 6; count++) await starve(card, process.pid);
  assert.equal((await sound.done).failure, null);
  const disturbed = card.read().subarray(undisturbed.length);
  assert.deepEqual(withoutSilentEnds(disturbed), withoutSilentEnds(undisturbed));
  assert.ok(card.bufferMs() >= 24, `The buffer is ${card.bufferMs()} ms`);
});

test('rare underruns leave the buffer alone, and a calm hour takes a step back', () => {
  const size = new BufferSize();
  const minutes = (count) => count * 60_000;
  for (const at of [0, 20, 40, 41]) size.noteUnderrun(minutes(at));
  assert.equal(size.ms, 10);
  for (let count = 0; count < 100; count++) size.noteUnderrun(minutes(42));
  const sizeAt = (at) => (size.shrinkIfCalm(minutes(at)), size.ms);
  assert.deepEqual([101, 102, 103, 162].map(sizeAt), [160, 100, 100, 64]);
});

for (const [fault, cure] of [
  ['unplug', 'plugIn'],
  ['stopClock', 'restartClock'],
]) {
  test(`${fault} ends only that card's sound, and it plays again after ${cure}`, async (t) => {
    const [card, other] = plugIn(t);
    const audio = await open(t, card.name, other.name);
    const sound = await startSounding(audio, CHIME);
    const otherSound = play(audio, CHIME, 'radio');
    card[fault]();
    assert.deepEqual([(await sound.done).failure, (await otherSound).failure], ['output_lost', null]);
    await assert.rejects(audio.check('speaker'), { code: 'output_lost' });

    card[cure]();
    const playedBefore = card.read().length;
    assert.equal((await play(audio, BEEP)).failure, null);
    assert.ok(peak(card.read().subarray(playedBefore)) > 0.3);
  });
}

test('a card that was unplugged and plugged in again while idle plays the next sound', async (t) => {
  const [card] = plugIn(t);
  const audio = await open(t, card.name);
  card.unplug();
  card.plugIn();
  await waitFor('the loss to be logged', () => audio.warnings.some(({ cause }) => cause));
  assert.equal((await play(audio, BEEP)).failure, null);
  assert.ok(peak(card.read()) > 0.3);
});
