import { spawn } from 'node:child_process';

// Node cannot write to systemd's datagram socket, so systemd-notify does. One shell starts it for each line,
// because forking from a large Node process every few seconds would hold up live sound.
const NOTIFY_EACH_LINE = 'while read -r line; do systemd-notify "$line"; done';

/**
 * Tells systemd that the service is ready, and keeps telling it that the event loop still turns, so that
 * `WatchdogSec` restarts a hung process. Does nothing outside systemd.
 */
export function startWatchdog({ NOTIFY_SOCKET, WATCHDOG_USEC } = process.env) {
  if (!NOTIFY_SOCKET) return;
  const notifier = spawn('/bin/sh', ['-c', NOTIFY_EACH_LINE], {
    env: { PATH: process.env.PATH, NOTIFY_SOCKET },
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  // If the shell dies the notices stop, and systemd restarts the service.
  notifier.on('error', () => {}).unref();
  notifier.stdin.on('error', () => {}).unref();

  notifier.stdin.write('READY=1\n');
  const timeoutMs = Number(WATCHDOG_USEC) / 1000;
  if (timeoutMs > 0) setInterval(() => notifier.stdin.write('WATCHDOG=1\n'), timeoutMs / 4).unref();
}
