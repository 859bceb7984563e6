// The hub's end of the guard process: starts it, shows it that the hub is alive, and replaces it if it dies.
import { fork } from 'node:child_process';
import { unlessAborted } from '../calls.js';

const GUARD_FILE = new URL('./guardProcess.js', import.meta.url);
const SMALL_HEAP = ['--max-old-space-size=32', '--max-semi-space-size=1'];
const BEAT_MS = 500;
const RESTART_PAUSE_MS = 250;
/** A guard that has left this many beats unanswered is no protection. It allows for a slow start. */
const MAX_UNANSWERED_BEATS = 20;

/** `onAlarm(reason)` is called when the guard has stepped in or has died; the hub must then unkey too. */
export function startGuard(description, { onAlarm }) {
  let child = null;
  let isClosed = false;
  let unansweredBeats = 0;
  // Each keying has a number. Every beat repeats it, so a new or woken guard needs no history.
  let keyingCount = 0;
  let keying = null;
  let onArmed = null;

  function beat() {
    // A failure to send means that the guard has died, which `replace` hears of.
    if (child?.connected) child.send({ keying }, () => {});
  }

  function receive(message) {
    unansweredBeats = 0;
    if (keying === null) return;
    if (message.guarding === keying) onArmed?.();
    if (message.tripped === keying) onAlarm('The hub was frozen');
  }

  function start() {
    if (isClosed) return;
    // Its own session keeps it clear of signals sent to the hub's process group.
    const started = fork(GUARD_FILE, [JSON.stringify(description)], {
      detached: true,
      execArgv: SMALL_HEAP,
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const replace = () => {
      if (child !== started || isClosed) return;
      child = null;
      setTimeout(start, RESTART_PAUSE_MS).unref();
      onAlarm("The transmitter's guard process died");
    };
    started.on('message', receive).on('exit', replace).on('error', replace).unref();
    started.channel?.unref();
    child = started;
    unansweredBeats = 0;
    beat();
  }

  start();
  const beats = setInterval(() => {
    unansweredBeats += 1;
    if (unansweredBeats > MAX_UNANSWERED_BEATS) child?.kill('SIGKILL');
    beat();
  }, BEAT_MS).unref();

  return {
    /** Resolves once the guard has confirmed that it is watching. */
    arm(signal) {
      keyingCount += 1;
      keying = keyingCount;
      beat();
      return unlessAborted(new Promise((resolve) => (onArmed = resolve)), signal);
    },

    disarm() {
      keying = null;
      beat();
    },

    close() {
      isClosed = true;
      clearInterval(beats);
      if (child?.connected) child.disconnect();
    },
  };
}
