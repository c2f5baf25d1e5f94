import { screen } from '@testing-library/react-native';
import { listDates } from '../src/domain/dateKey';
import {
  fillField,
  fillHours,
  getBalance,
  importText,
  openExport,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
} from './appDriver';

test('a first month of use arrives on a new phone with its balance', async () => {
  const phone = await renderApp({ settings: null, today: '2025-03-03' });
  async function openAppOn(date) {
    phone.today = date;
    await resumeApp(phone);
  }
  async function logDefaultDays(firstDate, dayCount) {
    for (const date of listDates(firstDate, dayCount)) {
      await openAppOn(date);
      await pressControl('Log default day');
    }
  }

  await pressControl('Set default hours');
  await pressControl('Save default hours');
  await logDefaultDays('2025-03-03', 2);

  // Two forgotten days, two taps each.
  await logDefaultDays('2025-03-07', 1);
  for (const day of [/^Wednesday 5 March/, /^Thursday 6 March/]) {
    await pressControl(day);
    await pressControl('Save');
  }

  // A flex day off: -450.
  await openAppOn('2025-03-10');
  await pressControl('Log custom');
  await pressControl('Flex day off', 'radio');
  await pressControl('Save');

  // Half-day leave, 240 of 225 minutes: +15.
  await openAppOn('2025-03-11');
  await pressControl('Log custom');
  await fillHours('09:00', '13:00', '0');
  await pressControl(/^Expected this day/);
  await pressControl('Half day', 'radio');
  await pressControl('Save');

  // A Saturday: +450.
  await logDefaultDays('2025-03-12', 4);

  // A contract of 7 hours, then ten default days: +300.
  await openTab('Settings');
  await pressControl(/^Expected per day/);
  await fillField('Expected per day, minutes', '0');
  await pressControl('Save');
  await openTab('Today');
  await logDefaultDays('2025-03-17', 5);
  await logDefaultDays('2025-03-24', 5);

  await openExport();
  await pressControl('Buy');
  await pressControl(/^Export data/);
  await pressControl('Export JSON');
  const [, backupText] = phone.files.writeExportFile.mock.lastCall;
  screen.unmount();

  await importText(await renderApp({ settings: null, today: '2025-03-31' }), backupText);
  await pressControl('Import');
  expect(getBalance()).toHaveTextContent('+5h 15m');
});
