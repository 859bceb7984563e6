// Questions on the terminal. Leaving one, with Ctrl-C or Escape, ends the command.
import * as clack from '@clack/prompts';
import { plainText } from '../../core/typed.js';

/** A hub is stopped while it is set up, so a forgotten terminal would silence every adhan. */
const ANSWER_LIMIT_MS = 15 * 60_000;

async function ask(prompt, question) {
  const answer = await prompt({ ...question, signal: AbortSignal.timeout(ANSWER_LIMIT_MS) });
  if (!clack.isCancel(answer)) return answer;
  clack.cancel('Setup was left unfinished');
  process.exit(1);
}

export const confirm = (message, initialValue) => ask(clack.confirm, { message, initialValue });

export const askPassword = (message) => ask(clack.password, { message });

/** `choices` are `[value, label, hint]`, of which falsy ones are left out. */
export function choose(message, choices, initialValue) {
  const options = choices.filter(Boolean).map(([value, label, hint]) => ({ value, label, hint }));
  return ask(clack.select, { message, options, initialValue });
}

/** As `choose`, for a list that is searched by typing. */
export function search(message, choices) {
  const options = choices.map(([value, label]) => ({ value, label }));
  const validate = (value) => (value === undefined ? 'Choose one from the list' : undefined);
  return ask(clack.autocomplete, { message, options, maxItems: 8, validate });
}

/** Resolves to `parse(text)`. What that throws is shown, and the question stays. */
export async function askText(message, initial = '', parse = (text) => text) {
  function validate(text = '') {
    try {
      parse(plainText(text));
    } catch (error) {
      return error.message;
    }
  }
  return parse(plainText(await ask(clack.text, { message, initialValue: `${initial}`, validate })));
}

export function required(text) {
  if (!text) throw new Error('This needs an answer');
  return text;
}

export const isInteractive = ({ yes }) => !yes && process.stdin.isTTY && process.stdout.isTTY;

/** The settings that flags have answered. */
export const givenByFlags = (command) =>
  Object.keys(command.optsWithGlobals()).filter(
    (name) => command.getOptionValueSourceWithGlobals(name) === 'cli',
  );

/**
 * Asks each question that is not in `answered`, in order, and resolves to the new settings. A question gets the
 * settings so far and resolves to its changes, or to nothing where it does not apply.
 */
export async function interview(questions, settings, answered = []) {
  const answers = { ...settings };
  for (const [name, question] of Object.entries(questions)) {
    if (!answered.includes(name)) Object.assign(answers, await question(answers));
  }
  for (const name of answered) answers[name] = settings[name];
  return answers;
}
