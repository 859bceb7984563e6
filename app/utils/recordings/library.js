import { searchKey } from '../../../core/typed.js';

/** `category` is one of CATEGORIES, or 'all'. */
export function filterRecordings(recordings, { category, search }) {
  const words = search.split(/\s+/).map(searchKey).filter(Boolean);
  const hasWords = (title) => words.every((word) => title.includes(word));
  return recordings.filter(
    (recording) =>
      (category === 'all' || recording.category === category) &&
      (words.length === 0 || hasWords(searchKey(recording.title))),
  );
}

export const playedSec = ({ trimStartSec, trimEndSec }) => trimEndSec - trimStartSec;

/** The prayers at which the hub plays this recording by itself. */
export const prayersPlaying = (schedule, recordingId) =>
  schedule.filter((row) => row.autoPlay && row.recordingId === recordingId).map(({ prayer }) => prayer);
