import Papa from 'papaparse';
import { formatInteger } from '../domain/countFormat';
import { InvalidFileError } from './backup';
import { CSV_COLUMNS, type CsvColumn } from './csvFormat';
import { assertDayCount, NOT_UTF8_MESSAGE, UNRELATED_FILE_MESSAGE } from './importLimits';

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: readonly CsvColumn[] = ['date', 'start', 'end', 'breakMin'];
/** The header must be within this many rows and characters of the top. */
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 65_536;
/** Bounds the work for a file of empty rows. */
const MAX_ROW_COUNT = 100_000;

const COLUMNS_BY_NAME = new Map(CSV_COLUMNS.map(column => [column.toLowerCase(), column]));

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** A column that the file lacks is ''. Every cell but the note is trimmed. */
  cells: Record<CsvColumn, string>;
}

export interface CsvTable {
  columns: readonly (CsvColumn | undefined)[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  /** Undefined for a column that the importer ignores. */
  columns: (CsvColumn | undefined)[];
  requiredCount: number;
  /** Every delimiter is followed by a space, as people type lists. */
  isPadded: boolean;
}

function matchColumn(cellText: string): CsvColumn | undefined {
  return COLUMNS_BY_NAME.get(cellText.toLowerCase().replace(/[\s_()-]/g, ''));
}

/** Finds the row, and the delimiter, that yields the most required column names. */
function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const columns = cells.map(matchColumn);
      const requiredCount = REQUIRED_COLUMNS.filter(column => columns.includes(column)).length;
      if (requiredCount > (best?.requiredCount ?? 1)) {
        const isPadded = cells.slice(1).every(cellText => cellText.startsWith(' '));
        best = { delimiter, rowIndex, columns, requiredCount, isPadded };
      }
      if (requiredCount === REQUIRED_COLUMNS.length) {
        return best;
      }
    }
  }
  return best;
}

function readHeader(text: string): Header {
  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  if (!header) {
    // UTF-16 without a byte-order mark, and many binary formats, decode as UTF-8 with NULs.
    throw new InvalidFileError(text.includes('\0') ? NOT_UTF8_MESSAGE : UNRELATED_FILE_MESSAGE);
  }
  const { columns, rowIndex } = header;
  const missingColumns = REQUIRED_COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new InvalidFileError(
      `Row ${rowIndex + 1}: The header has no column named ${missingColumns.join(' or ')}.`,
    );
  }
  const repeatedColumn = CSV_COLUMNS.find(
    column => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn !== undefined) {
    throw new InvalidFileError(
      `Row ${rowIndex + 1}: The header has two columns named ${repeatedColumn}.`,
    );
  }
  return header;
}

/** Papa recognizes a quoted cell only directly after the delimiter. */
function removePadding(text: string, delimiter: string): string {
  const pattern = new RegExp(`"[^"]*"|${delimiter} +`, 'g');
  return text.replace(pattern, match => (match.startsWith('"') ? match : delimiter));
}

function isBlank(cellText: string): boolean {
  return cellText.trim() === '';
}

/**
 * An export that was cut off ends in a row with too few cells, whose last number may have lost
 * digits. Typed files often omit trailing cells, but they have no diffMin column.
 */
function assertLastRowComplete(records: string[][], { columns }: Header): void {
  const lastRecord = records.at(-1) ?? [];
  if (
    columns.includes('diffMin') &&
    lastRecord.length < columns.length &&
    !lastRecord.every(isBlank)
  ) {
    throw new InvalidFileError(
      `Row ${records.length}: It ends after ${lastRecord.length} of ${columns.length} columns. The file may be cut off.`,
    );
  }
}

function parseRecords(text: string, header: Header): { records: string[][]; lineBreak: string } {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    preview: MAX_ROW_COUNT,
  });
  if (meta.truncated) {
    throw new InvalidFileError(`This file has more than ${formatInteger(MAX_ROW_COUNT)} rows.`);
  }
  const [error] = errors;
  if (error) {
    const cause =
      error.code === 'MissingQuotes'
        ? 'A quotation mark is never closed. The file may be cut off.'
        : 'A quotation mark inside quoted text must be doubled.';
    throw new InvalidFileError(`Row ${(error.row ?? 0) + 1}: ${cause}`);
  }
  assertLastRowComplete(data, header);
  return { records: data, lineBreak: meta.linebreak };
}

function createRow(
  record: string[],
  rowNumber: number,
  { columns }: Header,
  lineBreak: string,
): CsvRow {
  if (!record.slice(columns.length).every(isBlank)) {
    throw new InvalidFileError(
      `Row ${rowNumber}: It has more columns than the header. Put quotation marks around a note that contains a comma or semicolon.`,
    );
  }
  const readCell = (column: CsvColumn) => record[columns.indexOf(column)] ?? '';
  return {
    rowNumber,
    cells: {
      date: readCell('date').trim(),
      start: readCell('start').trim(),
      end: readCell('end').trim(),
      breakMin: readCell('breakMin').trim(),
      workedMin: readCell('workedMin').trim(),
      expectedMin: readCell('expectedMin').trim(),
      diffMin: readCell('diffMin').trim(),
      note: readCell('note').replaceAll(lineBreak, '\n'),
    },
  };
}

/** Resolves the CSV syntax and the header. It does not interpret the cells. */
export function readCsvTable(fileText: string): CsvTable {
  // Papa splits on one line ending, and rows added by hand often use the other.
  const text = fileText.replaceAll('\r\n', '\n');
  const header = readHeader(text);
  const unpaddedText = header.isPadded ? removePadding(text, header.delimiter) : text;
  const { records, lineBreak } = parseRecords(unpaddedText, header);
  const rows: CsvRow[] = [];
  records.forEach((record, index) => {
    if (index > header.rowIndex && !record.every(isBlank)) {
      rows.push(createRow(record, index + 1, header, lineBreak));
      assertDayCount(rows.length);
    }
  });
  return { columns: header.columns, rows };
}
