import { createSearch } from '../search';

/** `category` is one of CATEGORIES, or 'all'. */
export function filterRecordings(recordings, { category, search }) {
  const inCategory = recordings.filter((recording) => category === 'all' || recording.category === category);
  return createSearch(inCategory, ({ title }) => title)(search);
}

export const playedSec = ({ trimStartSec, trimEndSec }) => trimEndSec - trimStartSec;

/** The prayers at which the hub plays this recording by itself. */
export const prayersPlaying = (schedule, recordingId) =>
  schedule.filter((row) => row.autoPlay && row.recordingId === recordingId).map(({ prayer }) => prayer);
