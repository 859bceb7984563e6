import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { resetConfirmSchema, resetRequestSchema } from '../../core/schemas.js';
import Button from '../components/Button';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Text from '../components/Text';
import TextField from '../components/TextField';
import { useApi } from '../hooks/useApi';
import { useTranslation } from '../hooks/useTranslation';
import { signedIn } from '../redux/sessionSlice';
import { cleanValues, CODE_INPUT } from '../utils/forms';

/** Asks for a code by e-mail, then takes the code and a new password, and signs in. */
export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const [hasCode, setHasCode] = useState(false);
  const request = useMutation({
    mutationFn: (values) => api.requestReset(cleanValues(resetRequestSchema, values).email),
    onSuccess: () => showStep(true),
  });
  const confirm = useMutation({
    mutationFn: (values) => api.confirmReset(cleanValues(resetConfirmSchema, values)),
    onSuccess: (account) => dispatch(signedIn(account)),
  });
  const step = hasCode ? confirm : request;
  const form = useFormik({
    initialValues: { email: route.params?.email ?? '', code: '', password: '' },
    validationSchema: hasCode ? resetConfirmSchema : resetRequestSchema,
    onSubmit: async (values) => step.mutate(values),
  });

  function showStep(withCode) {
    form.setTouched({}, false);
    confirm.reset();
    if (!withCode) request.reset();
    setHasCode(withCode);
  }

  const submitKey = { enterKeyHint: 'go', onSubmitEditing: form.submitForm };
  return (
    <FormikProvider value={form}>
      <Screen testID="reset-screen" title={t('reset.title')}>
        <Card>
          {!request.data && <Text>{t(hasCode ? 'reset.codeHelp' : 'reset.help')}</Text>}
          {request.data?.mailEnabled && <Notice testID="mail-sent" tone="success" text={t('reset.sent')} />}
          {request.data?.mailEnabled === false && <Notice testID="no-mail" text={t('reset.noMail')} />}
          <TextField
            ltr
            name="email"
            label={t('account.email')}
            inputMode="email"
            autoComplete="email"
            {...(!hasCode && submitKey)}
          />
          {hasCode && (
            <>
              <TextField {...CODE_INPUT} name="code" label={t('reset.code')} autoComplete="one-time-code" />
              <TextField
                secret
                name="password"
                label={t('reset.password')}
                hint={t('account.passwordHint')}
                autoComplete="new-password"
                {...submitKey}
              />
            </>
          )}
          <Notice error={step.error} />
          <Button
            testID="submit"
            label={t(hasCode ? 'reset.confirm' : 'reset.send')}
            loading={step.isPending}
            onPress={form.submitForm}
          />
          <Button
            testID="switch-step"
            kind="text"
            label={t(hasCode ? 'reset.again' : 'reset.haveCode')}
            onPress={() => showStep(!hasCode)}
          />
        </Card>
      </Screen>
    </FormikProvider>
  );
}
