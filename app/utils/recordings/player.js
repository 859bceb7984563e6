import { Audio } from 'expo-av';
import { holdAudio } from './releaseAudio';

// Recording leaves iOS in a mode that plays through the earpiece.
const LISTENING_MODE = {
  allowsRecordingIOS: false,
  playsInSilentModeIOS: true,
  staysActiveInBackground: false,
};

/**
 * Plays `source` on this device from `startSec` until `endSec`, or to its end without one. Resolves when it has
 * ended, `signal` has aborted or something else has taken the device's sound.
 */
export function playOnDevice({ source, startSec, endSec, onPosition, signal }) {
  const sound = new Audio.Sound();
  let isReleased = false;
  let holding, end;

  return new Promise((resolve, reject) => {
    end = resolve;
    signal.addEventListener('abort', end);

    function follow({ error, isLoaded, isPlaying, didJustFinish, positionMillis }) {
      if (error) reject(new Error(error));
      else if (didJustFinish || (isLoaded && endSec && positionMillis >= endSec * 1000)) resolve();
      else if (isPlaying) onPosition(positionMillis / 1000);
    }

    async function load() {
      const start = { positionMillis: startSec * 1000, progressUpdateIntervalMillis: 100 };
      await sound.loadAsync(source, start, false);
      // Loading waits for the network and cannot be called off, so a sound that came too late is unloaded here.
      if (isReleased) return sound.unloadAsync();
      sound.setOnPlaybackStatusUpdate(follow);
      return sound.playAsync();
    }

    holding = holdAudio(async () => {
      if (signal.aborted) return resolve();
      await Audio.setAudioModeAsync(LISTENING_MODE);
      load().catch(reject);
      return () => {
        isReleased = true;
        resolve();
        return sound.unloadAsync();
      };
    });
    holding.catch(reject);
  }).finally(async () => {
    signal.removeEventListener('abort', end);
    const release = await holding;
    await release();
  });
}
