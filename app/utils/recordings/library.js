import { plainText } from '../../../core/typed.js';

/** Letter case, vowel marks, the forms of alef and the kind of digits make no difference to a search. */
const searchable = (text) =>
  plainText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g, '')
    .toLowerCase();

/** `category` is one of CATEGORIES, or 'all'. */
export function filterRecordings(recordings, { category, search }) {
  const words = searchable(search).split(/\s+/).filter(Boolean);
  const hasWords = (title) => words.every((word) => title.includes(word));
  return recordings.filter(
    (recording) =>
      (category === 'all' || recording.category === category) &&
      (words.length === 0 || hasWords(searchable(recording.title))),
  );
}

export const playedSec = ({ trimStartSec, trimEndSec }) => trimEndSec - trimStartSec;

/** The prayers at which the hub plays this recording by itself. */
export const prayersPlaying = (schedule, recordingId) =>
  schedule.filter((row) => row.autoPlay && row.recordingId === recordingId).map(({ prayer }) => prayer);
