import assert from 'node:assert/strict';
import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { childrenOf } from '../../../e2e/support/children.js';
import { soundCardEnv, startSoundCard } from '../../../e2e/support/soundCard.js';
import { makeSpeech, peak, shareHeard, toWav } from '../../../e2e/support/speech.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { readProcess, statOf, threadsOf } from '../../processFiles.js';
import { hasSoundCard, listSoundDevices, openAudio } from '../index.js';
import { play, startSounding, temporaryFolder } from './support.js';

const ORDINARY_PRIORITY = 20;

const speech = makeSpeech({ seconds: 2, seed: 12 });

/** On a busy machine the virtual card itself runs dry now and then. */
const isIn = (output) => shareHeard(speech, output) > 0.6;

/** A card that can be unplugged apart from the one in `folder`, whose programs know it as `second`. */
async function addSecondCard(t, folder) {
  const card = await startSoundCard(temporaryFolder(t));
  t.after(card.stop);
  const device = `pcm.second { type pulse; server "${card.env.PULSE_SERVER}"; hint.description "Second" }`;
  appendFileSync(join(folder, '.asoundrc'), device);
  return card;
}

async function setUp(t, radioTarget) {
  const folder = temporaryFolder(t);
  Object.assign(process.env, soundCardEnv(folder));
  const path = join(folder, 'speech.wav');
  writeFileSync(path, toWav(speech));
  const plugIn = async () => {
    const card = await startSoundCard(folder);
    t.after(card.stop);
    return card;
  };
  const card = await plugIn();
  const secondCard = radioTarget === 'second' && (await addSecondCard(t, folder));
  const warnings = [];
  const logger = { warn: (fields) => warnings.push(fields), error: assert.fail };
  const audio = await openAudio({
    outputs: { speaker: { target: 'default' }, radio: { target: radioTarget } },
    logger,
  });
  t.after(audio.close);
  const recording = { kind: 'file', path, startSec: 0, endSec: null };
  return { audio, card, secondCard, plugIn, warnings, recording };
}

test('a named device and the default one each get their own sound and no other', async (t) => {
  const { audio, card, recording } = await setUp(t, 'left');
  assert.ok((await listSoundDevices()).includes('left'));
  assert.equal(await hasSoundCard(), true);

  await play(audio, recording, 'radio');
  await waitFor('the speech on the named device', () => isIn(card.read().left));
  assert.equal(peak(card.read().right), 0);
  await play(audio, recording, 'speaker');
  await waitFor('the speech on the default device', () => isIn(card.read().right));
});

test('a device that is not there is refused, and no other takes its place', async (t) => {
  const { audio, card, recording } = await setUp(t, 'hw:CARD=Transmitter,DEV=0');
  await assert.rejects(audio.check('radio'), { code: 'output_lost' });
  assert.equal((await play(audio, recording, 'radio')).failure, 'output_lost');
  assert.deepEqual(Object.values(card.read()).map(peak), [0, 0]);
});

test('a lost device ends the sound, and the next one plays once it is back', async (t) => {
  const { audio, card, plugIn, recording } = await setUp(t, 'left');
  const sound = await startSounding(audio, { kind: 'test' });
  await card.stop();
  assert.equal((await sound.done).failure, 'output_lost');
  await assert.rejects(audio.check('speaker'), { code: 'output_lost' });
  assert.equal(await hasSoundCard(), false);

  const cardAgain = await plugIn();
  assert.equal((await play(audio, recording, 'radio')).failure, null);
  await waitFor('the speech', () => isIn(cardAgain.read().left));
});

test('a device that was unplugged and plugged in again while idle plays the next sound', async (t) => {
  const { audio, card, plugIn, warnings, recording } = await setUp(t, 'left');
  await card.stop();
  await waitFor('the loss to be logged', () => warnings.some(({ output }) => output === 'speaker'));
  const cardAgain = await plugIn();
  assert.equal((await play(audio, recording)).failure, null);
  await waitFor('the speech', () => isIn(cardAgain.read().right));
});

test("a lost device's thread stops going ahead of other programs, while the other device plays on", async (t) => {
  const { audio, card, secondCard, warnings, recording } = await setUp(t, 'second');
  // A sound that is waiting keeps the playout process from being replaced.
  const sound = audio.prepare({ output: 'speaker', source: recording });
  await sound.ready;
  const playout = childrenOf(process.pid).find((pid) => readProcess(pid, 'cmdline').includes('playout.js'));
  const cardPriorities = () =>
    threadsOf(playout)
      .map((id) => `${playout}/task/${id}`)
      .filter((thread) => readProcess(thread, 'comm') === 'cpal_alsa_out\n')
      .map((thread) => statOf(thread).priority)
      .sort((first, second) => first - second);
  const { priority } = statOf(playout);
  if (priority >= ORDINARY_PRIORITY) return t.skip('This account may not raise priorities');
  assert.deepEqual(cardPriorities(), [priority, priority]);

  await secondCard.stop();
  await waitFor('the loss to be logged', () => warnings.some(({ output }) => output === 'radio'));
  assert.deepEqual(cardPriorities(), [priority, ORDINARY_PRIORITY]);
  sound.begin();
  assert.equal((await sound.done).failure, null);
  await waitFor('the speech', () => isIn(card.read().right));
});
