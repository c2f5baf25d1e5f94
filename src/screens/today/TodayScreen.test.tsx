import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  getBalance,
  getControl,
  launchOnDevice,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/appDriver';
import { buildEntries, buildSettings } from '../../../test/builders';
import { createTestDevice, TODAY } from '../../../test/testDevice';
import { SCHEMES } from '../../ui/tokens';

describe('logging', () => {
  test('a deficit of one minute is signed and red', async () => {
    await renderApp({ entries: buildEntries('2025-03-05 09:00-16:59/30') });
    expect(getBalance()).toHaveTextContent('−0h 01m');
    expect(getBalance()).toHaveStyle({ color: SCHEMES.light.color.deficit });
  });

  test('a screen reader hears the balance as a sentence', async () => {
    await renderApp({ settings: buildSettings({ startingBalanceMin: 205 }) });
    expect(screen.getByLabelText('Flex balance, 3 hours 25 minutes ahead')).toBeVisible();
  });

  test('a non-workday says that all hours are surplus', async () => {
    await renderApp({ today: '2025-03-15' });
    expect(screen.getByText(/all hours count as surplus/)).toBeVisible();
  });

  test('the confirmation toast is announced', async () => {
    await renderApp();
    await pressControl('Log default day');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Logged 7h 30m for today',
    );
  });

  test('the toast disappears by itself', async () => {
    await renderApp();
    await pressControl('Log default day');
    await advanceTime(8000);
    expect(screen.queryByText('Logged 7h 30m for today')).toBeNull();
  });

  test('Undo removes the day that was just logged', async () => {
    await renderApp();
    await pressControl('Log default day');
    await pressControl('Undo');
    expect(screen.getByText('Not logged')).toBeVisible();
  });

  test('the bar of a future day is disabled', async () => {
    await renderApp();
    expect(getControl('Friday 14 March')).toBeDisabled();
  });

  test('the bar of an entry after today opens it', async () => {
    await renderApp({ entries: buildEntries('2025-03-14 09:00-17:00/30') });
    await pressControl(/^Friday 14 March/);
    expect(getControl('Save')).toBeEnabled();
  });
});

describe('recovery', () => {
  const truncatedEntries = JSON.stringify(
    buildEntries('2025-03-10 09:00-18:00/30', `${TODAY} 09:00-19:00/30`),
  ).slice(0, -20);

  test('a corrupt record shows an error and no balance', async () => {
    await renderApp({ entries: truncatedEntries });
    expect(screen.getByText('Your saved data could not be read')).toBeVisible();
    expect(screen.getByText('Balance unavailable')).toBeVisible();
  });

  test('trying to add a day leads back to the recovery card', async () => {
    await renderApp({ entries: truncatedEntries });
    await openTab('History');
    await pressControl('Add a missed day');
    expect(screen.getByText('Your logged days are damaged')).toBeVisible();
  });

  test('Save a copy shares the raw text, without Pro', async () => {
    const { files } = await renderApp({ entries: truncatedEntries });
    await pressControl('Save a copy');
    expect(files.writeExportFile).toHaveBeenCalledWith(expect.any(String), truncatedEntries);
  });

  test('Recover states the readable days and restores them', async () => {
    await renderApp({ entries: truncatedEntries });
    await pressControl('Recover');
    expect(screen.getByText('1 day can still be read')).toBeVisible();
    await pressControl('Recover');
    expect(getBalance()).toHaveTextContent('+1h 00m');
  });

  test('a confirmed erase of an unreadable record allows logging again', async () => {
    const device = createTestDevice();
    device.storage.failingReadKeys = ['entries'];
    await launchOnDevice(device);
    await pressControl('Erase unreadable data');
    await pressControl('Erase');
    await pressControl('Log default day');
    expect(device.readRecord('entries')).toHaveProperty([TODAY]);
  });
});
