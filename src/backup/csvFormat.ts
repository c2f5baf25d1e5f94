export const CSV_COLUMNS = [
  'date',
  'start',
  'end',
  'breakMin',
  'workedMin',
  'expectedMin',
  'diffMin',
  'note',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

/** Without it Excel decodes the file with a legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Characters that start a spreadsheet formula, and the apostrophe that escapes them. */
const ESCAPED_PREFIX_PATTERN = /^[=+\-@\t\r']/;

export function escapeFormula(note: string): string {
  return ESCAPED_PREFIX_PATTERN.test(note) ? `'${note}` : note;
}

/** Removes only an apostrophe that escapeFormula would have added, so "'til late" stays intact. */
export function unescapeFormula(cellText: string): string {
  const remainder = cellText.slice(1);
  return cellText.startsWith("'") && ESCAPED_PREFIX_PATTERN.test(remainder) ? remainder : cellText;
}
