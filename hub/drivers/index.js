export { openKeyer } from './radio/keyer.js';
export { openRelayBoard } from './relays/board.js';
