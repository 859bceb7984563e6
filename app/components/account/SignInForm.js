import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loginSchema, registerSchema } from '../../../core/schemas.js';
import { useApi } from '../../hooks/useApi';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { useTranslation } from '../../hooks/useTranslation';
import { selectInterruptedEdit } from '../../redux/interruptedEditSlice';
import { signedIn } from '../../redux/sessionSlice';
import { cleanValues } from '../../utils/forms';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import TextField from '../TextField';

export default function SignInForm() {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { user, hasExpired } = useSelector((state) => state.session);
  const hasUnsavedEdit = Boolean(useSelector(selectInterruptedEdit));
  useCloseWarning(hasUnsavedEdit);
  const [isNew, setNew] = useState(false);
  const schema = isNew ? registerSchema : loginSchema;
  const title = t(isNew ? 'account.create' : 'account.signIn');
  const signIn = useMutation({
    mutationFn: (values) => (isNew ? api.register : api.login)(cleanValues(schema, values)),
    onSuccess: (account) => dispatch(signedIn(account)),
  });

  function switchForm(setTouched) {
    signIn.reset();
    setTouched({}, false);
    setNew(!isNew);
  }

  return (
    <Formik
      initialValues={{ displayName: '', email: user?.email ?? '', password: '' }}
      validationSchema={schema}
      onSubmit={(values) => signIn.mutate(values)}
    >
      {({ submitForm, setTouched, values }) => (
        <>
          <Card title={title}>
            {hasExpired && <Notice tone="info" text={t('account.expired')} />}
            {hasUnsavedEdit && <Notice icon="mic" text={t('account.editKept')} />}
            {isNew && <TextField name="displayName" label={t('account.name')} autoComplete="name" />}
            <TextField ltr name="email" label={t('account.email')} inputMode="email" autoComplete="email" />
            <TextField
              secret
              name="password"
              label={t('account.password')}
              hint={isNew ? t('account.passwordHint') : undefined}
              autoComplete={isNew ? 'new-password' : 'current-password'}
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <Notice error={signIn.error} />
            <Button testID="submit" label={title} loading={signIn.isPending} onPress={submitForm} />
            {!isNew && (
              <Button
                testID="forgot-password"
                kind="text"
                label={t('account.forgot')}
                onPress={() => navigation.navigate('ResetPassword', { email: values.email })}
              />
            )}
          </Card>
          <Button
            testID="switch-form"
            kind="outlined"
            label={t(isNew ? 'account.haveAccount' : 'account.create')}
            onPress={() => switchForm(setTouched)}
          />
        </>
      )}
    </Formik>
  );
}
