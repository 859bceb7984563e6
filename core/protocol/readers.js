// A reader takes a field as it crossed the wire, and returns the clean value or throws `malformed`. These stand in
// for yup, which is too slow for the reports and statuses of thousands of hubs.
import { Refusal } from '../refusal.js';
import { cleanName } from '../typed.js';

const MAX_SENTENCE_LENGTH = 500;
const MAX_PARAMS = 20;
const WORD = /^\w{1,40}$/;

const accepting = (isValid) => (sent) => {
  if (!isValid(sent)) throw new Refusal('malformed');
  return sent;
};

const anObject = accepting((sent) => typeof sent === 'object' && sent !== null);

export const unchecked = (sent) => sent;
export const text = accepting((sent) => typeof sent === 'string');
export const matching = (pattern) => accepting((sent) => typeof sent === 'string' && pattern.test(sent));
export const oneOf = (values) => accepting((sent) => values.includes(sent));
export const number = accepting(Number.isFinite);
export const amount = accepting(
  (sent) => Number.isFinite(sent) && sent >= 0 && sent <= Number.MAX_SAFE_INTEGER,
);
export const count = accepting((sent) => Number.isInteger(sent) && sent >= 0 && sent < 2 ** 32);
export const id = matching(/^[\w-]{1,64}$/);
export const word = matching(WORD);
export const day = matching(/^\d{4}-\d\d-\d\d$/);
export const sentence = (sent) => cleanName(text(sent).slice(0, MAX_SENTENCE_LENGTH));
export const instant = (sent) => new Date(text(sent)).toJSON();

/** A field that may be null or left out. */
export const optional =
  (read, fallback = null) =>
  (sent) =>
    sent == null ? fallback : read(sent);

export const flag = optional(oneOf([true, false]), false);

export function listOf(read, maxLength) {
  const aList = accepting((sent) => Array.isArray(sent) && sent.length <= maxLength);
  return (sent) => aList(sent ?? []).map(read);
}

/** An object of the named fields. Any others are left out. */
export function record(fields) {
  const readers = Object.entries(fields);
  return (sent) => {
    anObject(sent);
    const clean = {};
    for (const [name, read] of readers) clean[name] = read(sent[name]);
    return clean;
  };
}

/** An object whose keys a later release may add to. Whatever `keep` turns to undefined is left out. */
export function openRecord(keep, maxKeys) {
  return (sent) => {
    const pairs = Object.entries(Object(sent)).slice(0, maxKeys);
    const kept = pairs.map(([key, value]) => [key, WORD.test(key) ? keep(value) : undefined]);
    return Object.fromEntries(kept.filter(([, value]) => value !== undefined));
  };
}

/** The values that fill the gaps in a cause's text. */
export const params = openRecord((value) => {
  if (typeof value === 'string') return sentence(value);
  return value === null || typeof value !== 'object' ? value : undefined;
}, MAX_PARAMS);

/** A refusal, as `Refusal.toJSON` gives it. */
export function refusal(sent) {
  const clean = { code: word(anObject(sent).code), message: sentence(sent.message ?? '') };
  const values = params(sent.params);
  return Object.keys(values).length > 0 ? { ...clean, params: values } : clean;
}

/** `signed_out` would sign the official out of the app, which is not a hub's to do. */
export function hubRefusal(sent) {
  const clean = refusal(sent);
  return clean.code === 'signed_out' ? { ...clean, code: 'internal' } : clean;
}
