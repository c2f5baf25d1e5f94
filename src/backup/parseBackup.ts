import { InvalidFileError, type ParseResult } from './backup';
import { parseCsv, type CsvOptions } from './csvReader';
import { parseJsonBackup } from './jsonReader';

/** Recognizes the format from the content. Invalid content is a result, never an exception. */
export function parseBackup(text: string, options: CsvOptions): ParseResult {
  // trimStart also removes a byte-order mark.
  const content = text.trimStart();
  if (content === '') {
    return { status: 'refused', message: 'This file is empty.' };
  }
  try {
    return /^[{[]/.test(content)
      ? { status: 'parsed', backup: parseJsonBackup(content, options.today) }
      : parseCsv(text, options);
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return { status: 'refused', message: error.message };
    }
    throw error;
  }
}
