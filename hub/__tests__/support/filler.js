// Saves an ever larger state, up to 64 kB, and stops at the first save that fails.
import { string } from 'yup';
import { openStorage } from './storage.js';

process.on('SIGXFSZ', () => {}); // So that a limit on file size is an error, as a full disk is.
const { store } = await openStorage(process.argv[2]);
const filling = store.fact('filling', '', string());
while (filling.value.length < 64_000 && (await filling.set(filling.value + 'x'.repeat(2000))));
