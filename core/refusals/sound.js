export const SOUND_REFUSALS = {
  no_sound: [409, 'The broadcast ended before it made any sound'],
  file_unreadable: [409, 'The hub could not read the recording'],
};
