import { readStored, writeStored } from './storage';

// A browser has no keychain, so the token stays in the page's own storage.
export const readToken = async () => (await readStored('token')) ?? null;

export const writeToken = (token) => writeStored('token', token);
