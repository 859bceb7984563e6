import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seededRandom } from '../../../e2e/support/random.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { openRelayBoard } from '../index.js';
import { FRAMINGS, HABITS, startOddBoard } from './support/oddBoards.js';

const BOARDS = Object.keys(HABITS).flatMap((habit) =>
  Object.keys(FRAMINGS).map((framing) => ({ habit, framing })),
);

async function switchAtRandom(t, kind, size, settings = '') {
  const random = seededRandom(size);
  const coils = Array.from({ length: size }, () => random() < 0.5);
  const board = openRelayBoard(`${await startOddBoard(t, { ...kind, coils })}${settings}`);
  await waitFor(`${size} coils to be found`, () => board.check().then(() => true));
  for (let step = 0; step < 24; step++) {
    const [index, on] = [Math.floor(random() * Math.min(size, 16)), random() < 0.5];
    assert.equal(await board.read(index + 1), coils[index], `coil ${index} of ${size}`);
    const expected = coils.with(index, on);
    await board.set(index + 1, on);
    assert.deepEqual(coils, expected);
  }
  if (size <= 8) await assert.rejects(board.read(9), { code: /no_such_channel|relay_no_answer/ });
}

describe('each relay is read as it is, and no missing one is, on a board that', { concurrency: true }, () => {
  for (const kind of BOARDS) {
    it(`${kind.habit}, over ${kind.framing}`, async (t) => {
      for (const size of [2, 4, 8, 16, 32]) await switchAtRandom(t, kind, size);
      await switchAtRandom(t, kind, 6, '?channels=6');
    });
  }

  it('keeps to the standard in an unusual size', async (t) => {
    for (const size of [1, 3, 6, 12]) await switchAtRandom(t, BOARDS[0], size);
  });
});
