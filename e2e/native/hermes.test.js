// Phones run Hermes, which lacks some of what Node and browsers have. This one is older than React Native's.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT_DIR, run, runAppTool } from './tools.js';

const SCRIPT = join(ROOT_DIR, 'app/scripts/printAnswers.mjs');
const BUILD = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' }[
  `${process.platform}-${process.arch}`
];

test(
  'core/ and the sender give the same answers on Hermes as on Node',
  { skip: !BUILD && 'Hermes has no build for this machine' },
  async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'mosque-hermes-'));
    t.after(() => rm(folder, { recursive: true, force: true }));
    const bundle = join(folder, 'bundle.js');
    const asInARelease = ['--platform', 'android', '--dev', 'false', '--minify', 'false'];
    await runAppTool('expo', [
      'export:embed',
      ...asInARelease,
      '--entry-file',
      SCRIPT,
      '--bundle-output',
      bundle,
    ]);

    const onHermes = JSON.parse(
      await run(join(ROOT_DIR, 'node_modules/hermes-engine-cli', BUILD, 'hermes'), ['-w', bundle]),
    );
    assert.deepEqual(onHermes, JSON.parse(await run(process.execPath, [SCRIPT])));
    assert.equal(onHermes.core.years[1].length, 365);
    assert.deepEqual(onHermes.broadcast, {
      phases: ['starting', 'connecting', 'onAir', 'reconnecting', 'onAir', 'stopping', 'ended'],
      heard: Array.from({ length: 500 }, (_, frame) => [frame, frame % 256]),
    });
  },
);
