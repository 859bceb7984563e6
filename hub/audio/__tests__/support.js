import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function temporaryFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'mosque-audio-'));
  t.after(() => process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 })));
  return folder;
}

/** Plays a source to its end, and resolves to the result. */
export function play(audio, source, output = 'speaker') {
  const sound = audio.prepare({ outputs: [output], source });
  sound.begin();
  return sound.done;
}

/** Resolves to the sound once it can be heard. */
export function startSounding(audio, source, output = 'speaker') {
  return new Promise((resolve, reject) => {
    const sound = audio.prepare({ outputs: [output], source, onSounding: () => resolve(sound) });
    sound.ready.then(sound.begin, reject);
  });
}
