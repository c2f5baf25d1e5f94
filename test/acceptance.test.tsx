import { screen } from '@testing-library/react-native';
import { SCHEMES } from '../src/ui/tokens';
import {
  fillField,
  fillHours,
  getBalance,
  getControl,
  openExport,
  openTab,
  pressControl,
  renderApp,
} from './appDriver';
import { buildEntries, buildSettings } from './builders';
import { TODAY } from './testDevice';

const RECENT_AND_OLD = buildEntries('2025-03-12 09:00-17:00/30', '2025-02-21 09:00-18:00/30');

test('1. first run: default hours, then one tap logs the day', async () => {
  await renderApp({ settings: null });
  await pressControl('Set default hours');
  await fillHours('09:00', '17:00', '30');
  await pressControl('Save default hours');
  await pressControl('Log default day');
  expect(screen.getByText(/7h 30m worked/)).toBeVisible();
  expect(getBalance()).toHaveTextContent('+0h 00m');
});

test('2. editing the end time updates the balance', async () => {
  await renderApp({ entries: buildEntries(`${TODAY} 09:00-17:00/30`) });
  await pressControl('Edit today');
  await fillField('End', '18:15');
  await pressControl('Save');
  expect(getBalance()).toHaveTextContent('+1h 15m');
});

test('3. an end before the start disables Save', async () => {
  await renderApp();
  await pressControl('Log custom');
  await fillField('End', '08:00');
  expect(getControl('Save')).toBeDisabled();
  expect(screen.getByText('End must be after start')).toBeVisible();
});

test('4. a break as long as the day is an error', async () => {
  await renderApp();
  await pressControl('Log custom');
  await fillHours('09:00', '10:00', '60');
  expect(screen.getByText('Break must be shorter than the working day')).toBeVisible();
});

test('5. work on a non-workday is all surplus', async () => {
  await renderApp({ today: '2025-03-15' });
  await pressControl('Log custom');
  await fillHours('10:00', '12:00', '0');
  await pressControl('Save');
  expect(getBalance()).toHaveTextContent('+2h 00m');
});

test('6. a free user sees 14 days, and the balance includes older entries', async () => {
  await renderApp({ entries: RECENT_AND_OLD });
  await openTab('History');
  expect(getControl(/^Wednesday 12 March/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /21 February/ })).toBeNull();
  expect(getControl(/^Older entries with Pro/)).toBeVisible();
  expect(getBalance()).toHaveTextContent('+1h 00m');
});

test('7. after buying Pro, an entry from 20 days ago can be edited', async () => {
  await renderApp({ entries: RECENT_AND_OLD });
  await openTab('History');
  await pressControl(/^Older entries with Pro/);
  await pressControl('Buy');
  await pressControl(/^Friday 21 February/);
  await fillField('End', '19:00');
  await pressControl('Save');
  expect(getBalance()).toHaveTextContent('+2h 00m');
});

test('8. the calendar tints logged days and sums the month', async () => {
  const entries = buildEntries(
    '2025-03-03 09:00-18:00/30',
    '2025-03-04 09:00-16:45/30',
    '2025-03-05 09:00-17:00/30',
  );
  await renderApp({ isPro: true, entries });
  await openTab('Calendar');
  const { surplusTint, deficitTint } = SCHEMES.light.color;
  expect(screen.getByTestId('calendar-day-2025-03-03')).toHaveStyle({
    backgroundColor: surplusTint,
  });
  expect(screen.getByTestId('calendar-day-2025-03-04')).toHaveStyle({
    backgroundColor: deficitTint,
  });
  expect(screen.getByTestId('calendar-day-2025-03-05')).toHaveStyle({
    backgroundColor: surplusTint,
  });
  expect(screen.getByLabelText(/^Worked/)).toHaveTextContent(/23h 15m/);
  expect(screen.getByLabelText(/^Difference/)).toHaveTextContent(/\+0h 45m/);
});

test('9. a CSV export shares a file with the header and two rows', async () => {
  const { files } = await renderApp({ isPro: true, entries: RECENT_AND_OLD });
  await openExport();
  await pressControl(/^CSV/, 'radio');
  await pressControl('Export CSV');
  expect(files.writeExportFile).toHaveBeenCalledWith(
    'plusminute-2025-03-13.csv',
    '\uFEFFdate,start,end,breakMin,workedMin,expectedMin,diffMin,note\r\n' +
      '2025-02-21,09:00,18:00,30,510,450,60,\r\n' +
      '2025-03-12,09:00,17:00,30,450,450,0,\r\n',
  );
  expect(files.shareFile).toHaveBeenCalledWith(
    'file:///cache/plusminute-2025-03-13.csv',
    'text/csv',
  );
});

test('10. deleting the only entry returns to the starting balance', async () => {
  await renderApp({
    settings: buildSettings({ startingBalanceMin: 120 }),
    entries: buildEntries(`${TODAY} 09:00-17:30/30`),
  });
  await pressControl('Edit today');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(getBalance()).toHaveTextContent('+2h 00m');
});

test('11. buying offline shows an error and unlocks nothing', async () => {
  await renderApp({ billingMode: 'offline' });
  await openTab('Calendar');
  await pressControl('Upgrade');
  await pressControl('Buy');
  expect(screen.getByText('Store unavailable, try again later')).toBeVisible();
  await pressControl('Close');
  expect(screen.getByText('See every month with Pro')).toBeVisible();
});
