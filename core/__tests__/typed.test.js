import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { serverUrl } from '../serverAddress.js';
import {
  cleanCode,
  cleanName,
  cutName,
  parseCoordinate,
  parseCoordinatePair,
  parseNumber,
  searchKey,
} from '../typed.js';

test('numbers are read as people type them', () => {
  const typed = {
    ' 30,05 ': 30.05,
    '٣٠٫٥': 30.5,
    '۱۲': 12,
    '−5': -5,
    '+ 5': 5,
    '\u200f-٥': -5,
    '31.2°': 31.2,
    '.5': 0.5,
  };
  for (const [text, value] of Object.entries(typed)) assert.equal(parseNumber(text), value, text);
  for (const text of ['', ' ', '1e3', '0x10', '5 min', '1,2,3', '1 2', '-'])
    assert.ok(Number.isNaN(parseNumber(text)), text);
});

test('a compass letter sets the sign, and one for the other axis is refused', () => {
  assert.equal(parseCoordinate('33.9° s', 'NS'), -33.9);
  assert.ok(Number.isNaN(parseCoordinate('33.9 E', 'NS')));
  assert.ok(Number.isNaN(parseCoordinate('-33.9 S', 'NS')));
});

test('a pasted pair is split, and a single number with a decimal comma is not', () => {
  const pairs = [
    '30.04, -31.24',
    '30.04,-31.24',
    '(30.04 -31.24)',
    '30,04; -31,24',
    '30,04, -31,24',
    '٣٠٫٠٤، -٣١٫٢٤',
    '30.04° N, 31.24° W',
  ];
  for (const text of pairs) assert.deepEqual(parseCoordinatePair(text), { lat: 30.04, lng: -31.24 }, text);
  for (const text of ['30,04', '30.04', '130.5, 20', 'Cairo'])
    assert.equal(parseCoordinatePair(text), null, text);
});

test('any coordinates survive being written in Arabic digits', () => {
  const arabic = (value) =>
    value
      .toFixed(4)
      .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])
      .replace('.', '٫');
  const degrees = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  const property = fc.property(degrees(90), degrees(180), (lat, lng) => {
    assert.deepEqual(parseCoordinatePair(`${arabic(lat)}، ${arabic(lng)}`), { lat, lng });
  });
  fc.assert(property, { seed: 1448, numRuns: 500 });
});

test('codes ignore case, spaces and dashes, and names keep their own digits', () => {
  assert.equal(cleanCode(' ab٢٣-cd 45\n'), 'AB23CD45');
  assert.equal(cleanName(' خطبة\n ٣ '), 'خطبة ٣');
});

test('a clean name survives storage and a second cleaning, also when cut', () => {
  const awkward = fc.constantFrom(...'a ب\n\0\u0085\u200c\u200f\ufeff\ufffd😀', '\ud83d', '\ude00');
  const property = fc.property(fc.string({ unit: awkward }), fc.nat(12), (typed, maxLength) => {
    for (const clean of [cleanName(typed), cutName(typed, maxLength)])
      assert.equal(cleanName(Buffer.from(clean).toString()), clean);
    assert.ok(cutName(typed, maxLength).length <= maxLength);
  });
  fc.assert(property, { seed: 1448, numRuns: 3000 });
  const letters = 'a'.repeat(79);
  for (const half of ['\ud83d', '\ufffd\ufffd\ufffd']) assert.equal(cleanName(letters + half), letters);
});

test('a name of invisible marks is empty, and marks inside a name stay', () => {
  for (const text of ['\u200f\u200e', '\u200b \u2060', '\u3164', '\u200d\ufe0f', '\u{e0041}'])
    assert.equal(cleanName(text), '');
  for (const text of ['نماز\u200cخانه', '👳\u200d♂\ufe0f']) assert.equal(cleanName(text), text);
});

test('degrees, minutes and seconds are read, alone and in pairs', () => {
  for (const text of [`30°02'40"N`, '30° 2′ 40″ n', `30º02’40’’`, `٣٠°٠٢'٤٠٫٠"`])
    assert.equal(parseCoordinate(text, 'NS'), 30.044444, text);
  for (const text of [`0°7.5'W`, `-0°07'30"`]) assert.equal(parseCoordinate(text, 'EW'), -0.125, text);
  assert.ok(Number.isNaN(parseCoordinate(`30°60'`, 'NS')));
  for (const text of [`30°02'40"N 31°14'09"E`, `30° 2′ 40″ N, 31° 14′ 9″ E`, `30° 2' 40" N 31° 14' 9" E`])
    assert.deepEqual(parseCoordinatePair(text), { lat: 30.044444, lng: 31.235833 }, text);
  assert.equal(parseCoordinatePair(`30° 02' 40" N`), null);
});

test('a search ignores the spellings that people mix', () => {
  const alike = {
    الجمعه: 'الْجُمُعَة',
    اذان: 'أذان',
    مصطفي: 'مصطفى',
    'خطبة 3': 'خطبـة ٣',
    istanbul: 'İstanbul',
    'sao paulo': 'São_Paulo',
  };
  for (const [typed, title] of Object.entries(alike)) assert.equal(searchKey(typed), searchKey(title));
  assert.notEqual(searchKey('الفجر'), searchKey('العصر'));
});

test('a server address is cleaned, and plain HTTP beyond this machine is refused', () => {
  assert.equal(serverUrl(' Mosque.Example.org/ '), 'https://mosque.example.org');
  assert.equal(serverUrl('localhost:٨٠٨٠'), 'http://localhost:8080');
  assert.equal(
    serverUrl('http://hub.example.org/base/', { allowInsecure: true }),
    'http://hub.example.org/base',
  );
  for (const address of [
    'http://mosque.example.org',
    'http://127.0.0.1.example.org',
    'HTTP://localhost.example.org',
  ])
    assert.throws(() => serverUrl(address), { code: 'insecure_server' });
  for (const address of ['', 'ftp://example.org', 'http://localhost@example.org', 'two words'])
    assert.throws(() => serverUrl(address), { code: 'bad_server_address' });
});
