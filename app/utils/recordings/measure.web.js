const PATIENCE_MS = 3000;

/** A local file's length in seconds, as the player estimates it. In a browser, expo-av answers before it knows. */
export function measureSec(uri) {
  return new Promise((resolve, reject) => {
    const player = Object.assign(new Audio(), { preload: 'metadata', src: uri });
    player.onloadedmetadata = () => resolve(player.duration);
    player.onerror = reject;
    // Safari on a phone may load nothing until Play is pressed.
    setTimeout(reject, PATIENCE_MS);
  });
}
