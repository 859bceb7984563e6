import { spawnSync } from 'node:child_process';

export function requireProgram(program, debianPackage = program) {
  if (spawnSync(program, ['--help'], { stdio: 'ignore' }).error)
    throw new Error(`${program} is not installed. Run: sudo apt-get install ${debianPackage}`);
}
