// The rules of the recording editor's form. `durationSec` is null while the audio's length is unknown.
import { validateYupSchema, yupToFormErrors } from 'formik';
import { recordingDetailsSchema, recordingSchema } from '../../../core/schemas.js';
import { cutName, parseNumber, plainText } from '../../../core/typed.js';
import { cleanValues } from '../forms';

const MAX_TITLE_LENGTH = recordingDetailsSchema.fields.title
  .describe()
  .tests.find(({ name }) => name === 'max').params.max;

const schemaFor = (durationSec) => (durationSec ? recordingSchema(durationSec) : recordingDetailsSchema);

/** Seconds from "100", "1:40" or "0:01:40", in any digits. Undefined when empty, and NaN for anything else. */
export function readSeconds(typed) {
  const text = plainText(String(typed ?? ''));
  if (text === '') return undefined;
  if (!/^\d+(:[0-5]\d){1,2}$/.test(text)) return parseNumber(text);
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

const withSeconds = (values) => ({
  ...values,
  trimStartSec: readSeconds(values.trimStartSec),
  trimEndSec: readSeconds(values.trimEndSec),
});

/** Formik's errors, as refusal codes. */
export async function findErrors(values, durationSec) {
  const errors = await validateYupSchema(withSeconds(values), schemaFor(durationSec)).then(
    () => ({}),
    yupToFormErrors,
  );
  return errors.category ? { ...errors, category: 'category_required' } : errors;
}

export const readDetails = (values, durationSec) => cleanValues(schemaFor(durationSec), withSeconds(values));

/** Where the handles stand, also while what is typed is out of range or no number. */
export function handlePositions(values, durationSec) {
  const { trimStartSec, trimEndSec } = withSeconds(values);
  const place = (seconds, fallback) =>
    Number.isFinite(seconds) ? Math.min(Math.max(Math.round(seconds), 0), durationSec) : fallback;
  return { startSec: place(trimStartSec, 0), endSec: place(trimEndSec, durationSec) };
}

export function titleFromFileName(name) {
  return cutName(name.replace(/\.\w{1,5}$/, '').replace(/_/g, ' '), MAX_TITLE_LENGTH);
}
