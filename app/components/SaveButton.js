import { useFormikContext } from 'formik';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import Notice from './Notice';

const firstError = (errors) =>
  typeof errors === 'object' ? Object.values(errors).map(firstError).find(Boolean) : errors;

/** The footer of a long form. It repeats the error of a faulty field, which may have scrolled out of sight. */
export default function SaveButton(props) {
  const { t } = useTranslation();
  const { submitForm, submitCount, errors } = useFormikContext();
  return (
    <>
      {submitCount > 0 && <Notice testID="form-error" error={firstError(errors)} />}
      <Button testID="save" icon="check" label={t('common.save')} onPress={submitForm} {...props} />
    </>
  );
}
