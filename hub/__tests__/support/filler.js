// Saves an ever larger state, up to 64 kB, and stops at the first save that fails.
import { openStorage } from './storage.js';

process.on('SIGXFSZ', () => {}); // So that a limit on file size is an error, as a full disk is.
const { store } = await openStorage(process.argv[2]);
do store.state.filling = (store.state.filling ?? '') + 'x'.repeat(2000);
while ((await store.save()) && store.state.filling.length < 64_000);
