// Stands in for gpioset and gpioinfo on a chip of 28 lines, taking the arguments of libgpiod 1 or 2.
// Like a Raspberry Pi, it lets one process hold a line, and leaves a released line at its last level.
import { appendFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const LINE_COUNT = 28;

export function runGpiodTool({ tool, version, chip, folder }) {
  writeFileSync('/proc/self/comm', tool);
  const die = (message) => {
    console.error(`${tool}: ${message}`);
    process.exit(1);
  };
  const ownOption = version === 1 ? 'mode' : 'chip';
  const options = { version: { type: 'boolean' }, [ownOption]: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });

  if (values.version) return console.log(`${tool} (libgpiod) v${version === 1 ? '1.6.3' : '2.2.1'}`);
  if ((version === 1 ? positionals.shift() : values.chip) !== chip) die('cannot find GPIO chip');
  if (tool === 'gpioinfo') {
    for (let line = 0; line < LINE_COUNT; line += 1)
      console.log(`\tline ${String(line).padStart(3)}:\tunnamed`);
    return;
  }

  const [, line, level] = /^(\d+)=([01])$/.exec(positionals[0]) ?? die('invalid line value');
  if (line >= LINE_COUNT) die(`offset ${line} is out of range`);
  // The kernel frees an abstract socket, as it does a line, however its holder ends.
  const hold = createServer().on('error', () => die('Device or resource busy'));
  hold.listen(`\0${chip}/${line}`, () => {
    appendFileSync(join(folder, `line-${line}`), level);
    appendFileSync(join(folder, 'holders'), `${process.pid}\n`);
    if (version === 1 && values.mode !== 'signal') hold.close();
  });
}
