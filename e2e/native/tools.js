import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIR = join(import.meta.dirname, '../..');
export const APP_DIR = join(ROOT_DIR, 'app');

const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Resolves to the program's standard output. A failure carries all that it printed. */
export async function run(program, args, { cwd = APP_DIR, input = '' } = {}) {
  const running = promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity });
  running.child.stdin.on('error', () => {}).end(input);
  try {
    return (await running).stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`, { cause: error });
  }
}

export const runAppTool = (name, args, options) =>
  run(join(APP_DIR, 'node_modules/.bin', name), args, options);

/** What Gradle or CocoaPods would be told about each of the app's native packages. */
export async function autolinkedPackages(platform) {
  const args = ['react-native-config', '--platform', platform, '--json'];
  const { dependencies } = JSON.parse(await runAppTool('expo-modules-autolinking', args));
  return Object.fromEntries(
    Object.values(dependencies).map(({ name, platforms }) => [name, platforms[platform]]),
  );
}
