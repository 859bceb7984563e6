import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';
import { useTranslation } from '../hooks/useTranslation';
import { cleanValues } from '../utils/forms';
import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';
import Text from './Text';

/** A short form in a dialog. It closes once `onSubmit(cleanValues)` resolves, and shows a refusal in place. */
export default function FormDialog({
  title,
  text,
  schema,
  initialValues,
  submitLabel,
  destructive,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const submit = useMutation({
    mutationFn: async (values) => onSubmit(cleanValues(schema, values)),
    onSuccess: onClose,
  });
  return (
    // A stray tap beside the dialog does not throw away what was typed.
    <Dialog visible title={title} dismissable={false} onDismiss={onClose}>
      <Formik
        initialValues={initialValues}
        validationSchema={schema}
        onSubmit={(values) => submit.mutate(values)}
      >
        {({ submitForm }) => (
          <>
            {text ? <Text tone="muted">{text}</Text> : null}
            {children}
            <Notice error={submit.error} />
            <Button
              testID="dialog-confirm"
              kind={destructive ? 'warning' : 'filled'}
              label={submitLabel}
              loading={submit.isPending}
              onPress={submitForm}
            />
            <Button testID="dialog-cancel" kind="text" label={t('common.cancel')} onPress={onClose} />
          </>
        )}
      </Formik>
    </Dialog>
  );
}
