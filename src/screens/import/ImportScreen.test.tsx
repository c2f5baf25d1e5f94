import { screen } from '@testing-library/react-native';
import {
  fillField,
  getBalance,
  getControl,
  importText,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/appDriver';
import { buildEntries, buildSettings } from '../../../test/builders';
import { TODAY } from '../../../test/testDevice';
import { createExportFile } from '../../backup/exportFile';

const OLD_PHONE = {
  today: TODAY,
  settings: buildSettings({ startingBalanceMin: 120, defaultStart: '08:45' }),
  entries: buildEntries('2025-03-04 09:00-18:15/30'),
};
const JSON_TEXT = createExportFile('json', OLD_PHONE).text;
const CSV_TEXT = createExportFile('csv', OLD_PHONE).text;
const HEADER = 'date,start,end,breakMin\n';

async function openPreview(text, options) {
  const device = await renderApp(options);
  await importText(device, text);
  return device;
}

test('JSON restores days and starting balance on a fresh install, offline and without Pro', async () => {
  await openPreview(JSON_TEXT, { settings: null, billingMode: 'offline' });
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent('+3h 15m');
});

test('the preview shows the resulting balance and stores nothing', async () => {
  const device = await openPreview(JSON_TEXT, { settings: null });
  expect(screen.getByLabelText('After import, 3 hours 15 minutes ahead')).toBeVisible();
  expect(device.storage.items.size).toBe(0);
});

test('differing settings must be chosen before the import', async () => {
  await openPreview(JSON_TEXT, { entries: buildEntries(`${TODAY} 09:00-17:00/30`) });
  expect(getControl(/^This phone: \+0h 00m/, 'radio')).not.toBeChecked();
  expect(getControl(/^The file: \+2h 00m/, 'radio')).not.toBeChecked();
  expect(getControl('Import')).toBeDisabled();
});

test.each([
  [/^This phone/, '+1h 15m'],
  [/^The file/, '+3h 15m'],
])('choosing %s gives the balance %s', async (option, expectedBalance) => {
  await openPreview(JSON_TEXT);
  await pressControl(option, 'radio');
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent(expectedBalance);
});

test('the Settings form shows imported default hours', async () => {
  await openPreview(JSON_TEXT);
  await pressControl(/^The file/, 'radio');
  await pressControl('Import');
  await pressControl('Close');
  expect(screen.getByText('08:45')).toBeVisible();
});

test('CSV on a fresh install asks for default hours, then offers the starting balance', async () => {
  await openPreview(CSV_TEXT, { settings: null });
  await pressControl('Continue');
  await pressControl(/^Starting balance/);
  await fillField('Starting balance, hours', '2');
  await pressControl('Save');
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent('+3h 15m');
});

test('the default hours entered for a CSV supply its expected time', async () => {
  await openPreview(`${HEADER}2025-03-04,9:00,17:00,0`, { settings: null });
  await fillField('End', '15:30');
  await pressControl('Continue');
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent('+2h 00m');
});

test('ambiguous dates are read as the user answers', async () => {
  const device = await openPreview(`${HEADER}3/2/2025,9:00,17:00,30`);
  await pressControl(/^2 Mar 2025/, 'radio');
  await pressControl('Continue');
  await pressControl('Import');
  expect(Object.keys(device.readRecord('entries'))).toEqual(['2025-03-02']);
});

test('the preview counts new, identical and differing days, and skipped rows', async () => {
  const entries = buildEntries('2025-03-03 09:00-17:00/30', '2025-03-04 09:00-17:00/30');
  const rows =
    '2025-03-03,9:00,17:00,30\n2025-03-04,9:00,18:00,30\n2025-03-05,9:00,17:00,30\n2025-03-06,9:00,17:00,30\n2025-03-07';
  await openPreview(HEADER + rows, { entries });
  expect(screen.getAllByLabelText(/^(New, 2|Identical, 1|Different, 1)$/)).toHaveLength(3);
  expect(screen.getByText('1 row with only a date skipped')).toBeVisible();
});

test('replacing a day outside the free window goes through Upgrade', async () => {
  await openPreview(`${HEADER}2025-02-27,9:00,18:00,30`, {
    entries: buildEntries('2025-02-27 09:00-17:00/30'),
  });
  await pressControl(/^Take the file/, 'radio');
  await pressControl('Upgrade to replace them');
  await pressControl('Buy');
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent('+1h 00m');
});

test('a file that matches the phone has nothing to import', async () => {
  await openPreview(JSON_TEXT, OLD_PHONE);
  expect(screen.getByText(/^Nothing to import/)).toBeVisible();
});

test('a write that fails midway is reported, and a second import completes it', async () => {
  const device = await openPreview(JSON_TEXT, { settings: null });
  device.storage.failingWritePattern = /settings/;
  await pressControl('Import');
  expect(
    screen.getByText(/^Imported 1 day, but the settings and starting balance could not be saved/),
  ).toBeVisible();
  device.storage.failingWritePattern = null;
  await pressControl('Import again');
  expect(getBalance()).toHaveTextContent('+3h 15m');
});

test('an invalid row is shown with its row and column', async () => {
  await openPreview(`${HEADER}2025-03-04,9:00,8:00,30`);
  expect(screen.getByText('Row 2, column end: End must be after start.')).toBeVisible();
});

test.each([
  ['too-large', /larger than 5 MB/],
  ['not-utf8', /save it as “CSV UTF-8”/],
  ['cancelled', 'Bring your days back'],
])('a pick that ends as %s shows %s', async (status, expectedText) => {
  const { files } = await renderApp();
  files.pickTextFile.mockResolvedValue({ status });
  await openTab('Settings');
  await pressControl(/^Import backup/);
  await pressControl('Choose file');
  expect(screen.getByText(expectedText)).toBeVisible();
});
