// One GPIO output. Linux holds a line at a level only while a process has it open, so each line has a
// `gpioset` of its own. Those outlive a crashed hub, and are found again by their command lines: that is
// how a relay rides out a restart, and how another process can take over a keyed transmitter's line.
import { execFile, spawn } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { readProcess, statOf } from '../processFiles.js';

const POLL_MS = 20;
/** gpioset says nothing on success. One that stays asleep this many polls is holding its line. */
const POLLS_TO_SETTLE = 5;

const run = promisify(execFile);

const stateOf = (pid) => statOf(pid)?.state;
const isRunning = (pid) => ![undefined, 'Z'].includes(stateOf(pid));

async function runTool(tool, args, signal) {
  try {
    return (await run(tool, args, { signal })).stdout;
  } catch (cause) {
    const missing = cause.code === 'ENOENT' && `${tool} is not installed: it comes with the gpiod package`;
    throw new Error(missing || cause.stderr?.trim() || cause.message, { cause });
  }
}

async function endProcess(pid, signal) {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
  // The line is free only once the process has gone.
  while (isRunning(pid)) await sleep(POLL_MS / 4, null, { signal });
}

async function startHolder(args, signal) {
  signal.throwIfAborted();
  const child = spawn('gpioset', args, { detached: true, stdio: ['ignore', 'ignore', 'pipe'] });
  let complaint = '';
  let hasEnded = false;
  child.stderr.on('data', (text) => (complaint += text));
  child.on('error', (error) => (complaint = error.message));
  child.on('close', () => (hasEnded = true));
  try {
    for (let quietPolls = 0; quietPolls < POLLS_TO_SETTLE;) {
      await sleep(POLL_MS, null, { signal });
      quietPolls = stateOf(child.pid) === 'S' ? quietPolls + 1 : 0;
      if (hasEnded) throw new Error(complaint.trim() || 'gpioset ended at once');
    }
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  }
  child.stderr.destroy();
  child.unref();
  return child;
}

/** The command lines of every gpioset on this machine, as { pid, args }. */
function listGpiosets() {
  return readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name) && readProcess(name, 'comm') === 'gpioset\n')
    .map((pid) => ({ pid: Number(pid), args: readProcess(pid, 'cmdline').split('\0').filter(Boolean) }));
}

export function openGpioLine({ chip, line, activeLow }) {
  let isVersion1;
  let ownHolder = null;
  const assignment = (on) => `${line}=${on === activeLow ? 0 : 1}`;

  async function detectVersion(signal) {
    isVersion1 ??= /\bv1\./.test(await runTool('gpioset', ['--version'], signal));
  }

  function findHolders() {
    // A line has one holder, so there is no need to search while ours lives.
    if (ownHolder && isRunning(ownHolder.pid)) return [ownHolder];
    return listGpiosets().flatMap(({ pid, args }) => {
      const on = [true, false].find((level) => args.at(-1) === assignment(level));
      return args.at(-2) === chip && on !== undefined ? [{ pid, on }] : [];
    });
  }

  return {
    /** Throws unless the chip can be opened and has this line. Drives nothing. */
    async check(signal) {
      await detectVersion(signal);
      const chipInfo = await runTool('gpioinfo', isVersion1 ? [chip] : ['--chip', chip], signal);
      if (!new RegExp(`line\\s+${line}:`).test(chipInfo)) throw new Error(`${chip} has no line ${line}`);
    },

    /** Null while nothing holds the line: asking the chip would turn it into an input. */
    async read() {
      const [holder] = findHolders();
      return holder?.on ?? null;
    },

    async set(on, signal) {
      await detectVersion(signal);
      const holders = findHolders();
      if (holders.length === 1 && holders[0].on === on) return;
      for (const { pid } of holders) await endProcess(pid, signal);
      // Version 1 lets go at once unless told to wait; version 2 waits, and takes the chip as an option.
      const child = await startHolder(
        [isVersion1 ? '--mode=signal' : '--chip', chip, assignment(on)],
        signal,
      );
      ownHolder = { pid: child.pid, on };
      child.on('exit', () => ownHolder?.pid === child.pid && (ownHolder = null));
    },

    async release(signal) {
      for (const { pid } of findHolders()) await endProcess(pid, signal);
    },
  };
}
