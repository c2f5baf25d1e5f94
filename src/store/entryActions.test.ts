import { createSampleEntries } from '../../dev/sampleData';
import { buildEntries, buildEntry } from '../../test/builders';
import { createTestDevice, launchStore, TODAY } from '../../test/testDevice';
import { deleteEntry, logDefaultDay, saveEntry, undoChange } from './entryActions';
import { exportData } from './fileActions';

async function setUp(options) {
  const device = createTestDevice(options);
  return { device, store: await launchStore(device) };
}

test('a double tap creates one entry and one toast', async () => {
  const { device, store } = await setUp();
  const toasts = new Set();
  store.subscribe(({ toast }) => toast && toasts.add(toast));
  await Promise.all([logDefaultDay(store), logDefaultDay(store)]);
  expect(Object.keys(device.readRecord('entries'))).toEqual([TODAY]);
  expect(toasts.size).toBe(1);
});

test('logging uses the date at the time of the tap', async () => {
  const { device, store } = await setUp();
  device.today = '2025-03-14';
  await logDefaultDay(store);
  expect(Object.keys(device.readRecord('entries'))).toEqual(['2025-03-14']);
});

test('concurrent saves are both stored', async () => {
  const { device, store } = await setUp();
  await Promise.all(
    ['2025-03-10 off', '2025-03-11 off'].map(day => saveEntry(store, buildEntry(day), TODAY)),
  );
  expect(Object.keys(device.readRecord('entries'))).toHaveLength(2);
});

test('an edit keeps the id and the creation time', async () => {
  const entry = buildEntry(`${TODAY} 09:00-17:00/30`);
  const { device, store } = await setUp({ entries: buildEntries(entry) });
  await saveEntry(store, { ...entry, note: 'Edited' }, TODAY);
  expect(device.readRecord('entries')[TODAY]).toEqual({
    ...entry,
    note: 'Edited',
    updatedAt: `${TODAY}T12:00:00.000Z`,
  });
});

test.each([
  ['2025-02-28 off', true],
  ['2025-02-27 off', false],
  ['2025-03-14 off', false],
  ['2025-03-12 09:00-08:00/0', false],
])('a free user saving %s succeeds: %s', async (description, expected) => {
  const { store } = await setUp();
  expect(await saveEntry(store, buildEntry(description), TODAY)).toBe(expected);
});

test.each([
  ['2025-02-28', true],
  ['2025-02-27', false],
])('a free user deleting %s succeeds: %s', async (date, expected) => {
  const { store } = await setUp({ entries: buildEntries(`${date} off`) });
  expect(await deleteEntry(store, date, TODAY)).toBe(expected);
});

test('a free user cannot export', async () => {
  const { device, store } = await setUp({ entries: buildEntries(`${TODAY} off`) });
  await exportData(store, 'json');
  expect(device.files.writeExportFile).not.toHaveBeenCalled();
});

describe('Undo of a deletion', () => {
  const entries = buildEntries(buildEntry(`${TODAY} 08:00-19:00/45`, { note: 'Original' }));

  async function deleteToday() {
    const context = await setUp({ entries });
    await deleteEntry(context.store, TODAY, TODAY);
    return { ...context, undoOffer: context.store.getState().toast.undoOffer };
  }

  test('restores the exact record', async () => {
    const { device, store, undoOffer } = await deleteToday();
    await undoChange(store, undoOffer);
    expect(device.readRecord('entries')).toEqual(entries);
  });

  test('is withdrawn by a later write to that date', async () => {
    const { store } = await deleteToday();
    await saveEntry(store, buildEntry(`${TODAY} off`), TODAY);
    expect(store.getState().toast).toBeNull();
  });

  test('leaves a day that was logged again', async () => {
    const { device, store, undoOffer } = await deleteToday();
    await logDefaultDay(store);
    await undoChange(store, undoOffer);
    expect(device.readRecord('entries')[TODAY].note).toBeNull();
  });
});

describe('size limit', () => {
  test('a write that grows the record past the limit is refused', async () => {
    const { store } = await setUp({ entries: createSampleEntries(8300, '2025-03-12') });
    await logDefaultDay(store);
    expect(store.getState().toast.message).toMatch(/no room for more days/);
  });

  test('the limit counts UTF-8 bytes, not characters', async () => {
    const entries = Object.values(createSampleEntries(2400, '2025-03-12')).map(entry => ({
      ...entry,
      note: '語'.repeat(200),
    }));
    const { store } = await setUp({ entries: buildEntries(...entries) });
    expect(await logDefaultDay(store)).toBe(false);
  });

  test('deleting works above the limit', async () => {
    const entries = createSampleEntries(8300, '2025-03-12');
    const { store } = await setUp({ entries });
    expect(await deleteEntry(store, Object.keys(entries).at(-1), TODAY)).toBe(true);
  });
});
