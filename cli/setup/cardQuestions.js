import { log } from '@clack/prompts';
import { listCards } from '../../hub/audio/outputs/cards.js';
import { NONE } from '../options.js';
import { CHIME, openTrialAudio } from '../trialAudio.js';
import { askText, choose, confirm, required } from './prompts.js';

const TYPED = Symbol('typed');

/** ALSA has a dozen names for each card. Its `plughw:` one takes any format and never moves to another card. */
async function cardChoices(current, taken) {
  const all = await listCards();
  const cards = all.filter(({ name }) => name.startsWith('plughw:'));
  const hints = new Map((cards.length > 0 ? cards : all).map(({ name, description }) => [name, description]));
  if (current && current !== NONE && !hints.has(current)) hints.set(current, '');
  hints.delete(taken);
  return [...hints].map(([name, hint]) => [name, name, hint]);
}

async function isHeard(target, percent, question) {
  log.step('Playing a chime…');
  const audio = await openTrialAudio({ speaker: { target, volume: percent / 100 } });
  const failure = await audio.play('speaker', CHIME).catch((error) => error);
  await audio.close();
  if (failure) log.error(`${target} does not play: ${failure.message}`);
  return !failure && confirm(question, true);
}

async function pickByEar({ which, heard, current, taken, percent, noCard }) {
  for (;;) {
    const choices = [noCard, ...(await cardChoices(current, taken)), [TYPED, 'Another…']];
    const choice = await choose(which, choices, current);
    const target = choice === TYPED ? await askText('Its name, as aplay -D takes it', '', required) : choice;
    if (target === NONE || (await isHeard(target, percent, heard))) return target;
  }
}

export const CARD_QUESTIONS = {
  speaker: async ({ speaker, speakerVolume }) => ({
    speaker: await pickByEar({
      which: 'Which sound card feeds the amplifier? It will play a chime',
      heard: "Did the chime come from the mosque's loudspeakers?",
      current: speaker,
      percent: speakerVolume,
    }),
  }),

  radio: async ({ speaker, radio, radioVolume }) => ({
    radio: await pickByEar({
      which:
        'Which sound card feeds the transmitter? It will play a chime, without keying: listen on headphones',
      heard: "Did the chime come from the transmitter's card?",
      current: radio,
      taken: speaker,
      percent: radioVolume,
      noCard: [NONE, 'There is no transmitter'],
    }),
  }),
};
