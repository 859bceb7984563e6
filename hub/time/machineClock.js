// What Linux knows about whether its own clock is right.
import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

/** A hardware clock with no battery starts before this. */
const EARLIEST_PLAUSIBLE_MS = Date.UTC(2026, 0, 1);
const HARDWARE_CLOCK_TOLERANCE_MS = 5000;

const read = (path) => readFile(path, 'utf8').catch(() => null);

async function agreesWithSystem(hardwareClock) {
  const hardwareMs = Number(await read(`${hardwareClock}/since_epoch`)) * 1000;
  return (
    hardwareMs > EARLIEST_PLAUSIBLE_MS && Math.abs(hardwareMs - Date.now()) < HARDWARE_CLOCK_TOLERANCE_MS
  );
}

export const machineClock = {
  bootId: () => read('/proc/sys/kernel/random/boot_id'),

  /** Starting a program pauses the event loop, so `thorough` is for when the answer is badly needed. */
  async hasNetworkTime({ thorough }) {
    if ((await read('/run/systemd/timesync/synchronized')) !== null) return true;
    if (!thorough) return false;
    const query = ['show', '--property=NTPSynchronized', '--value'];
    const answer = await promisify(execFile)('timedatectl', query, { timeout: 3000 }).catch(() => null);
    return answer?.stdout.trim() === 'yes';
  },

  /**
   * A Pi without one restores the time of its last shutdown, which looks plausible and is wrong. Any of the clocks
   * will do: a Pi 5's own has no battery as sold, and an added one comes second.
   */
  async hasHardwareTime(folder = '/sys/class/rtc') {
    const clocks = await readdir(folder).catch(() => []);
    const agreements = await Promise.all(clocks.map((name) => agreesWithSystem(`${folder}/${name}`)));
    return agreements.includes(true);
  },
};
