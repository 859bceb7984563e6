// Stands for a hub: keys the transmitter named on its command line, and answers whether it is keyed.
import { openKeyer } from '../../index.js';

const keyer = openKeyer(process.argv[2]);
await keyer.key();
process.on('message', async () => process.send(await keyer.isKeyed().catch(({ code }) => code)));
process.send('keyed');
