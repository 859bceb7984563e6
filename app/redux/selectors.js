import { getLocales } from 'expo-localization';
import { LANGUAGE_NAMES } from '../locales/i18n';
import { defaultServerUrl } from '../utils/defaultServer';

const deviceLanguage = getLocales()
  .map(({ languageCode }) => languageCode)
  .find((code) => code in LANGUAGE_NAMES);

export const selectLanguage = (state) => state.preferences.language ?? deviceLanguage ?? 'en';
export const selectServerUrl = (state) => state.preferences.serverUrl ?? defaultServerUrl();
