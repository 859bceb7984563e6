// A dead hub's guard may still be trying to unkey when a restarted hub begins a broadcast. Each guard
// therefore signs a file before its hub keys, and one that finds a newer signature there stands down.
// An unkey that is already under way could still land after the new key, so a second file marks it meanwhile.
// Any trouble with the files counts as no signature, which errs towards unkeying.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** An older mark was left by a guard that died or froze. Waiting this long still leaves time to key. */
const MARK_LIFE_MS = 2000;
const POLL_MS = 5;

function pathFor(subject, extension) {
  const id = createHash('sha256').update(JSON.stringify(subject)).digest('hex').slice(0, 16);
  return join(tmpdir(), `mosque-broadcast-${process.getuid?.() ?? 'user'}-${id}.${extension}`);
}

function attempt(action) {
  try {
    return action();
  } catch {
    return null;
  }
}

const remove = (path) => attempt(() => rmSync(path));

function replace(path, text) {
  remove(path);
  attempt(() => writeFileSync(path, text, { flag: 'wx', mode: 0o600 }));
}

async function waitOut(mark) {
  const madeAtMs = attempt(() => statSync(mark).mtimeMs);
  while (existsSync(mark) && Math.abs(Date.now() - madeAtMs) < MARK_LIFE_MS) await sleep(POLL_MS);
}

export function createClaim({ host, port, chip, lines }) {
  // The address alone, since a hub may be restarted with other settings for the same radio.
  const radio = [host, port, chip, lines];
  const path = pathFor(radio, 'guard');
  const markOf = (signer) => pathFor([radio, signer], 'unkeying');
  const read = () => attempt(() => readFileSync(path, 'utf8'));
  let signature = null;

  return {
    /** Signs at once, and resolves when the guard that signed before has no unkey under way. */
    sign() {
      const previous = read();
      replace(path, randomUUID());
      // Read back, so that an older signature that could not be replaced is not taken for a newer one.
      signature = read();
      return waitOut(markOf(previous));
    },

    async unlessSuperseded(unkey) {
      // Marking before reading means that either this guard sees a new signature, or its signer sees the mark.
      const mark = markOf(signature);
      replace(mark, '');
      const latest = read();
      try {
        if (!latest || latest === signature) await unkey();
      } finally {
        remove(mark);
      }
    },

    withdraw() {
      if (signature && read() === signature) remove(path);
    },
  };
}
