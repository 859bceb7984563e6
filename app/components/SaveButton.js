import { useFormikContext } from 'formik';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import Notice from './Notice';

/** The footer of a long form, whose faulty field may have scrolled out of sight. */
export default function SaveButton(props) {
  const { t } = useTranslation();
  const { submitForm, submitCount, isValid } = useFormikContext();
  return (
    <>
      {submitCount > 0 && !isValid && <Notice text={t('common.checkFields')} />}
      <Button testID="save" icon="check" label={t('common.save')} onPress={submitForm} {...props} />
    </>
  );
}
