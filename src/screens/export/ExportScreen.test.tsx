import { screen } from '@testing-library/react-native';
import { getControl, openExport, pressControl, renderApp } from '../../../test/appDriver';
import { buildEntries, buildSettings } from '../../../test/builders';
import { createDeferred } from '../../../test/testDevice';

const ENTRIES = buildEntries('2025-03-04 09:00-18:15/30');

async function renderExport(options) {
  const device = await renderApp({ isPro: true, entries: ENTRIES, ...options });
  await openExport();
  return device;
}

test('a free user gets Upgrade', async () => {
  await renderExport({ isPro: false });
  expect(screen.getByText('Plusminute Pro')).toBeVisible();
});

test('JSON is preselected and holds exactly the settings and entries', async () => {
  const { files } = await renderExport();
  await pressControl('Export JSON');
  const [, text] = files.writeExportFile.mock.lastCall;
  expect(JSON.parse(text)).toEqual({ settings: buildSettings(), entries: Object.values(ENTRIES) });
});

test('without entries there is nothing to export', async () => {
  await renderExport({ entries: null });
  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});

test.each(['settings', 'entries'])('corrupt %s prevent an export', async key => {
  await renderExport({ [key]: '{' });
  expect(screen.getByText(/^An export would be incomplete/)).toBeVisible();
});

test('a failed write shows an error and opens no share sheet', async () => {
  const { files } = await renderExport();
  files.writeExportFile.mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Export JSON');
  expect(screen.getByText(/^Could not write the file/)).toBeVisible();
  expect(files.shareFile).not.toHaveBeenCalled();
});

test('a failed share shows an error', async () => {
  const { files } = await renderExport();
  files.shareFile.mockRejectedValue(new Error('No activity'));
  await pressControl('Export JSON');
  expect(screen.getByText(/^Could not share the file/)).toBeVisible();
});

test('a closed share sheet reports nothing', async () => {
  await renderExport();
  await pressControl('Export JSON');
  expect(screen.queryByHintText('Dismisses the message')).toBeNull();
});

test('the modal stays open and busy until the share sheet settles', async () => {
  const { files } = await renderExport();
  files.shareFile.mockReturnValue(createDeferred().promise);
  await pressControl('Export JSON');
  await pressControl('Close');
  expect(getControl('Export JSON')).toBeBusy();
});
