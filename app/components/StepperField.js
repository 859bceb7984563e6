import { useField } from 'formik';
import { parseNumber } from '../../core/typed.js';
import { SIGNED_KEYPAD } from '../utils/forms';
import IconButton from './IconButton';
import TextField from './TextField';

/** A form's whole number, typed or stepped. `lessLabel` and `moreLabel` are for screen readers. */
export default function StepperField({ name, min, max, step = 1, lessLabel, moreLabel, ...props }) {
  const [{ value }, , { setValue }] = useField(name);
  const number = Math.round(parseNumber(String(value))) || 0;
  const stepTo = (next) => () => setValue(Math.min(max, Math.max(min, next)));
  return (
    <TextField
      ltr
      selectTextOnFocus
      name={name}
      keyboardType={min < 0 ? SIGNED_KEYPAD : 'number-pad'}
      trailing={
        <>
          <IconButton
            repeatable
            testID={`less-${name}`}
            icon="minus"
            label={lessLabel}
            disabled={number <= min}
            onPress={stepTo(number - step)}
          />
          <IconButton
            repeatable
            testID={`more-${name}`}
            icon="plus"
            label={moreLabel}
            disabled={number >= max}
            onPress={stepTo(number + step)}
          />
        </>
      }
      {...props}
    />
  );
}
