import { meterPosition } from '../../utils/live/meters';

test('the meter is in decibels, and stays on its scale', () => {
  expect([0, 1e-6, 1, 4].map(meterPosition)).toEqual([0, 0, 1, 1]);
  expect(meterPosition(10 ** (-27 / 20))).toBeCloseTo(0.5);
});
