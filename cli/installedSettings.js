// The settings of an installed `hub` or `server`: a file of variables, in the format of systemd's EnvironmentFile.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const ASSIGNMENT = /^\s*(\w+)\s*=\s*(.*?)\s*$/;
const IS_RERUN = 'MOSQUE_BROADCAST_HAS_INSTALLED_SETTINGS';

export const settingsFile = (program) => `/etc/mosque-broadcast/${program}.env`;
export const installedData = (program) =>
  process.env.MOSQUE_BROADCAST_DATA ?? `/var/lib/mosque-broadcast-${program}`;

/** None where nothing is installed, or for a user who may not read them. */
function readLines(program) {
  try {
    return readFileSync(settingsFile(program), 'utf8').trimEnd().split('\n');
  } catch (error) {
    if (['ENOENT', 'EACCES'].includes(error.code)) return [];
    throw error;
  }
}

const quote = (text) => `"${text.replace(/["\\$`]/g, '\\$&')}"`;
const unquote = (text) =>
  /^'(.*)'$/.exec(text)?.[1] ?? text.replace(/^"(.*)"$/, '$1').replace(/\\(.)/g, '$1');

/** The file's text with these variables set, or removed where undefined. Its other lines stay. */
export function changedSettings(program, variables) {
  const kept = readLines(program).filter((line) => !Object.hasOwn(variables, ASSIGNMENT.exec(line)?.[1]));
  const assignments = Object.entries(variables)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${quote(value)}`);
  return `${[...kept, ...assignments].join('\n')}\n`;
}

export const hasInstalledSettings = () => Boolean(process.env[IS_RERUN]);

/** For good. Files that root made in the server's folder would not be the service's to open. */
export function becomeServerUser() {
  process.setgid('mosque-server');
  process.setuid('mosque-server');
}

/**
 * Where there are installed settings, runs this command again with them, and exits with it. Flags and variables
 * still win. It takes a new process because Node reads some, such as NODE_EXTRA_CA_CERTS, only as it starts.
 */
export function rerunWithInstalledSettings(program) {
  const assignments = readLines(program).map((line) => ASSIGNMENT.exec(line));
  const installed = assignments.filter(Boolean).map(([, name, value]) => [name, unquote(value)]);
  if (installed.length === 0 || hasInstalledSettings()) return;
  const defaults = { MOSQUE_BROADCAST_DATA: installedData(program), ...Object.fromEntries(installed) };
  // Ctrl-C reaches the new process too, which may have tidying to do.
  process.on('SIGINT', () => {});
  const { status } = spawnSync(process.execPath, process.argv.slice(1), {
    env: { ...defaults, ...process.env, [IS_RERUN]: 'yes' },
    stdio: 'inherit',
  });
  process.exit(status ?? 1);
}
