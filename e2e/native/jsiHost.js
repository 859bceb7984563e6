// The real C++ module in a real JSI runtime, without a phone's SDK.
// Needs cmake, a C++ compiler, pkg-config and libjavascriptcoregtk-4.1-dev.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { APP_DIR, autolinkedPackages, ROOT_DIR, run } from './tools.js';

const BUILD_DIR = join(ROOT_DIR, '.cache/jsi-host');

/** Writes the file that Gradle would, from what autolinking really says about the module. */
async function writeAutolinkingCmake() {
  const found = (await autolinkedPackages('android'))['mosque-opus'];
  const folder = join(BUILD_DIR, 'generated/autolinking/src/main/jni');
  await mkdir(folder, { recursive: true });
  const lines = [
    `add_subdirectory("${dirname(found.cmakeListsPath)}" provider_build)`,
    `add_subdirectory("${dirname(found.cxxModuleCMakeListsPath)}" module_build)`,
    `set(AUTOLINKED_LIBRARIES react_codegen_${found.libraryName} ${found.cxxModuleCMakeListsModuleName})`,
  ];
  await writeFile(join(folder, 'Android-autolinking.cmake'), lines.join('\n'));
}

/** Only what has changed is compiled again. */
export async function buildJsiHost() {
  await writeAutolinkingCmake();
  const settings = [`-DAPP_DIR=${APP_DIR}`, `-DPROJECT_BUILD_DIR=${BUILD_DIR}`];
  await run('cmake', ['-S', join(import.meta.dirname, 'host'), '-B', BUILD_DIR, ...settings]);
  await run('cmake', ['--build', BUILD_DIR, '--parallel', String(availableParallelism())]);
}

/** The runtime takes one plain script, so modules are joined in order, without their imports and exports. */
async function joinModules(paths) {
  const sources = await Promise.all(paths.map((path) => readFile(join(ROOT_DIR, path), 'utf8')));
  return sources.join('\n').replace(/^import [^;]+;$|^export /gm, '');
}

/** Runs `task(input)` in the runtime, where it sees `opus` and what `modules` define. Both ways are JSON. */
export async function runInJsi(task, { input = null, modules = [] } = {}) {
  const script = `${await joinModules(modules)}\nJSON.stringify((${task})(${JSON.stringify(input)}));`;
  return JSON.parse(await run(join(BUILD_DIR, 'run_script'), [], { input: script }));
}
