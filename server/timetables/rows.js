// A file's bytes as rows of text, each { number, cells }.
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { DAY_MIN, formatClockTime, MAX_TIMETABLE_DAYS, parseClockTime } from '../../core/timetable.js';
import { plainText } from '../../core/typed.js';

const MAX_ROWS = 2 * MAX_TIMETABLE_DAYS;
const MAX_COLUMNS = 64;
const MAX_CELL_LENGTH = 200;
const SAMPLE_LENGTH = 20_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

export const isTime = (cell) => !Number.isNaN(parseClockTime(cell));
export const isDay = (cells) => cells.filter(isTime).length >= PRAYERS.length;

export function holdsTimes(rows, column) {
  return rows.filter(({ cells }) => isTime(cells[column] ?? '')).length >= rows.length / 2;
}

function cellText(value) {
  if (value instanceof Date) {
    const [date, time] = new Date(value.getTime() + 500).toISOString().slice(0, 16).split('T');
    return time === '00:00' && date > '2000' ? date : time;
  }
  const text = plainText(
    String(value ?? '')
      .slice(0, MAX_CELL_LENGTH)
      .normalize('NFKC'),
  );
  // A spreadsheet's own numbers for a time and a date, in a cell that has lost its format.
  if (/^0[.,]\d{3,}$/.test(text)) return formatClockTime(Math.round(text.replace(',', '.') * DAY_MIN));
  if (/^[45]\d{4}$/.test(text)) return cellText(new Date(EXCEL_EPOCH_MS + text * DAY_MIN * 60_000));
  // Quotes, a footnote's star, or a zone as in "05:58 (BST)".
  return text.replace(/^["']|["*]+$|(?<=\d)\s*\([\w+-]+\)$/g, '').replace(/\s+/g, ' ');
}

/** Text copied from a page or a PDF has only spaces. Each time is a cell, and the rest of the line is the first. */
function splitAtSpaces(text) {
  const lines = text.split('\n').map((line) => line.trim().split(/\s+(?!\s|[ap]\.?m\b|[صم](?:\s|$))/i));
  const firstDay = lines.find(isDay) ?? [''];
  const timeCount = firstDay.filter(isTime).length;
  return lines.map((words) => {
    const isHeader = !/\d/.test(words.join()) && [1, 2].includes(words.length - timeCount);
    const isOverTime = (at) => (isTime(firstDay[0]) ? at < timeCount : at >= words.length - timeCount);
    const isColumn = (word, at) => (isHeader ? isOverTime(at) : isTime(word));
    return [words.filter((word, at) => !isColumn(word, at)).join(' '), ...words.filter(isColumn)];
  });
}

const splitAt = (delimiter, quoteChar) => (text) => Papa.parse(text, { delimiter, quoteChar }).data;
// Between tabs, a lone quote is a ditto mark.
const SPLITTERS = [
  splitAt(','),
  splitAt(';'),
  splitAt('\t', '\0'),
  splitAt('|'),
  splitAt('،'),
  splitAtSpaces,
];

/** By the separator that yields the most times. Papa Parse's own guess is misled by title rows. */
function splitText(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const counts = SPLITTERS.map((split) => split(sample).filter((cells) => isDay(cells.map(cellText))).length);
  return SPLITTERS[counts.indexOf(Math.max(...counts))](text);
}

/** A spreadsheet takes the times 4.30 and 5.00 for the numbers 4.3 and 5. */
function restoreZeros(rows) {
  const isDotted = Array.from({ length: MAX_COLUMNS }, (_, at) =>
    rows.some(({ cells }) => /^\d\d?[.,]\d\d$/.test(cells[at])),
  );
  const restored = (cell, at) =>
    isDotted[at] && /^\d\d?([.,]\d)?$/.test(cell)
      ? Number(cell.replace(',', '.')).toFixed(2)
      : cell.replace(/\.0$/, '');
  return rows.map(({ number, cells }) => ({ number, cells: cells.map(restored) }));
}

function numbered(grid) {
  const rows = [];
  for (const [index, values] of grid.entries()) {
    const cells = values.some(Boolean) ? values.slice(0, MAX_COLUMNS).map(cellText) : [];
    if (cells.some(Boolean)) rows.push({ number: index + 1, cells });
    if (rows.length > MAX_ROWS) throw new Refusal('timetable_too_large');
  }
  return restoreZeros(rows);
}

/** Empty rows are left out. A workbook's sheets follow one another, each under its name, which may be its month. */
export async function readRows(bytes) {
  if (bytes.toString('latin1', 0, 4) !== 'PK\x03\x04')
    return numbered(splitText(new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n')));
  const sheets = await readXlsxFile(bytes).catch(() => {
    throw new Refusal('timetable_unreadable');
  });
  return sheets.flatMap(({ sheet, data }) => [{ number: 0, cells: [cellText(sheet)] }, ...numbered(data)]);
}
