import { useSelector } from 'react-redux';
import { TRANSLATORS } from '../locales/i18n';
import { selectLanguage } from '../redux/selectors';

/** { t, refusalText, language, isRTL } */
export const useTranslation = () => TRANSLATORS[useSelector(selectLanguage)];
