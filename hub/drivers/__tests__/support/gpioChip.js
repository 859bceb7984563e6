import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, delimiter, join } from 'node:path';
import { commandLineOf, readOrEmpty } from './owners.js';

const TOOLS = new URL('./gpiodTools.js', import.meta.url);

/** Puts stand-in libgpiod tools first on PATH until the test ends, with a chip that only this test knows. */
export function installGpioChip(t, version) {
  const folder = mkdtempSync(join(tmpdir(), 'chip-'));
  const chip = basename(folder);
  for (const tool of ['gpioset', 'gpioinfo']) {
    const call = `runGpiodTool(${JSON.stringify({ tool, version, chip, folder })})`;
    const script = `#!${process.execPath}\nimport('${TOOLS}').then((tools) => tools.${call});\n`;
    writeFileSync(join(folder, tool), script, { mode: 0o755 });
  }
  const { PATH } = process.env;
  process.env.PATH = `${folder}${delimiter}${PATH}`;

  const holders = () =>
    readOrEmpty(join(folder, 'holders'))
      .split('\n')
      .filter((pid) => pid && commandLineOf(pid).includes(chip))
      .map(Number);
  t.after(() => {
    process.env.PATH = PATH;
    for (const pid of holders()) process.kill(pid, 'SIGKILL');
    rmSync(folder, { recursive: true });
  });

  /** Every level the line has been driven to, such as '010'. */
  const history = (line) => readOrEmpty(join(folder, `line-${line}`));
  return { chip, holders, history, level: (line) => history(line).at(-1) };
}
