// The least that makes an xlsx file.
import { crc32, deflateRawSync } from 'node:zlib';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Little-endian fields, each as [bytes, value]. */
function packed(...fields) {
  return Buffer.concat(
    fields.map(([size, value]) => {
      const bytes = Buffer.alloc(size);
      bytes.writeUIntLE(value, 0, Math.min(size, 4));
      return bytes;
    }),
  );
}

function zip(files) {
  const [entries, directory] = [[], []];
  for (const [path, content] of Object.entries(files)) {
    const [name, raw] = [Buffer.from(path), Buffer.from(content)];
    const data = deflateRawSync(raw);
    const facts = packed(
      [4, 20],
      [6, 8],
      [4, crc32(raw)],
      [4, data.length],
      [4, raw.length],
      [4, name.length],
    );
    directory.push(
      packed([4, 0x02014b50], [2, 20]),
      facts,
      packed([10, 0], [4, Buffer.concat(entries).length]),
      name,
    );
    entries.push(packed([4, 0x04034b50]), facts, name, data);
  }
  const [body, index, count] = [Buffer.concat(entries), Buffer.concat(directory), Object.keys(files).length];
  return Buffer.concat([
    body,
    index,
    packed([8, 0x06054b50], [2, count], [2, count], [4, index.length], [6, body.length]),
  ]);
}

function cellXml(value, column, row) {
  const place = `${String.fromCharCode(65 + column)}${row + 1}`;
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowXml = (cells, row) =>
  `<row r="${row + 1}">${cells.map((value, at) => cellXml(value, at, row)).join('')}</row>`;

/** @param sheets by name: rows of texts and numbers, or the rows' own XML */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const each = (toXml) => names.map(toXml).join('');
  const sheetXml = (rows) =>
    `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`;
  const list = each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`);
  const links = each(
    (_, at) =>
      `<Relationship Id="r${at}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${at}.xml"/>`,
  );
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${list}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links}</Relationships>`,
    ...Object.fromEntries(names.map((name, at) => [`xl/worksheets/sheet${at}.xml`, sheetXml(sheets[name])])),
  });
}
