import { I18n, useMakePlural as makePluralizer } from 'i18n-js';
import { ar as arabicPlurals } from 'make-plural';
import { REFUSALS } from '../../core/refusal.js';
import arAccount from './ar/account.json';
import arCentral from './ar/central.json';
import arCommon from './ar/common.json';
import arHome from './ar/home.json';
import arLibrary from './ar/library.json';
import arLive from './ar/live.json';
import arLog from './ar/log.json';
import arRefusals from './ar/refusals';
import arSchedule from './ar/schedule.json';
import arTimetable from './ar/timetable.json';
import enAccount from './en/account.json';
import enCentral from './en/central.json';
import enCommon from './en/common.json';
import enHome from './en/home.json';
import enLibrary from './en/library.json';
import enLive from './en/live.json';
import enLog from './en/log.json';
import enSchedule from './en/schedule.json';
import enTimetable from './en/timetable.json';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };

export const isRightToLeft = (language) => language === 'ar';

const enRefusals = Object.fromEntries(Object.entries(REFUSALS).map(([code, [, text]]) => [code, text]));

export const TRANSLATIONS = {
  en: {
    ...enCommon,
    ...enAccount,
    ...enHome,
    ...enSchedule,
    ...enLive,
    ...enLibrary,
    ...enLog,
    ...enTimetable,
    ...enCentral,
    refusals: enRefusals,
  },
  ar: {
    ...arCommon,
    ...arAccount,
    ...arHome,
    ...arSchedule,
    ...arLive,
    ...arLibrary,
    ...arLog,
    ...arTimetable,
    ...arCentral,
    refusals: arRefusals,
  },
};

const i18n = new I18n(TRANSLATIONS, { defaultLocale: 'en', enableFallback: true });
i18n.pluralization.register('ar', makePluralizer({ pluralizer: arabicPlurals }));

function createTranslator(language) {
  const t = (key, params) => i18n.t(key, { ...params, locale: language });
  const listPrayers = (prayers) =>
    prayers.map((prayer) => t(`prayers.${prayer}`)).join(t('common.listSeparator'));

  /** Says a Refusal, its JSON or its bare code. The details of an unexpected error are not for users. */
  function refusalText(refusal) {
    const { code, message, params } = typeof refusal === 'string' ? { code: refusal } : refusal;
    if (Object.hasOwn(REFUSALS, code)) {
      const prayers = params?.prayerKeys && { prayers: listPrayers(params.prayerKeys) };
      return t(`refusals.${code}`, { ...params, ...prayers });
    }
    const isFromNewerServer = message && (refusal.name === 'Refusal' || !(refusal instanceof Error));
    return isFromNewerServer ? message : t('refusals.internal');
  }

  return { language, isRTL: isRightToLeft(language), t, refusalText };
}

export const TRANSLATORS = { en: createTranslator('en'), ar: createTranslator('ar') };
