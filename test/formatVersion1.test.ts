// Files that version 1.0.0 stored or exported. Never edit them: every later release must open them.
import { readFileSync } from 'node:fs';
import { createExportFile } from '../src/backup/exportFile';
import { parseBackup } from '../src/backup/parseBackup';
import { getBalanceMin } from '../src/domain/balance';
import { INITIAL_SETTINGS } from '../src/domain/settings';
import { createTestDevice, launchStore, TODAY } from './testDevice';

const readFixture = name => readFileSync(`${__dirname}/fixtures/v1/${name}`, 'utf8');

const RECORDS = JSON.parse(readFixture('records.json'));
const ENTRIES = Object.values(JSON.parse(RECORDS.entries));

function parseFixture(name) {
  return parseBackup(readFixture(name), { today: TODAY, settings: INITIAL_SETTINGS }).backup;
}

async function loadState() {
  const store = await launchStore(createTestDevice({ ...RECORDS, billingMode: 'offline' }));
  return store.getState();
}

test.each(['settings', 'entries', 'entitlement'])('the stored %s record loads whole', async key => {
  expect((await loadState())[key]).toEqual(JSON.parse(RECORDS[key]));
});

test('the stored records give their balance', async () => {
  const { settings, entries } = await loadState();
  expect(getBalanceMin(settings.startingBalanceMin, entries)).toBe(-181);
});

test('the JSON export imports whole', () => {
  const { settings, days } = parseFixture('export.json');
  expect(settings).toEqual(JSON.parse(RECORDS.settings));
  expect(days.map(day => ({ ...day.metadata, ...day.values }))).toEqual(ENTRIES);
});

test.each(['export.csv', 'export-saved-by-libreoffice.csv'])('%s imports whole', name => {
  const expected = ENTRIES.map(entry => ({
    ...entry,
    id: undefined,
    createdAt: undefined,
    updatedAt: undefined,
  }));
  expect(parseFixture(name).days.map(day => day.values)).toEqual(expected);
});

test.each(['json', 'csv'])('a %s export still has the version 1 bytes', async format => {
  expect(createExportFile(format, await loadState()).text).toBe(readFixture(`export.${format}`));
});
