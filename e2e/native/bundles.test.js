import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { runAppTool } from './tools.js';

const PLATFORMS = ['android', 'ios'];

test("both phone bundles export, with the phone's capture and without the browser's", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'mosque-bundles-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  // Hermes ships its compiler for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runAppTool('expo', ['export', ...platforms, ...bytecode, '--no-minify', '--output-dir', folder]);

  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = await readFile(join(folder, fileMetadata[platform].bundle), 'latin1');
    assert.ok(bundle.includes('MosqueOpus'), `${platform} has the encoder`);
    assert.ok(bundle.includes('createAudioRecorder'), `${platform} has the capture library`);
    assert.ok(!bundle.includes('MediaStreamTrackProcessor'), `${platform} has no browser capture`);
  }
});
