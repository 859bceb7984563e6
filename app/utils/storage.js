import AsyncStorage from '@react-native-async-storage/async-storage';

// A release that changes the shape of a stored value raises this, and converts older values in readStored.
export const STORAGE_VERSION = 1;

export const storageKey = (name) => `mosque-broadcast.${name}`;

/** Returns undefined for a value that is absent or damaged, so that the app still starts. */
export async function readStored(name) {
  try {
    return JSON.parse(await AsyncStorage.getItem(storageKey(name)))?.value;
  } catch {
    return undefined;
  }
}

export const writeStored = (name, value) =>
  AsyncStorage.setItem(storageKey(name), JSON.stringify({ version: STORAGE_VERSION, value }));
