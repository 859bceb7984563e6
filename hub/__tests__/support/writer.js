// Changes the hub's state and logs, as fast as the disk allows, and prints each number once it is saved.
import { writeSync } from 'node:fs';
import { number } from 'yup';
import { openStorage } from './storage.js';

const { store, outbox } = await openStorage(process.argv[2]);
const counter = store.fact('count', 0, number());
for (;;) {
  const count = counter.value + 1;
  counter.set(count);
  outbox.add({ action: 'play', result: 'ok', facts: { title: String(count) } });
  if (count % 7 === 0 && (await store.save())) writeSync(1, `${count}\n`);
}
