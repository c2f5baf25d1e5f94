import { normalizeEndMin } from '../domain/clockTime';
import type { DateKey } from '../domain/dateKey';
import { DAY_OFF_TIMES, type EntryValues } from '../domain/entry';
import { validateEntryValues, type Violation } from '../domain/entryRules';
import { getExpectedMin, type SettingsValues } from '../domain/settings';
import { InvalidFileError, type DateOrder, type ParseResult } from './backup';
import { collectDays, type LocatedDay } from './collectDays';
import { parseMinutesCell, parseTimeCell } from './csvCells';
import { detectDateOrder, isDateInAnyOrder, parseDateCell } from './csvDates';
import { CSV_COLUMNS, unescapeNote, type CsvColumn } from './csvFormat';
import { readCsvTable, type CsvRow } from './csvTable';

const MAX_QUOTED_LENGTH = 30;

const COLUMNS_BY_FIELD: Partial<Record<Violation['field'], CsvColumn>> = {
  startMin: 'start',
  endMin: 'end',
};

export interface CsvOptions {
  today: DateKey;
  /** Supplies the expected time of rows that state none. */
  settings: SettingsValues;
  /** The user's answer to a previous `ambiguous-dates` result. */
  dateOrder?: DateOrder;
}

function createCellError(row: CsvRow, column: string, cause: string): InvalidFileError {
  return new InvalidFileError(`Row ${row.rowNumber}, column ${column}: ${cause}.`);
}

function quoteCell(cellText: string): string {
  const isLong = cellText.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${cellText.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : cellText}”`;
}

function readCell<Value>(
  row: CsvRow,
  column: CsvColumn,
  parseCell: (cellText: string) => Value | null,
  expectedForm: string,
): Value {
  const cellText = row.cells[column];
  const value = parseCell(cellText);
  if (value === null) {
    const cause =
      cellText === ''
        ? `It is empty, but needs ${expectedForm}`
        : `${quoteCell(cellText)} is not ${expectedForm}`;
    throw createCellError(row, column, cause);
  }
  return value;
}

function readDate(row: CsvRow, order: DateOrder): DateKey {
  const date = parseDateCell(row.cells.date, order);
  if (date === null && isDateInAnyOrder(row.cells.date)) {
    throw createCellError(
      row,
      'date',
      `${quoteCell(row.cells.date)} has day and month in another order than the other rows`,
    );
  }
  return readCell(row, 'date', () => date, 'a real date such as 2025-03-04');
}

function readTime(row: CsvRow, column: CsvColumn): number {
  return readCell(row, column, parseTimeCell, 'a time such as 09:00');
}

/** Returns null for an empty cell. */
function readMinutes(row: CsvRow, column: CsvColumn): number | null {
  return row.cells[column] === ''
    ? null
    : readCell(row, column, parseMinutesCell, 'a whole number of minutes');
}

function readTimes(row: CsvRow): Pick<EntryValues, 'startMin' | 'endMin'> {
  if (row.cells.start !== '' || row.cells.end !== '') {
    return { startMin: readTime(row, 'start'), endMin: normalizeEndMin(readTime(row, 'end')) };
  }
  if (readMinutes(row, 'workedMin') !== 0 || row.cells.expectedMin === '') {
    throw createCellError(
      row,
      'start',
      'Start and end are empty. For a flex day off, set workedMin to 0 and fill in expectedMin',
    );
  }
  return DAY_OFF_TIMES;
}

function readValues(row: CsvRow, date: DateKey, settings: SettingsValues): EntryValues {
  const { startMin, endMin } = readTimes(row);
  const values = {
    date,
    startMin,
    endMin,
    breakMin: readMinutes(row, 'breakMin') ?? 0,
    expectedMin: readMinutes(row, 'expectedMin') ?? getExpectedMin(settings, date),
    note: row.cells.note === '' ? null : unescapeNote(row.cells.note),
  };
  const violation = validateEntryValues(values);
  if (violation) {
    throw createCellError(
      row,
      COLUMNS_BY_FIELD[violation.field] ?? violation.field,
      violation.message,
    );
  }
  return values;
}

function hasOnlyDate({ cells }: CsvRow): boolean {
  return CSV_COLUMNS.every(column => column === 'date' || cells[column].trim() === '');
}

export function parseCsv(text: string, { today, settings, dateOrder }: CsvOptions): ParseResult {
  const { columns, rows } = readCsvTable(text);
  const order = dateOrder ?? detectDateOrder(rows.map(row => row.cells.date));
  if (typeof order !== 'string') {
    return { status: 'ambiguous-dates', ambiguity: order };
  }
  const locatedDays: LocatedDay[] = [];
  for (const row of rows) {
    const date = readDate(row, order);
    if (!hasOnlyDate(row)) {
      locatedDays.push({
        location: `Row ${row.rowNumber}, column date`,
        day: { values: readValues(row, date, settings) },
      });
    }
  }
  if (locatedDays.length === 0) {
    throw new InvalidFileError('This file has a header but no logged days.');
  }
  return {
    status: 'parsed',
    backup: {
      format: 'csv',
      settings: null,
      days: collectDays(locatedDays, today),
      hasNotes: columns.includes('note'),
      skippedRowCount: rows.length - locatedDays.length,
    },
  };
}
