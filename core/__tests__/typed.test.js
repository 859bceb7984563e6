import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { serverUrl } from '../serverAddress.js';
import { cleanCode, cleanName, parseCoordinate, parseCoordinatePair, parseNumber } from '../typed.js';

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
