export const SOUND_REFUSALS = {
  no_sound: [409, 'The broadcast ended before it made any sound'],
  file_unreadable: [409, 'The hub could not read the recording'],

  // Warnings while on air.
  howl: [409, 'The sound was howling. Move away from the loudspeaker'],
  too_quiet: [409, 'Too quiet. Hold the microphone nearer, or speak up'],
};
