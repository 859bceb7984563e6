// The set-up of `npm test` alone, for CI, which lints before it tests.
import { prepare } from './prepare.js';
import { runCommand } from './setup.js';
import { TO_TEST } from './systemPackages.js';

await runCommand(() => prepare({ systemPackages: TO_TEST }));
