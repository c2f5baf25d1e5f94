import fc from 'fast-check';
import { buildEntries, buildEntry, buildSettings } from '../../test/builders';
import { createTestDevice, launchStore, TODAY } from '../../test/testDevice';
import { createExportFile } from '../backup/exportFile';
import { parseBackup } from '../backup/parseBackup';
import { addDays } from '../domain/dateKey';
import { normalizeNote } from '../domain/entry';
import { importBackup } from './importActions';

const HEADER = 'date,start,end,breakMin\n';

async function importText(device, text, conflictSource = 'phone') {
  const { backup } = parseBackup(text, { today: TODAY, settings: buildSettings() });
  return importBackup(await launchStore(device), {
    backup,
    conflictSource,
    settings: backup.settings,
  });
}

describe('round trip', () => {
  const noteFragment = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\n',
      '\t',
      ' ',
      '=',
      '+',
      '-',
      '@',
      "'",
      '😀',
      'שלום',
      'Büro',
      '\uFEFF',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const note = fc
    .array(noteFragment, { maxLength: 12 })
    .map(fragments => normalizeNote(fragments.join('')));
  const hours = fc
    .tuple(fc.nat(1439), fc.nat(2000), fc.nat(1439))
    .map(([startMin, length, breakSeed]) => {
      const endMin = Math.min(startMin + length + 1, 1440);
      return { startMin, endMin, breakMin: breakSeed % (endMin - startMin) };
    });
  const entry = fc
    .record({
      age: fc.nat(9000),
      hours: fc.option(hours),
      expectedMin: fc.integer({ min: 1, max: 1440 }),
      note,
    })
    .map(({ age, hours: times, ...fields }) =>
      buildEntry(`${addDays(TODAY, -age)} off`, { ...times, ...fields }),
    );
  const phone = fc.record({
    today: fc.constant(TODAY),
    settings: fc
      .integer({ min: -599_999, max: 599_999 })
      .map(startingBalanceMin => buildSettings({ startingBalanceMin })),
    entries: fc.array(entry, { minLength: 1 }).map(entries => buildEntries(...entries)),
  });

  const checkProperty = predicate =>
    fc.assert(fc.asyncProperty(phone, predicate), { seed: 1, numRuns: 200 });

  test('JSON restores every field on an empty phone', () =>
    checkProperty(async source => {
      const device = createTestDevice({ settings: null });
      await importText(device, createExportFile('json', source).text);
      expect(device.readRecord('settings')).toEqual(source.settings);
      expect(device.readRecord('entries')).toEqual(source.entries);
    }));

  test('CSV restores every column', () =>
    checkProperty(async source => {
      const device = createTestDevice();
      await importText(device, createExportFile('csv', source).text);
      const newMetadata = {
        id: expect.any(String),
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      };
      const expected = buildEntries(
        ...Object.values(source.entries).map(original => ({ ...original, ...newMetadata })),
      );
      expect(device.readRecord('entries')).toEqual(expected);
    }));

  test.each(['json', 'csv'])('importing %s twice writes nothing the second time', format =>
    checkProperty(async source => {
      const device = createTestDevice();
      const { text } = createExportFile(format, source);
      await importText(device, text, 'file');
      const setItem = jest.spyOn(device.storage, 'setItem');
      await importText(device, text, 'file');
      expect(setItem).not.toHaveBeenCalled();
    }),
  );
});

describe('merging', () => {
  const stored = buildEntry('2025-03-04 09:00-17:00/30', { note: 'On the phone' });
  const differingText = `${HEADER}2025-03-04,9:00,18:00,30`;

  test('keeping the phone’s day leaves it unchanged', async () => {
    const device = createTestDevice({ entries: buildEntries(stored) });
    await importText(device, differingText, 'phone');
    expect(device.readRecord('entries')).toEqual(buildEntries(stored));
  });

  test('a file without a note column replaces the hours and keeps the note', async () => {
    const device = createTestDevice({ entries: buildEntries(stored) });
    await importText(device, differingText, 'file');
    expect(device.readRecord('entries')[stored.date]).toMatchObject({
      id: stored.id,
      endMin: 1080,
      note: 'On the phone',
    });
  });

  test('days that the file lacks stay', async () => {
    const device = createTestDevice({ entries: buildEntries('2025-03-03 off') });
    await importText(device, differingText, 'file');
    expect(Object.keys(device.readRecord('entries'))).toEqual(['2025-03-03', '2025-03-04']);
  });

  test.each([
    ['2025-02-28', 'imported'],
    ['2025-02-27', 'failed'],
  ])('a free user replacing %s ends as %s', async (date, status) => {
    const device = createTestDevice({ entries: buildEntries(`${date} off`) });
    expect(await importText(device, `${HEADER}${date},9:00,18:00,30`, 'file')).toMatchObject({
      status,
    });
  });

  test('a failed write of the days leaves the settings unwritten', async () => {
    const device = createTestDevice({ settings: null });
    device.storage.failingWritePattern = /entries/;
    const outcome = await importText(
      device,
      JSON.stringify({ settings: buildSettings(), entries: [stored] }),
    );
    expect(outcome.message).toMatch(/^Nothing was imported/);
    expect(device.storage.items.size).toBe(0);
  });

  test('an entitlement in a file is ignored', async () => {
    const device = createTestDevice();
    await importText(
      device,
      JSON.stringify({ settings: null, entries: [stored], entitlement: { isPro: true } }),
    );
    expect(device.readRecord('entitlement')).toBeNull();
  });
});
