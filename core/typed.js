// Turns what people type or paste into clean values.

// Copying from right-to-left text brings these along unseen.
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Joiners and variation selectors belong inside Persian words and emoji, but make no name alone.
const INVISIBLE =
  // eslint-disable-next-line no-misleading-character-class
  /^[ \u00ad\u034f\u061c\u115f\u1160\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e01ef}]*$/u;
// Half of an emoji, which UTF-8 cannot hold, and the mark that a database puts in its place.
const BROKEN_CHARACTERS = /[\ud800-\udfff\ufffd]/gu;
const DEGREES_AND_MINUTES =
  /^([+\-\u2212]?\d+)\s*[°º˚]\s*([\d.,\u066b]+)\s*['′’](?:\s*([\d.,\u066b]+)\s*(?:["″”]|['′’]{2})?)?$/;

/** Western digits, no invisible marks and no outer spaces. For codes, numbers and addresses, not names. */
export function plainText(text) {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** A name or title on one line, or nothing if none of it shows. Storing it or cleaning it again changes nothing. */
export function cleanName(text) {
  const line = text
    .replace(BROKEN_CHARACTERS, '')
    // eslint-disable-next-line no-control-regex
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
  return INVISIBLE.test(line) ? '' : line;
}

/** A clean name, shortened without splitting a character. */
export const cutName = (text, maxLength) => cleanName(cleanName(text).slice(0, maxLength));

/** What a search compares: no case, accents, vowel marks, spaces or dashes, and one form for letters that people swap. */
export function searchKey(text) {
  return plainText(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|[\u0640\u200c\s'‘’ʻʿ._\-/]/g, '')
    .replace(/[ةہۃ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ı/g, 'i');
}

export function cleanCode(text) {
  return plainText(text)
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();
}

/** NaN unless the whole text is one number. A comma is a decimal mark: no field here reaches a thousand with one. */
export function parseNumber(text) {
  const plain = plainText(text)
    .replace(/[,\u060c\u066b]/, '.')
    .replace(/^[\u2212\u2013]/, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(/\s*°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Decimal degrees, or degrees with minutes and perhaps seconds: `30°02'40"`. */
function parseDegrees(text) {
  const parts = DEGREES_AND_MINUTES.exec(text.trim());
  if (!parts) return parseNumber(text);
  const [degrees, minutes, seconds] = parts.slice(1).map((part) => parseNumber(part ?? '0'));
  if (!(minutes < 60 && seconds < 60)) return NaN;
  const size = Number((Math.abs(degrees) + minutes / 60 + seconds / 3600).toFixed(6));
  return /^[-\u2212]/.test(parts[1]) ? -size : size;
}

/** One coordinate, which may end in its compass letter: `33.9 S` with the letters `NS` is -33.9. */
export function parseCoordinate(text, [positive, negative]) {
  const [, number, letter] = /^(.*?)([a-z]?)$/is.exec(plainText(text));
  const value = parseDegrees(number);
  if (!letter) return value;
  const sign = { [positive]: 1, [negative]: -1 }[letter.toUpperCase()];
  return value >= 0 ? value * sign : NaN;
}

/** Reads a pasted "lat, lng". Null for anything else, such as the single number `30,05`. */
export function parseCoordinatePair(text) {
  const plain = plainText(text).replace(/^\(|\)$/g, '');
  const separators = [
    /(?<=[NS])[\s,;\u060c\u061b]*/i,
    /\s*[;\u061b]\s*/,
    /\s*[,\u060c]\s+/,
    /\s+(?=[+\-\u2212\d])/,
  ];
  if (/[.\u066b]/.test(plain)) separators.push(/[,\u060c]/);
  for (const separator of separators) {
    const parts = plain.split(separator);
    if (parts.length !== 2) continue;
    const [lat, lng] = [parseCoordinate(parts[0], 'NS'), parseCoordinate(parts[1], 'EW')];
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  }
  return null;
}
