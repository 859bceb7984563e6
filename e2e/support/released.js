// An earlier release, taken from the repository's history, so that tests read data that it really wrote.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PARTS = ['package.json', 'cli', 'client', 'core', 'hub', 'server'];

/** Server database 001, and hub state and identity 1. */
export const FIRST_FORMATS = '2287569';

/** For a test's `skip`. */
export function unlessInHistory(commit) {
  return (
    spawnSync('git', ['cat-file', '-e', commit], { cwd: ROOT }).status !== 0 &&
    `This copy lacks commit ${commit}`
  );
}

/** Returns the path of that commit's `mosque-broadcast` command. */
export function unpackRelease(commit, folder) {
  mkdirSync(folder, { recursive: true });
  const input = execFileSync('git', ['archive', commit, ...PARTS], { cwd: ROOT, maxBuffer: Infinity });
  execFileSync('tar', ['-x', '-C', folder], { input });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  return join(folder, 'cli/main.js');
}
