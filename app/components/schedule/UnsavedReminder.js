import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { useTranslation } from '../../hooks/useTranslation';
import DiscardDialog from '../DiscardDialog';

/** An adhan that was switched on but never saved would silently not play, so leaving the form asks. */
export default function UnsavedReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { dirty, resetForm } = useFormikContext();
  useCloseWarning(dirty);
  return (
    <DiscardDialog
      visible={dirty && !isFocused}
      text={t('schedule.unsaved')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => resetForm()}
      onCancel={() => navigation.navigate('Sections', { screen: 'Schedule' }, { pop: true })}
    />
  );
}
