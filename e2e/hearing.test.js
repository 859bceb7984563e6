// Other tests judge the product's sound by this listener, so it must neither miss speech nor imagine it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { samplesIn } from '../core/audioFormat.js';
import { makeSpeech, shareHeard } from './support/speech.js';

test('a second of speech is found wherever it lies after other speech, and not where it is absent', () => {
  const otherSpeech = makeSpeech({ seconds: 25, seed: 21 });
  const sayings = [22, 23, 24].map((seed) => makeSpeech({ seconds: 1, seed }));
  for (const said of sayings) assert.equal(shareHeard(said, otherSpeech), 0);

  const property = fc.property(fc.nat(sayings.length - 1), fc.nat(samplesIn(50)), (index, pause) => {
    const output = new Int16Array(otherSpeech.length + samplesIn(1200));
    output.set(otherSpeech);
    output.set(sayings[index], otherSpeech.length + pause);
    assert.equal(shareHeard(sayings[index], output), 1);
  });
  fc.assert(property, { seed: 5, numRuns: 20, endOnFailure: true });
});
