// The device's sound has one holder at a time: a preview or a recorder. Every change of holder takes its turn here,
// so that a sound that is still loading cannot come alive after it was released.
import pLimit from 'p-limit';

const inTurn = pLimit(1);
let holder = null;

async function evictHolder() {
  const evicted = holder;
  holder = null;
  try {
    await evicted?.release?.();
  } catch {
    // What the system has already torn down cannot be unloaded, and must not keep anyone off the air.
  }
}

/** Unloads whichever preview or recorder is open. A recorder keeps what it has recorded. Never rejects. */
export function releaseAudio() {
  return inTurn(evictHolder);
}

/**
 * Releases the present holder, then runs `open()`, which must be quick and resolve to the function that undoes it.
 * Resolves to a function that releases this holder and no later one.
 */
export function holdAudio(open) {
  return inTurn(async () => {
    await evictHolder();
    const opened = { release: await open() };
    holder = opened;
    return () => inTurn(() => holder === opened && evictHolder());
  });
}
