import { buildEntries, buildEntry } from '../../test/builders';
import { createTestDevice, launchStore, TODAY } from '../../test/testDevice';
import { logDefaultDay, saveEntry } from './entryActions';
import { recoverRecord } from './recoveryActions';
import { updateSettings } from './settingsActions';

const ARCHIVE_SUFFIX = `.corrupt.${TODAY}T12:00:00.000Z`;

test.each(['{"2025-03-04":{"id"', '', 'null', '[]', '{"2025-03-04":{}}'])(
  'the entries text %j is never overwritten',
  async entries => {
    const device = createTestDevice({ entries });
    await logDefaultDay(await launchStore(device));
    expect(device.storage.items.get('entries')).toBe(entries);
  },
);

test('corrupt settings are never overwritten', async () => {
  const device = createTestDevice({ settings: '{"defaultStart"' });
  await updateSettings(await launchStore(device), current => current);
  expect(device.storage.items.get('settings')).toBe('{"defaultStart"');
});

test.each(['settings', 'entries', 'entitlement'])(
  'a rejected read of %s blocks every write',
  async key => {
    const device = createTestDevice({ billingMode: 'owned' });
    device.storage.failingReadKeys = [key];
    const setItem = jest.spyOn(device.storage, 'setItem');
    const store = await launchStore(device);
    await saveEntry(store, buildEntry(`${TODAY} off`), TODAY);
    await updateSettings(store, current => current);
    expect(setItem).not.toHaveBeenCalled();
  },
);

test('a rejected read is not retried', async () => {
  const device = createTestDevice();
  device.storage.failingReadKeys = ['entries'];
  const getItem = jest.spyOn(device.storage, 'getItem');
  await launchStore(device);
  expect(getItem.mock.calls.filter(([key]) => key === 'entries')).toHaveLength(1);
});

test('recovery archives the raw text under a timestamped key', async () => {
  const device = createTestDevice({ entries: '{"20' });
  await recoverRecord(await launchStore(device), 'entries');
  expect(device.storage.items.get(`entries${ARCHIVE_SUFFIX}`)).toBe('{"20');
});

test('recovery changes nothing if the archive cannot be written', async () => {
  const device = createTestDevice({ entries: '{"20' });
  device.storage.failingWritePattern = /corrupt/;
  await recoverRecord(await launchStore(device), 'entries');
  expect(device.storage.items.get('entries')).toBe('{"20');
});

test('recovering the settings returns to the first run and keeps the days', async () => {
  const entries = buildEntries(`${TODAY} off`);
  const device = createTestDevice({ settings: '{', entries });
  await recoverRecord(await launchStore(device), 'settings');
  expect((await launchStore(device)).getState()).toMatchObject({
    settings: null,
    entries,
    toast: null,
  });
});

test('a corrupt entitlement is archived and rebuilt from the store', async () => {
  const device = createTestDevice({ entitlement: '{"isPro', billingMode: 'owned' });
  await launchStore(device);
  expect(device.storage.items.get(`entitlement${ARCHIVE_SUFFIX}`)).toBe('{"isPro');
  expect(device.readRecord('entitlement').isPro).toBe(true);
});

test('a corrupt entitlement does not block logging', async () => {
  const device = createTestDevice({ entitlement: '{"isPro', billingMode: 'offline' });
  expect(await logDefaultDay(await launchStore(device))).toBe(true);
});

test('old export files are removed at launch', async () => {
  const device = createTestDevice();
  await launchStore(device);
  expect(device.files.removeExportFiles).toHaveBeenCalledTimes(1);
});
