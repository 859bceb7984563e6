import { prepareDataForValidation } from 'formik';
import { Platform } from 'react-native';
import { check } from '../../core/fields.js';

/** The clean values of a form that Formik found valid, reading empty fields as Formik does. */
export const cleanValues = (schema, values) => check(schema, prepareDataForValidation(values));

/** The plain number pads have no minus sign. */
export const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

export const CODE_INPUT = { ltr: true, autoCapitalize: 'characters', autoComplete: 'off' };
