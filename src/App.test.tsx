import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { advanceTime, launchOnDevice, openTab, renderApp, resumeApp } from '../test/appDriver';
import { buildEntries } from '../test/builders';
import { createDeferred, createTestDevice, TODAY } from '../test/testDevice';
import { ErrorBoundary } from './ui/ErrorBoundary';

test('the splash stays until the records are loaded', async () => {
  const device = createTestDevice();
  const read = createDeferred();
  device.storage.getItem = () => read.promise;
  await launchOnDevice(device);
  expect(device.services.hideSplash).not.toHaveBeenCalled();
  read.resolve(null);
  await advanceTime();
  expect(device.services.hideSplash).toHaveBeenCalledTimes(1);
});

test('the splash also hides when storage fails', async () => {
  const device = createTestDevice();
  device.storage.failingReadKeys = ['entries'];
  await launchOnDevice(device);
  expect(device.services.hideSplash).toHaveBeenCalledTimes(1);
});

test('a slow store does not delay the first screen', async () => {
  await renderApp({ billingMode: 'slow' });
  expect(screen.getByText('Not logged')).toBeVisible();
});

test('the date rolls over while the app stays open', async () => {
  const device = await renderApp();
  device.today = '2025-03-14';
  await advanceTime(60_000);
  expect(screen.getByText('Friday 14 March')).toBeVisible();
});

test('after resuming on the next day, today is not logged', async () => {
  const device = await renderApp({
    today: '2025-03-03',
    entries: buildEntries('2025-03-03 09:00-17:00/30'),
  });
  device.today = '2025-03-04';
  await resumeApp(device);
  expect(screen.getByText('Not logged')).toBeVisible();
});

test('resuming picks up a switch to the 12-hour clock', async () => {
  const device = await renderApp({ entries: buildEntries(`${TODAY} 09:00-17:00/30`) });
  device.uses24HourClock = false;
  await resumeApp(device);
  expect(screen.getByText('9:00 AM–5:00 PM')).toBeVisible();
});

test('resuming grants a purchase that completed meanwhile', async () => {
  const device = await renderApp();
  await device.billing.setMode('owned');
  await resumeApp(device);
  await openTab('Calendar');
  expect(screen.getByText('March 2025')).toBeVisible();
});

test('resuming never revokes Pro', async () => {
  const device = await renderApp({ isPro: true });
  await device.billing.setMode('not-owned');
  await resumeApp(device);
  expect(device.readRecord('entitlement').isPro).toBe(true);
});

test('the error boundary renders its children again after Try again', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Child() {
    if (isBroken) {
      throw new Error('Injected render failure');
    }
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Content')).toBeVisible();
  consoleError.mockRestore();
});
