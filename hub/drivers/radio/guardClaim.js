// A dead hub's guard may still be trying to unkey when a restarted hub begins a broadcast. Each guard
// therefore signs a file before its hub keys, and one that finds a newer signature there stands down.
// Any trouble with the file counts as no signature, which errs towards unkeying.
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function attempt(action) {
  try {
    return action();
  } catch {
    return null;
  }
}

export function createClaim(description) {
  const radioId = createHash('sha256').update(JSON.stringify(description)).digest('hex').slice(0, 16);
  const path = join(tmpdir(), `mosque-broadcast-${process.getuid?.() ?? 'user'}-${radioId}.guard`);
  const read = () => attempt(() => readFileSync(path, 'utf8'));
  let signature = null;

  return {
    sign() {
      attempt(() => rmSync(path));
      attempt(() => writeFileSync(path, randomUUID(), { flag: 'wx', mode: 0o600 }));
      // Read back, so that an older signature that could not be replaced is not taken for a newer one.
      signature = read();
    },

    isSuperseded() {
      const latest = read();
      return Boolean(latest) && latest !== signature;
    },

    withdraw() {
      if (signature && read() === signature) attempt(() => rmSync(path));
    },
  };
}
