import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import IconButton from './IconButton';
import Input from './Input';

/** An Input bound to the surrounding Formik form, whose errors are refusal codes. `secret` is for passwords. */
export default function TextField({ name, secret, ...props }) {
  const { t, refusalText } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  const [isRevealed, setRevealed] = useState(false);
  const secretProps = secret && {
    ltr: true,
    secureTextEntry: !isRevealed,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off' : 'eye'}
        label={t(isRevealed ? 'common.hide' : 'common.show')}
        onPress={() => setRevealed(!isRevealed)}
      />
    ),
  };
  return (
    <Input
      testID={`field-${name}`}
      value={String(value ?? '')}
      onChangeText={(text) => setValue(text)}
      // An empty field is not scolded on the way past: the message would move the button under the finger.
      onBlur={() => value !== '' && setTouched(true)}
      errorText={touched && error ? refusalText(error) : undefined}
      {...secretProps}
      {...props}
    />
  );
}
