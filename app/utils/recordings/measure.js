import { Audio } from 'expo-av';
import { holdAudio } from './releaseAudio';

/** A local file's length in seconds, as the player estimates it. */
export async function measureSec(uri) {
  let durationMillis;
  const release = await holdAudio(async () => {
    const { sound, status } = await Audio.Sound.createAsync({ uri }, {}, null, false);
    ({ durationMillis } = status);
    return () => sound.unloadAsync();
  });
  await release();
  return durationMillis / 1000;
}
