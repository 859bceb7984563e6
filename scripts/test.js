// `npm test [-- SUITE...]`: sets everything up and runs the usual suites below, or those named.
import fs from 'node:fs';
import path from 'node:path';
import { prepare } from './prepare.js';
import { APP, ROOT, runCommand } from './setup.js';
import { TO_TEST, TO_TEST_NATIVE } from './systemPackages.js';

/** The server's tests in which the database plays no part. */
const SAME_ON_ANY_DATABASE = /(audioFiles|openApi|socketFuzz|sqlite|timetableReader|webApp)\.test\.js$/;

const UNDER_SYSTEMD = path.join('e2e', 'setup.test.js');

function testFiles(folder) {
  const names = fs.readdirSync(path.join(ROOT, folder), { recursive: true });
  return names.filter((name) => name.endsWith('.test.js')).map((name) => path.join(folder, name));
}

const nodeJob = (file) => ({ name: file, args: ['--test', '--test-reporter=spec', file], cwd: ROOT });

/** In one process, since each of Jest's workers would compile all of React Native for itself. */
const jestJob = (project) => ({
  name: `jest ${project}`,
  args: ['node_modules/.bin/jest', '--runInBand', '--selectProjects', project],
  cwd: APP,
});

const isNative = (file) => file.startsWith(path.join('e2e', 'native'));

// In this order the long jobs start early, and short ones fill the end.
const SUITES = {
  app: () => [jestJob('ios')],
  native: () => [jestJob('android'), ...testFiles('e2e').filter(isNative).map(nodeJob)],
  parts: () => ['hub', 'server', 'cli', 'core', 'client'].flatMap(testFiles).map(nodeJob),
  e2e: () =>
    testFiles('e2e')
      .filter((file) => !isNative(file) && file !== UNDER_SYSTEMD)
      .map(nodeJob),
  postgres: () =>
    testFiles('server')
      .filter((file) => !SAME_ON_ANY_DATABASE.test(file))
      .map((file) => ({
        ...nodeJob(file),
        name: `${file} on PostgreSQL`,
        env: { TEST_DATABASE: 'postgres' },
      })),
  services: () => [nodeJob(UNDER_SYSTEMD)],
};

/** `services` boots systemd as root, which nobody should get unasked. */
const USUAL_SUITES = Object.keys(SUITES).filter((name) => name !== 'services');

await runCommand(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : USUAL_SUITES;
  if (!names.every((name) => Object.hasOwn(SUITES, name)))
    throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  const onlyNative = names.every((name) => name === 'native');
  await prepare({ systemPackages: onlyNative ? TO_TEST_NATIVE : TO_TEST, web: !onlyNative });
  // It needs the packages that were only just installed.
  const { runJobs } = await import('./testJobs.js');
  await runJobs(names.flatMap((name) => SUITES[name]()));
});
