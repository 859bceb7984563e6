import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { isRightToLeft } from '../locales/i18n';

/** Props that lay a View out in one direction: `<View {...directionProps(false)}>` never mirrors. */
export const directionProps = (isRTL) => ({ style: { direction: isRTL ? 'rtl' : 'ltr' } });

/** A phone mirrors `left` by itself in a right-to-left layout. */
export const textDirection = (isRTL) => ({ textAlign: 'left', writingDirection: isRTL ? 'rtl' : 'ltr' });

/** Takes effect in native views, such as the drawer's gestures, from the next start. */
export function applyDirection(language) {
  I18nManager.allowRTL(isRightToLeft(language));
  I18nManager.forceRTL(isRightToLeft(language));
}

export async function restartForDirection(language) {
  if (I18nManager.isRTL !== isRightToLeft(language)) await reloadAppAsync();
}
