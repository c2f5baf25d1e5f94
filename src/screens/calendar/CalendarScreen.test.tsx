import { screen } from '@testing-library/react-native';
import { getBalance, getControl, openTab, pressControl, renderApp } from '../../../test/appDriver';
import { buildEntries } from '../../../test/builders';

async function openCalendar(options) {
  await renderApp({ isPro: true, ...options });
  await openTab('Calendar');
}

test('the locked calendar shows none of the user’s days', async () => {
  await openCalendar({ isPro: false, entries: buildEntries('2025-03-12 09:00-17:00/30') });
  expect(getControl('Upgrade')).toBeVisible();
  expect(screen.queryByText('7:30')).toBeNull();
});

test('paging changes the month summary but not the balance', async () => {
  await openCalendar({
    today: '2021-11-02',
    entries: buildEntries('2021-10-29 09:00-17:30/30', '2021-11-01 09:00-18:00/30'),
  });
  expect(screen.getByLabelText('Difference, 1 hour ahead, in November')).toBeVisible();
  await pressControl('Previous month');
  expect(screen.getByLabelText('Difference, 30 minutes ahead, in October')).toBeVisible();
  expect(getBalance()).toHaveTextContent('+1h 30m');
});

test.each([
  ['2025-03-12', 'dashed', 'a past workday'],
  ['2025-03-13', 'dashed', 'today'],
  ['2025-03-14', undefined, 'a future workday'],
  ['2025-03-08', undefined, 'a Saturday'],
])('unlogged %s has the outline %s (%s)', async (date, borderStyle) => {
  await openCalendar();
  expect(screen.getByTestId(`calendar-day-${date}`)).toHaveStyle({ borderStyle });
});

test('an unlogged future day is inert', async () => {
  await openCalendar();
  expect(getControl('Friday 14 March')).toBeDisabled();
});

test.each([/^Friday 28 February/, /^Thursday 27 February/])(
  'with Pro, %s opens a new entry',
  async day => {
    await openCalendar();
    await pressControl('Previous month');
    await pressControl(day);
    expect(screen.getByText('Log a day')).toBeVisible();
  },
);

test('a logged day opens its entry', async () => {
  await openCalendar({ entries: buildEntries('2025-03-04 07:15-12:00/0') });
  await pressControl(/^Tuesday 4 March/);
  expect(screen.getByText('07:15')).toBeVisible();
});

test('paging stops at the current month', async () => {
  await openCalendar();
  expect(getControl('Next month')).toBeDisabled();
});

test('an entry in next month, after a flight west, can be reached', async () => {
  await openCalendar({ today: '2025-03-31', entries: buildEntries('2025-04-01 09:00-17:00/30') });
  await pressControl('Next month');
  expect(getControl(/^Tuesday 1 April/)).toBeEnabled();
});

test('the month name jumps to a month of another year', async () => {
  await openCalendar();
  await pressControl(/jump to a month/);
  await pressControl('Previous year');
  await pressControl('July 2024', 'radio');
  expect(screen.getByText('Nothing logged in July. Tap a day to add it.')).toBeVisible();
});
