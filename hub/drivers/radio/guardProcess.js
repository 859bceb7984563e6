// The guard: a small process beside the hub that unkeys the transmitter when the hub dies or freezes.
// The hub sends { keying: number | null } twice a second. The guard answers each with { guarding },
// and says { tripped } when it has stepped in.
import { createCallQueue } from '../calls.js';
import { createClaim } from './guardClaim.js';
import { openRadio } from './radios.js';
import { createUnkeyRetries } from './unkeyRetries.js';

// Silence is counted in ticks, not read off a clock, so a pause of the whole machine is no alarm.
const TICK_MS = 500;
const TICKS_UNTIL_FROZEN = 10;
/** How long a guard whose hub has gone keeps trying a radio that it cannot reach. */
const GIVE_UP_MS = 15 * 60_000;

const description = JSON.parse(process.argv[2]);
const radio = openRadio(description);
const claim = createClaim(description);
const call = createCallQueue('radio_no_answer');

let keying = null;
let hasTripped = false;
let silentTicks = 0;
let isLeaving = false;
let earlierUnkeys = null;

const tellHub = (message) => process.connected && process.send(message, () => {});

const unkey = () =>
  call(async (signal) => {
    // An unkey that waits in a stalled rigctld cannot be recalled; at worst it ends a broadcast as an error.
    if (hasTripped) await claim.unlessSuperseded(() => radio.unkey(signal));
  });

const retries = createUnkeyRetries({ unkey, onUnkeyed: () => isLeaving && exit() });

function trip() {
  hasTripped = true;
  tellHub({ tripped: keying });
  retries.start();
  return unkey().catch(() => {});
}

function exit() {
  claim.withdraw();
  process.exit();
}

function leave() {
  if (isLeaving) return;
  isLeaving = true;
  if (keying === null) return exit();
  trip();
  setTimeout(exit, GIVE_UP_MS);
}

process.on('message', async (message) => {
  silentTicks = 0;
  if (message.keying !== keying && !isLeaving) {
    keying = message.keying;
    hasTripped = false;
    retries.stop();
    if (keying === null) claim.withdraw();
    // The empty call waits behind an unkey of this guard's own.
    else earlierUnkeys = Promise.allSettled([claim.sign(), call(() => {})]);
  }
  const answer = { guarding: keying };
  await earlierUnkeys;
  tellHub(answer);
});

setInterval(() => {
  silentTicks += 1;
  if (silentTicks === TICKS_UNTIL_FROZEN && keying !== null && !isLeaving) trip();
}, TICK_MS);

process.on('disconnect', leave);
// A service manager stops every process at once, and then waits for them.
for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) {
  process.on(signal, async () => {
    if (keying !== null) await trip();
    exit();
  });
}
// The hub may have gone while this file was loading. It cannot have keyed: that takes an answer from here.
if (!process.connected) leave();
