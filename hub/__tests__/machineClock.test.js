import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { machineClock } from '../time/machineClock.js';

const NOW_SEC = Date.UTC(2027, 2, 1) / 1000;

test('any hardware clock that agrees with the system vouches for it', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: NOW_SEC * 1000 });
  for (const [readings, isVouchedFor] of [
    [[], false],
    [[NOW_SEC], true],
    [[40], false],
    [[40, NOW_SEC], true],
    [[40, NOW_SEC - 3600], false],
  ]) {
    const folder = mkdtempSync(join(tmpdir(), 'clocks-'));
    t.after(() => rmSync(folder, { recursive: true }));
    readings.forEach((seconds, index) => {
      mkdirSync(join(folder, `rtc${index}`));
      writeFileSync(join(folder, `rtc${index}/since_epoch`), `${seconds}\n`);
    });
    assert.equal(await machineClock.hasHardwareTime(folder), isVouchedFor, `${readings}`);
  }
});
