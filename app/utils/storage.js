import AsyncStorage from '@react-native-async-storage/async-storage';
import { upgradeCache, upgradeValue } from './storageVersion1';

// A release that changes the shape of a stored value raises this, and converts older values as they are read.
export const STORAGE_VERSION = 2;

export const storageKey = (name) => `mosque-broadcast.${name}`;

/** Returns undefined for a value that is absent or damaged, so that the app still starts. */
export async function readStored(name) {
  try {
    const stored = JSON.parse(await AsyncStorage.getItem(storageKey(name)));
    return stored?.version === 1 ? upgradeValue(name, stored.value) : stored?.value;
  } catch {
    return undefined;
  }
}

/** The query cache has a wrapping of its library's, in which the version is the `buster`. */
export function parseCache(text) {
  const cache = JSON.parse(text);
  return cache.buster === '1' ? upgradeCache(cache) : cache;
}

export const writeStored = (name, value) =>
  AsyncStorage.setItem(storageKey(name), JSON.stringify({ version: STORAGE_VERSION, value }));
