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
const FORMULA_PATTERN = /^[=+\-@\t\r']/;

/** Whole notes such as 007, 1/2, 12:30 or TRUE, which a spreadsheet converts even when quoted. */
const VALUE_PATTERN = /^(?:(?=\D*\d)[\d .,:/%$€£()-]+(?:e[+-]?\d+|[ap]m)?|true|false)$/i;

function needsEscape(note: string): boolean {
  return FORMULA_PATTERN.test(note) || VALUE_PATTERN.test(note);
}

/** A leading apostrophe keeps the note text in a spreadsheet. */
export function escapeNote(note: string): string {
  return needsEscape(note) ? `'${note}` : note;
}

/** Removes only an apostrophe that escapeNote would have added, so "'til late" stays intact. */
export function unescapeNote(cellText: string): string {
  const remainder = cellText.slice(1);
  return cellText.startsWith("'") && needsEscape(remainder) ? remainder : cellText;
}
