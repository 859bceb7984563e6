import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, realpath } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { CHECKOUT, installGlobally, pack, run } from './support/install.js';
import { addMosque, openSite } from './support/operator.js';

/** Installs what `makeSource(folder)` names as an operator would, and carries a voice. Resolves to the server's URL. */
async function installAndTry(t, makeSource) {
  const { dir } = await openSite(t);
  const prefix = await installGlobally(dir, await makeSource(dir));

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
        const tarball = await pack(folder);
        assert.deepEqual(
          tarball.files.filter((path) => /__tests__|^e2e|^data|^app\/(?!dist\/web\/)/.test(path)),
          [],
        );
        return tarball.path;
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
