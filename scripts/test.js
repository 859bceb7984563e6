// `npm test [-- SUITE...]`: sets everything up and runs the suites below, or only those named.
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { prepare } from './prepare.js';
import { APP, ROOT, run, runCommand } from './setup.js';
import { TO_TEST, TO_TEST_NATIVE } from './systemPackages.js';

const HUNG_FILE_MS = 10 * 60_000;

function testFiles(folder) {
  const names = fs.readdirSync(path.join(ROOT, folder), { recursive: true });
  return names.filter((name) => name.endsWith('.test.js')).map((name) => path.join(folder, name));
}

/** Much of a test's time is spent listening in real time, so one more than there are cores fits. */
function nodeTests(files, env) {
  const flags = [
    '--test',
    '--test-reporter=spec',
    `--test-timeout=${HUNG_FILE_MS}`,
    `--test-concurrency=${availableParallelism() + 1}`,
  ];
  return run(process.execPath, [...flags, ...files], { env });
}

const jest = (...projects) => run('npx', ['jest', '--selectProjects', ...projects], { cwd: APP });
const isNative = (file) => file.startsWith(path.join('e2e', 'native'));

const SUITES = {
  parts: () => nodeTests(['core', 'client', 'server', 'hub', 'cli'].flatMap(testFiles)),
  postgres: () => nodeTests(testFiles('server'), { TEST_DATABASE: 'postgres' }),
  app: () => jest('app'),
  e2e: () => nodeTests(testFiles('e2e').filter((file) => !isNative(file))),
  native: () => jest('android', 'ios').then(() => nodeTests(testFiles('e2e').filter(isNative))),
};

await runCommand(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  if (!names.every((name) => Object.hasOwn(SUITES, name)))
    throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  const onlyNative = names.every((name) => name === 'native');
  await prepare({ systemPackages: onlyNative ? TO_TEST_NATIVE : TO_TEST, web: !onlyNative });

  const results = [];
  for (const name of names) {
    console.log(`\n# ${name}`);
    const startMs = performance.now();
    const outcome = await SUITES[name]().then(
      () => 'passed',
      () => 'FAILED',
    );
    results.push(`${name}: ${outcome} in ${Math.round((performance.now() - startMs) / 1000)} s`);
    if (outcome !== 'passed') process.exitCode = 1;
  }
  console.log(`\n${results.join('\n')}`);
});
