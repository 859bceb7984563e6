import fs from 'node:fs';
import path from 'node:path';
import { Refusal } from '../../../core/refusal.js';
import { TRANSLATIONS, TRANSLATORS } from '../../locales/i18n';

const APP = path.resolve(__dirname, '../..');
const isPlural = (node) => typeof node.other === 'string' && 'one' in node;

/** Dotted key → text. Of a plural, which has more forms in Arabic, only the general form. */
function flatten(node, key = '') {
  if (typeof node === 'string') return { [key]: node };
  if (isPlural(node)) return { [key]: node.other };
  const children = Object.entries(node).map(([name, child]) => flatten(child, key ? `${key}.${name}` : name));
  return Object.assign({}, ...children);
}

const [english, arabic] = [flatten(TRANSLATIONS.en), flatten(TRANSLATIONS.ar)];
const placeholders = (text) => (text.match(/%\{\w+\}/g) ?? []).sort().join();

test('every English text and refusal code has Arabic, and the reverse', () => {
  expect(Object.keys(english).filter((key) => !arabic[key])).toEqual([]);
  expect(Object.keys(arabic).filter((key) => !english[key])).toEqual([]);
});

test('both languages fill in the same values', () => {
  const differing = Object.keys(english).filter(
    (key) => placeholders(english[key]) !== placeholders(arabic[key] ?? ''),
  );
  expect(differing).toEqual([]);
});

test('Arabic uses Western digits', () => {
  expect(Object.values(arabic).filter((text) => /[\u0660-\u0669]/.test(text))).toEqual([]);
});

test('no two files of a language claim the same top key', () => {
  const folder = path.join(APP, 'locales/en');
  const keys = fs.readdirSync(folder).flatMap((file) => Object.keys(require(path.join(folder, file))));
  expect(keys).toEqual([...new Set(keys)]);
});

const SOURCE = ['components', 'hooks', 'locales', 'navigation', 'screens', 'utils']
  .flatMap((folder) =>
    fs
      .readdirSync(path.join(APP, folder), { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => fs.readFileSync(path.join(APP, folder, file), 'utf8')),
  )
  .join('\n');
const found = (pattern) => [...SOURCE.matchAll(pattern)].map(([, text]) => text);

test('every key that the code names exists', () => {
  const named = found(/\bt\('([\w.]+)'/g);
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !english[key] && !english[`${key}.0`])).toEqual([]);
});

test('every key is named by the code, whole or up to a part that it fills in', () => {
  const whole = new Set(found(/['"](\w+\.[\w.]+)['"]/g));
  const beginnings = found(/`(\w+\.[\w.]*)\$\{/g);
  const isNamed = (key) =>
    whole.has(key.replace(/\.\d+$/, '')) || beginnings.some((beginning) => key.startsWith(beginning));
  expect(Object.keys(english).filter((key) => !isNamed(key))).toEqual([]);
});

describe('refusalText', () => {
  const { en, ar } = TRANSLATORS;

  test('names the prayers in the language of the app', () => {
    const refusal = new Refusal('recording_in_use', { prayers: 'Fajr, Isha', prayerKeys: ['fajr', 'isha'] });
    expect(en.refusalText(refusal)).toBe('This recording is scheduled for Fajr, Isha');
    expect(ar.refusalText(refusal.toJSON())).toContain('الفجر، العشاء');
  });

  test("passes on a newer server's own words", () => {
    expect(ar.refusalText(Refusal.fromJSON({ code: 'new_rule', message: 'A new rule' }))).toBe('A new rule');
  });

  test('hides the details of an unexpected error', () => {
    expect(en.refusalText(new TypeError('x is undefined'))).toBe('Something went wrong. Try again');
  });
});
