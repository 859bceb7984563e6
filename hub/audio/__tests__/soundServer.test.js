// A desktop's sound, which `npm start` plays on, with PulseAudio standing for it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplesIn } from '../../../core/audioFormat.js';
import { soundCardEnv, startSoundCard } from '../../../e2e/support/soundCard.js';
import { peak } from '../../../e2e/support/speech.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { hasSoundCard, openAudio } from '../index.js';
import { WebAudioCard } from '../outputs/webAudioCard.js';
import { startSounding, temporaryFolder } from './support.js';

async function startDesktopSound(t) {
  const folder = temporaryFolder(t);
  Object.assign(process.env, soundCardEnv(folder));
  const desktop = await startSoundCard(folder);
  t.after(desktop.stop);
  return desktop;
}

test('the default device plays through a sound server, and fails when that dies', async (t) => {
  const desktop = await startDesktopSound(t);
  assert.equal(await hasSoundCard(), true);
  const audio = await openAudio({ outputs: { speaker: { target: 'default' } } });
  t.after(audio.close);
  await startSounding(audio, { kind: 'test' });
  await waitFor('the chime', () => peak(desktop.read().right) > 0.05);

  const waiting = audio.prepare({ outputs: ['speaker'], source: { kind: 'live' } });
  await waiting.ready;
  await desktop.stop();
  assert.equal((await waiting.done).failure, 'output_lost');
  assert.equal(await hasSoundCard(), false);
});

test('the card type for macOS and Windows plays what is written into its loop', async (t) => {
  const desktop = await startDesktopSound(t);
  const card = await WebAudioCard.open('default');
  await card.check();
  card.write(card.position(), new Float32Array(samplesIn(1000)).fill(0.5));
  await waitFor('the sound', () => peak(desktop.read().right) > 0.01).finally(() => card.close());
});
