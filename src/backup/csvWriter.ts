import Papa from 'papaparse';
import { serializeClockTime } from '../domain/clockTime';
import { getDiffMin, getWorkedMin, type DayEntry } from '../domain/entry';
import { BYTE_ORDER_MARK, CSV_COLUMNS, escapeNote } from './csvFormat';

const RECORD_END = '\r\n';
const QUOTED_COLUMNS = CSV_COLUMNS.map(column => column === 'note');

/** Papa writes null as an empty, unquoted field. */
function createRow(entry: DayEntry): (string | number | null)[] {
  return [
    entry.date,
    entry.startMin === null ? null : serializeClockTime(entry.startMin),
    entry.endMin === null ? null : serializeClockTime(entry.endMin),
    entry.breakMin,
    getWorkedMin(entry),
    entry.expectedMin,
    getDiffMin(entry),
    entry.note === null ? null : escapeNote(entry.note.toWellFormed()),
  ];
}

export function serializeCsv(entries: readonly DayEntry[]): string {
  const header = BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + RECORD_END;
  if (entries.length === 0) {
    return header;
  }
  return (
    header +
    Papa.unparse(entries.map(createRow), { quotes: QUOTED_COLUMNS, newline: RECORD_END }) +
    RECORD_END
  );
}
