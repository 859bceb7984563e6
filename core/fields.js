// yup fields that read what people type. Every message is a refusal code.
import { array, boolean, number, string, ValidationError } from 'yup';
import { Refusal, REFUSALS } from './refusal.js';
import { cleanName, parseNumber } from './typed.js';

export function text(code, clean = (value) => value) {
  return string()
    .transform((value, typed) => (typeof typed === 'string' ? clean(typed) : typed))
    .typeError(code)
    .required(code);
}

export function name(code, maxLength) {
  return text(code, cleanName).max(maxLength, code);
}

export function id() {
  return text('malformed').matches(/^[\w-]{1,64}$/, 'malformed');
}

export function choice(values) {
  return text('bad_choice').oneOf(values, 'bad_choice');
}

export function flag() {
  return boolean().typeError('malformed').required('malformed');
}

export function decimal(code, min, max, parse = parseNumber) {
  return number()
    .transform((value, typed) => (typeof typed === 'string' ? parse(typed) : typed))
    .typeError(code)
    .required(code)
    .min(min, code)
    .max(max, code);
}

export function whole(code, min, max) {
  return decimal(code, min, max).integer(code);
}

export function list(item, maxLength) {
  return array(item).typeError('malformed').required('malformed').max(maxLength, 'malformed');
}

/** The clean value, without unknown keys; or a Refusal whose `field` names the first fault. */
export function check(schema, value, context) {
  try {
    return schema.validateSync(value ?? {}, { stripUnknown: true, context });
  } catch (error) {
    if (!ValidationError.isError(error)) throw new Refusal('malformed');
    const code = Object.hasOwn(REFUSALS, error.message) ? error.message : 'malformed';
    throw new Refusal(code, error.path ? { field: error.path } : {});
  }
}
