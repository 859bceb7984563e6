import { isRightToLeft } from '../locales/i18n';

export const directionProps = (isRTL) => ({ dir: isRTL ? 'rtl' : 'ltr' });

export const textDirection = (isRTL) => ({
  textAlign: isRTL ? 'right' : 'left',
  writingDirection: isRTL ? 'rtl' : 'ltr',
});

export function applyDirection(language) {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
}

/** A page turns round without a restart. */
export async function restartForDirection() {}
