import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../../dev/billing.fake';
import { advanceTime, getControl, openTab, pressControl, renderApp } from '../../../test/appDriver';

async function openUpgrade(options) {
  const device = await renderApp(options);
  await openTab('Settings');
  await pressControl(/^Upgrade \/ Restore purchase/);
  return device;
}

test('it shows the store’s price', async () => {
  await openUpgrade();
  expect(screen.getByText('$4.99')).toBeVisible();
});

test('a slow price loads, then times out', async () => {
  await openUpgrade({ billingMode: 'slow' });
  expect(screen.getByText('Loading price…')).toBeVisible();
  await advanceTime(15_000);
  expect(screen.getByText('Price unavailable')).toBeVisible();
});

test('Retry loads the price once the store is back', async () => {
  const { billing } = await openUpgrade({ billingMode: 'offline' });
  await billing.setMode('not-owned');
  await pressControl('Retry');
  expect(screen.getByText('$4.99')).toBeVisible();
});

test('a running purchase disables Buy and Restore', async () => {
  await openUpgrade({ billingMode: 'slow' });
  await pressControl('Buy');
  expect(getControl('Buy')).toBeBusy();
  expect(getControl('Restore')).toBeDisabled();
});

test('a pending purchase shows a notice', async () => {
  await openUpgrade({ billingMode: 'pending' });
  await pressControl('Buy');
  expect(screen.getByText(/^Your purchase is pending/)).toBeVisible();
});

test('closing during a purchase loses no purchase', async () => {
  await openUpgrade({ billingMode: 'slow' });
  await pressControl('Buy');
  await pressControl('Close');
  await advanceTime(SLOW_RESPONSE_MS);
  expect(screen.getByText('Pro is unlocked')).toBeVisible();
});

test('Restore returns to the previous screen, unlocked', async () => {
  const { billing } = await openUpgrade();
  await billing.setMode('owned');
  await pressControl('Restore');
  expect(screen.getByText('Pro is unlocked')).toBeVisible();
});

test('Restore without a purchase says so', async () => {
  await openUpgrade();
  await pressControl('Restore');
  expect(screen.getByText('No purchase to restore on this store account')).toBeVisible();
});

test('a Pro user is not offered Buy', async () => {
  await openUpgrade({ isPro: true });
  expect(screen.getByText('You have Pro. Thank you!')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});
