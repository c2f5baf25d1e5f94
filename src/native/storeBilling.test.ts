import NetInfo from '@react-native-community/netinfo';
import StoreBilling from 'store-billing';
import { PRO_PRODUCT_ID } from '../domain/entitlement';
import { createStoreBilling } from './storeBilling';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('store-billing', () => ({
  fetchPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  queryPurchases: jest.fn(),
  restorePurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
}));

const withPurchase = (code, state, fields) => ({
  code,
  purchases: [{ productId: PRO_PRODUCT_ID, state, ...fields }],
});
const getOutcome = promise => promise.catch(error => error.code);

let billing;

beforeEach(() => {
  jest.clearAllMocks();
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
  billing = createStoreBilling();
});

test.each([
  ['StoreKit verified', withPurchase('success', 'verified'), 'purchased'],
  ['StoreKit pending', { code: 'pending' }, 'pending'],
  ['StoreKit userCancelled', { code: 'userCancelled' }, 'refused'],
  ['StoreKit purchaseNotAllowed', { code: 'purchaseNotAllowed' }, 'refused'],
  ['StoreKit unverified', withPurchase('success', 'unverified'), 'unavailable'],
  ['StoreKit without the product', { code: 'noProduct' }, 'unavailable'],
  ['another StoreKit error', { code: 'networkError(-1009)' }, 'unavailable'],
  ['Play OK and PURCHASED', withPurchase('0', '1'), 'purchased'],
  ['Play OK and PENDING', withPurchase('0', '2'), 'pending'],
  ['Play USER_CANCELED', { code: '1', isFromSheet: true }, 'refused'],
  ['Play BILLING_UNAVAILABLE from the sheet', { code: '3', isFromSheet: true }, 'refused'],
  ['Play BILLING_UNAVAILABLE before the sheet', { code: '3' }, 'unavailable'],
  ['Play OK with the product unfetched', { code: '0', purchases: [] }, 'unavailable'],
  ['another Play code', { code: '12' }, 'unavailable'],
])('buy with %s (%j) is %s', async (_, result, expected) => {
  StoreBilling.purchaseProduct.mockResolvedValue(result);
  expect(await getOutcome(billing.buy())).toBe(expected);
});

test.each([
  [withPurchase('0', '1'), 'purchased'],
  [withPurchase('0', '2'), 'pending'],
  [{ code: '0', purchases: [] }, 'unavailable'],
])('ITEM_ALREADY_OWNED with the query result %j is %s', async (queryResult, expected) => {
  StoreBilling.purchaseProduct.mockResolvedValue({ code: '7' });
  StoreBilling.queryPurchases.mockResolvedValue(queryResult);
  expect(await getOutcome(billing.buy())).toBe(expected);
});

test.each([
  [withPurchase('success', 'verified'), [PRO_PRODUCT_ID]],
  [withPurchase('success', 'unverified'), 'unavailable'],
  [withPurchase('0', '2'), []],
  [{ code: '2', purchases: [] }, 'unavailable'],
])('getOwned with %j is %j', async (result, expected) => {
  StoreBilling.queryPurchases.mockResolvedValue(result);
  expect(await getOutcome(billing.getOwned())).toEqual(expected);
});

test.each([
  [{ code: 'success', price: '4,99 €' }, '4,99 €'],
  [{ code: '0' }, 'unavailable'],
])('getPrice with %j is %s', async (result, expected) => {
  StoreBilling.fetchPrice.mockResolvedValue(result);
  expect(await getOutcome(billing.getPrice())).toBe(expected);
});

test('a cancelled credentials prompt refuses the restore', async () => {
  StoreBilling.restorePurchases.mockResolvedValue({ code: 'userCancelled' });
  expect(await getOutcome(billing.restore())).toBe('refused');
});

test.each([
  ['1', [['token']]],
  ['2', []],
])(
  'an unacknowledged purchase in state %s causes the acknowledgements %j',
  async (state, expectedCalls) => {
    StoreBilling.queryPurchases.mockResolvedValue(
      withPurchase('0', state, { unacknowledgedToken: 'token' }),
    );
    await billing.getOwned();
    expect(StoreBilling.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
  },
);

test.each([false, null])('with isConnected=%s the store is not asked', async isConnected => {
  NetInfo.refresh.mockResolvedValue({ isConnected });
  expect(await getOutcome(billing.getOwned())).toBe('unavailable');
  expect(StoreBilling.queryPurchases).not.toHaveBeenCalled();
});

test('NetInfo is configured to make no request', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
