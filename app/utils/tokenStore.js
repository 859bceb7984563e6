import * as SecureStore from 'expo-secure-store';
import { storageKey } from './storage';

const KEY = storageKey('token');

/** A keystore restored from another phone's backup cannot be read; the user then signs in again. */
export const readToken = () => SecureStore.getItemAsync(KEY).catch(() => null);

export const writeToken = (token) =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
