// What both setup commands do to the machine. A service is `hub`, `rigctld` or `server`.
import { spawnSync } from 'node:child_process';
import { chmodSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { changedSettings, installedData, settingsFile } from '../installedSettings.js';

const COMMAND = [process.execPath, fileURLToPath(new URL('../main.js', import.meta.url))];

/** The units keep these from the services. */
const HIDDEN_FOLDERS = /^\/(home|root|tmp|var\/tmp)\//;

/** The settings hold passwords and the server's key. */
const PRIVATE = 0o600;

export const unitOf = (service) => `mosque-broadcast-${service}.service`;

export const deployFile = (name) => readFileSync(new URL(`../../deploy/${name}`, import.meta.url), 'utf8');

/** Throws with the program's own complaint. */
export function runProgram(program, ...args) {
  const { status, stderr, error } = spawnSync(program, args, { encoding: 'utf8' });
  if (status !== 0)
    throw new Error(`${[program, ...args].join(' ')} failed: ${error?.message ?? stderr.trim()}`);
}

const trySystemctl = (...args) => spawnSync('systemctl', args).status === 0;

/** Throws, before any question is asked, where the service could not run. */
export function requireInstallable(command) {
  const program = command.parent.name();
  if (process.getuid?.() !== 0)
    throw new Error(`Run this on Linux as: sudo mosque-broadcast ${program} setup`);
  if (!trySystemctl('daemon-reload'))
    throw new Error(
      `Setup needs a running systemd. Without one, start "mosque-broadcast ${program}" yourself`,
    );
  const hidden = COMMAND.find((path) => HIDDEN_FOLDERS.test(path));
  if (hidden)
    throw new Error(
      `A service cannot read ${hidden}. Install Node and this package for all users, as in hub.md`,
    );
  if (command.parent.getOptionValueSource('data') === 'cli')
    throw new Error(`The service keeps its data in ${installedData(program)}. Leave --data out`);
}

/** A power cut leaves the old file or the new. */
export function installFile(path, text, mode = 0o644) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.new`, text, { mode, flush: true });
  chmodSync(`${path}.new`, mode);
  renameSync(`${path}.new`, path);
}

/** The variable of each setting, which is undefined where that is at its default. */
function variablesOf(command, settings) {
  const variables = { NODE_EXTRA_CA_CERTS: process.env.NODE_EXTRA_CA_CERTS };
  for (const option of [...command.parent.options, ...command.options]) {
    if (!option.envVar || option.name() === 'data') continue;
    const value = settings[option.attributeName()];
    variables[option.envVar] = [undefined, false, option.defaultValue].includes(value)
      ? undefined
      : `${value}`;
  }
  return variables;
}

/** Installs it to start at every boot, and starts it afresh. Returns once it is ready. */
function startService(service) {
  const unit = unitOf(service);
  const command = COMMAND.map((path) => `"${path.replaceAll('%', '%%')}"`).join(' ');
  installFile('/etc/sysusers.d/mosque-broadcast.conf', deployFile('sysusers.conf'));
  installFile(
    `/etc/systemd/system/${unit}`,
    deployFile(unit).replaceAll('=mosque-broadcast ', `=${command} `),
  );
  runProgram('systemd-sysusers', 'mosque-broadcast.conf');
  runProgram('systemctl', 'daemon-reload');
  runProgram('systemctl', 'enable', unit);
  if (trySystemctl('restart', unit)) return;
  const log = spawnSync('journalctl', ['--unit', unit, '--lines=10', '--output=cat'], { encoding: 'utf8' });
  throw new Error(`${unit} did not start:\n${log.stdout ?? ''}`);
}

/** Stores the settings and starts these services. If one fails to start, any earlier settings are put back. */
export function startWithSettings(command, settings, services = [command.parent.name()]) {
  const program = command.parent.name();
  const file = settingsFile(program);
  const earlier = existsSync(file) && readFileSync(file);
  installFile(file, changedSettings(program, variablesOf(command, settings)), PRIVATE);
  try {
    services.forEach(startService);
  } catch (error) {
    if (!earlier) throw error;
    installFile(file, earlier, PRIVATE);
    trySystemctl('restart', ...services.map(unitOf));
    throw new Error(`${error.message}\nThe earlier settings are back`, { cause: error });
  }
}

/** Without udev, the device's permissions are the installer's to set. */
export function installDeviceRules() {
  installFile('/etc/udev/rules.d/70-mosque-broadcast.rules', deployFile('udev.rules'));
  spawnSync('udevadm', ['control', '--reload']);
  spawnSync('udevadm', ['trigger', '--subsystem-match=hidraw', '--settle']);
}

export const removeService = (service) => trySystemctl('disable', '--now', unitOf(service));

/** Stops those that are running until this process ends, however it ends. */
export function pauseServices(services) {
  const running = services.filter(isRunning).map(unitOf);
  process.on('exit', () => {
    for (const unit of running) if (trySystemctl('is-enabled', unit)) trySystemctl('start', unit);
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
  for (const unit of running) runProgram('systemctl', 'stop', unit);
}

export const isRunning = (service) => trySystemctl('is-active', unitOf(service));
