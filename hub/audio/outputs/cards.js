// The sound cards of this machine. A sound library is loaded only where a card is used.

const loadCardType = async () =>
  process.platform === 'linux'
    ? (await import('./alsa/alsaCard.js')).AlsaCard
    : (await import('./webAudioCard.js')).WebAudioCard;

/** Resolves to `[{ name, description }]`. */
export const listCards = async () => (await loadCardType()).list();

/** `onResized(bufferMs)` is called when the card's buffer has grown or shrunk. */
export const openCard = async (name, onResized) => (await loadCardType()).open(name, onResized);
