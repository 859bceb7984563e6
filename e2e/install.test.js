import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, realpath } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { addMosque, openSite } from './support/operator.js';

const CHECKOUT = fileURLToPath(new URL('..', import.meta.url));
// `npm test` passes its own project's settings down in these.
const OUTSIDE = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name)),
);

const run = (program, args, { cwd, env } = {}) =>
  promisify(execFile)(program, args, { cwd, env: { ...OUTSIDE, ...env }, maxBuffer: Infinity });

/**
 * Where better-sqlite3 cannot download its binary it compiles for minutes. Its installer first looks in a folder
 * of prebuilt archives, so the checkout's binary is offered there.
 */
async function offerSqliteBinary(folder) {
  const installed = join(CHECKOUT, 'node_modules/better-sqlite3');
  const { version } = JSON.parse(await readFile(join(installed, 'package.json')));
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  await mkdir(folder);
  await run('tar', ['-czf', join(folder, `${name}.tar.gz`), 'build/Release/better_sqlite3.node'], {
    cwd: installed,
  });
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** Installs what `makeSource(folder)` names as an operator would, and carries a voice. Resolves to the server's URL. */
async function installAndTry(t, makeSource) {
  const { dir } = await openSite(t);
  const prefix = join(dir, 'prefix');
  const env = await offerSqliteBinary(join(dir, 'prebuilds'));
  const flags = ['--global', '--prefix', prefix, '--prefer-offline', '--no-audit', '--no-fund'];
  await run('npm', ['install', ...flags, await makeSource(dir)], { cwd: dir, env });

  const command = join(prefix, 'bin/mosque-broadcast');
  const installed = join(prefix, 'lib/node_modules/mosque-broadcast');
  assert.ok((await realpath(command)).startsWith(await realpath(prefix)));
  const packages = await readdir(join(installed, 'node_modules'));
  assert.deepEqual(
    packages.filter((name) => /react|expo\b|eslint/.test(name)),
    [],
  );
  assert.ok(existsSync(join(installed, 'deploy/mosque-broadcast-hub.service')));
  assert.match((await run(command, ['--version'], { cwd: dir })).stdout, /^\d+\.\d+\.\d+/);

  const site = await openSite(t, { script: command });
  const { url } = await site.startServer();
  const hub = await site.startHub(url);
  await site.assertCarriesVoice(url, await addMosque(url, hub), hub);
  return url;
}

describe(
  'installed outside the checkout, the server, the hub and live carry a voice',
  { concurrency: true },
  () => {
    test('from a tarball, which includes the web app', async (t) => {
      assert.ok(
        existsSync(join(CHECKOUT, 'app/dist/web/index.html')),
        'Build the web app first: npm run web',
      );
      const url = await installAndTry(t, async (folder) => {
        const { stdout } = await run('npm', ['pack', '--json', '--pack-destination', folder], {
          cwd: CHECKOUT,
        });
        const [{ filename, files }] = JSON.parse(stdout);
        assert.deepEqual(
          files.filter(({ path }) => /__tests__|^e2e|^data|^app\/(?!dist\/web\/)/.test(path)),
          [],
        );
        return join(folder, filename);
      });

      const page = await (await fetch(url)).text();
      const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], url));
      assert.match(bundle.headers.get('content-type'), /javascript/);
      assert.match(await bundle.text(), /Go Live/);
    });

    test('from a git URL, whose server says that it has no web app', async (t) => {
      const url = await installAndTry(t, async (folder) => {
        // A repository of its own, so that this tests the files as they are, committed or not.
        const repository = join(folder, 'source.git');
        const identity = [
          '-c',
          'user.name=Test',
          '-c',
          'user.email=test@example.org',
          '-c',
          'commit.gpgsign=false',
        ];
        const git = (...args) =>
          run('git', [...identity, '--git-dir', repository, '--work-tree', CHECKOUT, ...args], {
            cwd: CHECKOUT,
          });
        await run('git', ['init', '--bare', repository]);
        await git('add', '--all');
        await git('commit', '--message', 'Snapshot');
        return `git+${pathToFileURL(repository)}`;
      });
      assert.equal((await (await fetch(url)).json()).code, 'web_app_missing');
    });
  },
);
