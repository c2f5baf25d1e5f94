import { screen } from '@testing-library/react-native';
import {
  fillField,
  getBalance,
  getControl,
  openTab,
  pressControl,
  renderApp,
  renderTab,
} from '../../../test/appDriver';
import { buildSettings } from '../../../test/builders';

const openSettings = options => renderTab('Settings', options);

describe('first run', () => {
  test('nothing is stored before Save default hours', async () => {
    const device = await openSettings({ settings: null });
    await fillField('End', '16:00');
    expect(device.readRecord('settings')).toBeNull();
  });

  test('Save default hours stores the whole draft', async () => {
    const device = await openSettings({ settings: null });
    await fillField('End', '16:00');
    await pressControl('Friday', 'checkbox');
    await pressControl(/^Starting balance/);
    await fillField('Starting balance, hours', '3');
    await pressControl('Save');
    await pressControl('Save default hours');
    expect(device.readRecord('settings')).toMatchObject({
      defaultEnd: '16:00',
      workdays: [1, 2, 3, 4],
      startingBalanceMin: 180,
    });
  });

  test('invalid hours disable Save default hours', async () => {
    await openSettings({ settings: null });
    await fillField('End', '08:00');
    expect(getControl('Save default hours')).toBeDisabled();
  });

  test('adding a day leads to the form', async () => {
    await renderApp({ settings: null });
    await openTab('History');
    await pressControl('Add a missed day');
    expect(getControl('Save default hours')).toBeVisible();
  });
});

describe('stored settings', () => {
  test('a valid change is saved at once', async () => {
    const device = await openSettings();
    await fillField('Start', '08:30');
    expect(device.readRecord('settings').defaultStart).toBe('08:30');
  });

  test('invalid hours show their error and are not saved', async () => {
    const device = await openSettings();
    await fillField('Start', '18:00');
    expect(screen.getByText('End must be after start')).toBeVisible();
    expect(device.readRecord('settings').defaultStart).toBe('09:00');
  });

  test('both times are saved once the second one makes them valid', async () => {
    const device = await openSettings();
    await fillField('Start', '18:00');
    await fillField('End', '00:00');
    expect(device.readRecord('settings')).toMatchObject({
      defaultStart: '18:00',
      defaultEnd: '24:00',
    });
  });

  test('Try again stores hours whose write failed', async () => {
    const device = await openSettings();
    device.storage.failingWritePattern = /settings/;
    await fillField('Start', '08:30');
    device.storage.failingWritePattern = null;
    await pressControl('Try again');
    expect(device.readRecord('settings').defaultStart).toBe('08:30');
  });

  test('the expected time can be overridden', async () => {
    const device = await openSettings();
    await pressControl(/^Expected per day/);
    await fillField('Expected per day, minutes', '48');
    await pressControl('Save');
    expect(device.readRecord('settings').expectedMinOverride).toBe(468);
  });

  test('saving the untouched expected time creates no override', async () => {
    const device = await openSettings();
    await pressControl(/^Expected per day/);
    await pressControl('Save');
    expect(device.readRecord('settings').expectedMinOverride).toBeNull();
  });

  test('the override can be reset', async () => {
    const device = await openSettings({ settings: buildSettings({ expectedMinOverride: 480 }) });
    await pressControl(/^Expected per day/);
    await pressControl('Reset to 7h 30m');
    expect(device.readRecord('settings').expectedMinOverride).toBeNull();
  });

  test('Behind makes the starting balance negative', async () => {
    await openSettings();
    await pressControl(/^Starting balance/);
    await pressControl('Behind', 'radio');
    await fillField('Starting balance, minutes', '45');
    await pressControl('Save');
    expect(getBalance()).toHaveTextContent('−0h 45m');
  });

  test.each([
    ['hours', '10000', 'The limit is 9,999h 59m'],
    ['hours', '1.5', 'Hours and minutes must be whole numbers'],
    ['minutes', '60', 'Minutes must be from 0 to 59'],
  ])('starting balance %s of "%s" is an error', async (part, text, expectedMessage) => {
    await openSettings();
    await pressControl(/^Starting balance/);
    await fillField(`Starting balance, ${part}`, text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a failed write keeps the sheet open with its value', async () => {
    const device = await openSettings();
    device.storage.failingWritePattern = /settings/;
    await pressControl(/^Starting balance/);
    await fillField('Starting balance, hours', '3');
    await pressControl('Save');
    expect(screen.getByLabelText('Starting balance, hours')).toHaveDisplayValue('3');
  });

  test('corrupt settings show a notice instead of the form', async () => {
    await openSettings({ settings: '{' });
    expect(screen.getByText('Saved data cannot be read')).toBeVisible();
  });
});
