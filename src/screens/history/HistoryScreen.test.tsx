import { screen } from '@testing-library/react-native';
import { createSampleEntries } from '../../../dev/sampleData';
import {
  fillField,
  getBalance,
  getControl,
  pressControl,
  renderTab,
  resumeApp,
} from '../../../test/appDriver';
import { buildEntries, buildEntry, buildSettings } from '../../../test/builders';
import { TODAY } from '../../../test/testDevice';
import { listDates } from '../../domain/dateKey';

const WINDOW_EDGES = buildEntries('2025-02-28 09:00-17:30/30', '2025-02-27 09:00-18:00/30');

function logDefaultDays(firstDate, dayCount) {
  return listDates(firstDate, dayCount).map(date => `${date} 09:00-17:00/30`);
}

const openHistory = options => renderTab('History', options);

test('the empty state leads to Today', async () => {
  await openHistory();
  expect(screen.getByText('No days logged yet')).toBeVisible();
  await pressControl('Go to Today');
  expect(screen.getByText('Not logged')).toBeVisible();
});

test('only older entries give their own empty state above the locked row', async () => {
  await openHistory({ entries: buildEntries('2025-01-06 09:00-17:00/30') });
  expect(screen.getByText('Nothing in the last 14 days')).toBeVisible();
  expect(screen.getByText('1 earlier day counts in your balance')).toBeVisible();
});

test('a row shows the first line of its note', async () => {
  await openHistory({
    entries: buildEntries(buildEntry(`${TODAY} 09:00-17:00/30`, { note: 'First\nSecond' })),
  });
  expect(screen.getByText('First')).toBeVisible();
});

test('the free window lists today − 13 and hides today − 14', async () => {
  await openHistory({ entries: WINDOW_EDGES });
  expect(getControl(/^Friday 28 February/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Thursday 27 February/ })).toBeNull();
});

test('a partly hidden week shows its whole total and says so', async () => {
  await openHistory({ entries: WINDOW_EDGES });
  expect(screen.getByLabelText('24 Feb – 2 Mar, 1 hour 30 minutes ahead')).toBeVisible();
  expect(screen.getByText('Total includes 1 earlier day')).toBeVisible();
});

test('a row that left the window at midnight opens Upgrade', async () => {
  const device = await openHistory({ entries: WINDOW_EDGES });
  device.today = '2025-03-14';
  await pressControl(/^Friday 28 February/);
  expect(screen.getByText('Plusminute Pro')).toBeVisible();
});

test('the window moves on resume', async () => {
  const entries = buildEntries(...logDefaultDays('2025-02-18', 2));
  const device = await openHistory({ today: '2025-03-03', entries });
  device.today = '2025-03-04';
  await resumeApp(device);
  expect(getControl(/^Wednesday 19 February/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Tuesday 18 February/ })).toBeNull();
});

test('the starting balance is not part of a week total', async () => {
  await openHistory({
    settings: buildSettings({ startingBalanceMin: 120 }),
    entries: buildEntries('2025-03-04 09:00-18:15/30'),
  });
  expect(screen.getByLabelText('Last week, 3–9 Mar, 1 hour 15 minutes ahead')).toBeVisible();
  expect(getBalance()).toHaveTextContent('+3h 15m');
});

test('+ starts on today − 13 if that is the latest missed workday', async () => {
  await openHistory({ entries: buildEntries(...logDefaultDays('2025-03-01', 13)) });
  await pressControl('Add a missed day');
  expect(screen.getByText('Friday 28 February')).toBeVisible();
});

test('+ ignores a missed today − 14 and opens today', async () => {
  await openHistory({ entries: buildEntries(...logDefaultDays('2025-02-28', 14)) });
  await pressControl('Add a missed day');
  expect(screen.getByText('Thursday 13 March')).toBeVisible();
});

test('+ can add a Saturday when every workday is logged', async () => {
  const entries = buildEntries(
    ...logDefaultDays('2025-02-28', 8),
    ...logDefaultDays('2025-03-10', 4),
  );
  await openHistory({ entries });
  await pressControl('Add a missed day');
  await fillField('Pick another day', '2025-03-08');
  await pressControl('Save');
  expect(getBalance()).toHaveTextContent('+7h 30m');
});

test('25 years of entries mount a bounded number of rows', async () => {
  await openHistory({ isPro: true, entries: createSampleEntries(6500, TODAY) });
  expect(screen.getAllByText(/ worked · /).length).toBeLessThan(60);
});
