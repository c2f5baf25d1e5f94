import { buildEntries, buildEntry } from '../../test/builders';
import { getWorkedMin, normalizeNote } from './entry';
import { isEntryMap, validateEntry } from './entryRules';
import { salvageEntries } from './salvage';

const ENTRY = buildEntry('2025-03-04 09:00-10:00/0');

test.each([
  [{ breakMin: 75 }, 'breakMin'],
  [{ breakMin: 60 }, 'breakMin'],
  [{ breakMin: 59 }, undefined],
  [{ breakMin: -1 }, 'breakMin'],
  [{ breakMin: 0.5 }, 'breakMin'],
  [{ breakMin: '30' }, 'breakMin'],
  [{ endMin: 540 }, 'endMin'],
  [{ endMin: 1441 }, 'endMin'],
  [{ startMin: 0, endMin: 1440 }, undefined],
  [{ startMin: 1440 }, 'startMin'],
  [{ startMin: null }, 'startMin'],
  [{ expectedMin: 1441 }, 'expectedMin'],
  [{ startMin: null, endMin: null }, undefined],
  [{ startMin: null, endMin: null, breakMin: 5 }, 'breakMin'],
  [{ startMin: null, endMin: null, expectedMin: 0 }, 'expectedMin'],
  [{ note: 7 }, 'note'],
  [{ id: undefined }, 'id'],
])('09:00–10:00 with %j violates %s', (overrides, expectedField) => {
  expect(validateEntry({ ...ENTRY, ...overrides })?.field).toBe(expectedField);
});

test('an emoji counts as one character of a note', () => {
  expect(validateEntry({ ...ENTRY, note: '😀'.repeat(200) })).toBeNull();
});

test.each([
  ['2025-03-04 09:00-10:00/59', 1],
  ['2021-10-31 00:00-24:00/0', 1440],
  ['2025-03-30 01:00-04:00/0', 180],
  ['2025-03-07 off', 0],
])('%s is %i worked minutes', (description, expectedMin) => {
  expect(getWorkedMin(buildEntry(description))).toBe(expectedMin);
});

test.each([
  ['  ', null],
  [' a\r\nb ', 'a\nb'],
  ['a\uD83D', 'a\uFFFD'],
])('the typed note %j is stored as %j', (text, expected) => {
  expect(normalizeNote(text)).toBe(expected);
});

test.each([[[]], [null], [{ '2025-03-05': ENTRY }], [{ '2025-03-04': null }]])(
  '%j is not an entry map',
  value => {
    expect(isEntryMap(value)).toBe(false);
  },
);

describe('salvageEntries', () => {
  const first = buildEntry('2025-03-03 09:00-17:00/30', { note: 'a "}" and \\ {' });
  const last = buildEntry('2025-03-05 off');
  const text = JSON.stringify(buildEntries(first, ENTRY, last));

  test('keeps the entries before a truncation', () => {
    expect(salvageEntries(text.slice(0, -10))).toEqual(buildEntries(first, ENTRY));
  });

  test('continues after a damaged entry', () => {
    expect(salvageEntries(text.replace('"id-2025-03-04"', '"id-'))).toEqual(
      buildEntries(first, last),
    );
  });

  test('a lost quotation mark does not swallow the entries up to a later brace', () => {
    const braced = { ...last, note: '}' };
    const damagedText = JSON.stringify(buildEntries('2025-03-03 off', ENTRY, braced)).replace(
      '"id-2025-03-03"',
      '"id-',
    );
    expect(salvageEntries(damagedText)).toEqual(buildEntries(ENTRY, braced));
  });

  test('drops an entry that violates a rule', () => {
    expect(salvageEntries(text.replace('"endMin":600', '"endMin":1'))).toEqual(
      buildEntries(first, last),
    );
  });
});
