// Answers a program's questions on a real terminal, which `script` provides.
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { waitFor } from './wait.js';

export const DOWN = '\x1b[B';
export const CLEAR = '\x15';
export const ENTER = '\r';
export const CTRL_C = '\x03';

/** `spawnShell(command)` starts a shell command, which may hold no single quote. */
export function openTerminal(spawnShell, command) {
  const child = spawnShell(
    `exec script --quiet --return --command 'stty cols 200 rows 50; ${command}' /dev/null`,
  );
  const exited = once(child, 'close');
  let [printed, readUpTo] = ['', 0];
  child.stdout.setEncoding('utf8').on('data', (text) => (printed += text));
  const unread = () => stripVTControlCharacters(printed.slice(readUpTo));

  async function waitToSee(pattern) {
    const isOver = () => pattern.test(unread()) || child.stdout.readableEnded;
    await waitFor(`${pattern}`, isOver).catch(() => {});
    if (!pattern.test(unread())) throw new Error(`${pattern} was not shown:\n${unread().slice(-3000)}`);
    return pattern.exec(unread());
  }

  return {
    /** For each `[pattern, keys]`, waits for the question and then types. Resolves to all that was shown meanwhile. */
    async answer(...dialogue) {
      const from = readUpTo;
      for (const [question, keys = ENTER] of dialogue) {
        await waitToSee(new RegExp(`◆ .*${question.source}`));
        readUpTo = printed.length;
        child.stdin.write(keys);
      }
      return stripVTControlCharacters(printed.slice(from));
    },

    /** Waits for the last words and the end. Resolves to `{ code, found }`, with the pattern's first group. */
    async finish(pattern) {
      const [, found] = await waitToSee(pattern);
      return { found, code: (await exited)[0] };
    },
  };
}
