import { isEntitlement, type Entitlement } from '../domain/entitlement';
import type { EntryMap } from '../domain/entry';
import { isEntryMap } from '../domain/entryRules';
import { parseJson } from '../domain/json';
import { isSettings, type Settings } from '../domain/settings';
import type { KeyValueStorage } from './AppServices';

export interface Records {
  settings: Settings;
  entries: EntryMap;
  entitlement: Entitlement;
}

export type RecordKey = keyof Records;

export const RECORD_KEYS: readonly RecordKey[] = ['settings', 'entries', 'entitlement'];

/** Android stores a value above about 2 MB but cannot read it back. */
const MAX_RECORD_BYTE_COUNT = 1_900_000;

/** `corrupt`: the text is not a valid record. `unreadable`: the read itself rejected. */
export type RecordFault = { kind: 'corrupt'; rawText: string } | { kind: 'unreadable' };

/** Both fields are absent if the record was never stored. */
export interface LoadResult<Value> {
  value?: Value;
  fault?: RecordFault;
}

export class RecordSizeError extends Error {}

const RECORD_GUARDS: { [Key in RecordKey]: (value: unknown) => value is Records[Key] } = {
  settings: isSettings,
  entries: isEntryMap,
  entitlement: isEntitlement,
};

/** Never retries: on iOS a second read after a failed one resolves null, as for a missing record. */
export async function loadRecord<Key extends RecordKey>(
  storage: KeyValueStorage,
  key: Key,
): Promise<LoadResult<Records[Key]>> {
  let rawText: string | null;
  try {
    rawText = await storage.getItem(key);
  } catch {
    return { fault: { kind: 'unreadable' } };
  }
  if (rawText === null) {
    return {};
  }
  const value = parseJson(rawText);
  return RECORD_GUARDS[key](value) ? { value } : { fault: { kind: 'corrupt', rawText } };
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Throws RecordSizeError if `value` is above the size limit and larger than `previousValue`. */
export async function saveRecord<Key extends RecordKey>(
  storage: KeyValueStorage,
  key: Key,
  value: Records[Key],
  previousValue: Records[Key] | null,
): Promise<void> {
  const text = JSON.stringify(value);
  const byteCount = countUtf8Bytes(text);
  if (
    byteCount > MAX_RECORD_BYTE_COUNT &&
    byteCount > countUtf8Bytes(JSON.stringify(previousValue))
  ) {
    throw new RecordSizeError(
      `Record "${key}" has ${byteCount} bytes; the limit is ${MAX_RECORD_BYTE_COUNT}`,
    );
  }
  await storage.setItem(key, text);
}

/** Keeps the text of a corrupt record under a timestamped key, so that `key` can be rewritten. */
export function archiveRawText(
  storage: KeyValueStorage,
  key: RecordKey,
  rawText: string,
  timestamp: string,
): Promise<void> {
  return storage.setItem(`${key}.corrupt.${timestamp}`, rawText);
}
