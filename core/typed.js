// Turns what people type or paste into clean values.

// Copying from right-to-left text brings these along unseen.
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Western digits, no invisible marks and no outer spaces. For codes, numbers and addresses, not names. */
export function plainText(text) {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** A name or title on one line. */
export function cleanName(text) {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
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

/** One coordinate, which may end in its compass letter: `33.9 S` with the letters `NS` is -33.9. */
export function parseCoordinate(text, [positive, negative]) {
  const [, number, letter] = /^(.*?)([a-z]?)$/is.exec(plainText(text));
  const value = parseNumber(number);
  if (!letter) return value;
  const sign = { [positive]: 1, [negative]: -1 }[letter.toUpperCase()];
  return value >= 0 ? value * sign : NaN;
}

/** Reads a pasted "lat, lng". Null for anything else, such as the single number `30,05`. */
export function parseCoordinatePair(text) {
  const plain = plainText(text).replace(/^\(|\)$/g, '');
  const separators = [/\s*[;\u061b]\s*/, /\s*[,\u060c]\s+/, /\s+(?=[+\-\u2212\d])/];
  if (/[.\u066b]/.test(plain)) separators.push(/[,\u060c]/);
  for (const separator of separators) {
    const parts = plain.split(separator);
    if (parts.length !== 2) continue;
    const [lat, lng] = [parseCoordinate(parts[0], 'NS'), parseCoordinate(parts[1], 'EW')];
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  }
  return null;
}
