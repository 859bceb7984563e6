import { cutMp3 } from './localFile';
import { indexMp3 } from './mp3';
import { playOnDevice } from './player';
import { previewSource } from './previewSource';

/** Plays on this device just the seconds that the hub would, of a local `file` or else of the saved `recording`. */
export async function playPreview(
  api,
  { recording, file, startSec, endSec, onProgress, onPosition, signal },
) {
  const audio = file ?? (await previewSource(api, recording, { startSec, onProgress, signal }));
  const isStream = Boolean(audio.headers);
  const isCutShort = endSec < (file ?? recording).durationSec;
  const mp3 = startSec > 0 && !isStream ? await indexMp3(audio) : null;
  if (!mp3?.isVariable) {
    const source = isStream ? audio : { uri: audio.uri };
    return playOnDevice({ source, startSec, endSec: isCutShort ? endSec : null, onPosition, signal });
  }
  const uri = await cutMp3(audio, mp3.offsets[startSec], isCutShort ? mp3.offsets[endSec] : undefined);
  const onPartPosition = (seconds) => onPosition(startSec + seconds);
  return playOnDevice({ source: { uri }, startSec: 0, endSec: null, onPosition: onPartPosition, signal });
}
