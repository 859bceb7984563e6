import { useStore } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { reportError } from '../../utils/crashReports';
import { applyDirection, restartForDirection } from '../../utils/direction';
import { writeStored } from '../../utils/storage';
import Choices from '../Choices';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function LanguageChoice(props) {
  const { t, language } = useTranslation();
  const store = useStore();

  async function choose(chosen) {
    store.dispatch(preferencesChanged({ language: chosen }));
    applyDirection(chosen);
    // The restart must not overtake the write.
    await writeStored('preferences', store.getState().preferences);
    await restartForDirection(chosen);
  }

  return (
    <Choices
      testID="language"
      label={t('settings.language')}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => choose(chosen).catch(reportError)}
      {...props}
    />
  );
}
