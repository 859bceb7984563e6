// What the server last answered a hub, left in its folder for `hub setup`: { code }, { refusal } or { isPaired }.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const noteFile = (data) => join(data, 'pairing.json');

/** The hub prints the same, so a note that cannot be written is no loss. */
export const writePairingNote = (data, note) =>
  writeFile(noteFile(data), JSON.stringify(note), { mode: 0o600 }).catch(() => {});

export const readPairingNote = (data) => readFile(noteFile(data), 'utf8').then(JSON.parse);

export const removePairingNote = (data) => rm(noteFile(data), { force: true });
