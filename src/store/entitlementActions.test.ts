import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { buildEntries } from '../../test/builders';
import { createDeferred, createTestDevice, launchStore, TODAY } from '../../test/testDevice';
import { buyPro, restorePro, verifyEntitlement } from './entitlementActions';
import { selectIsPro } from './selectors';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';

beforeEach(() => jest.useFakeTimers());

/** Launches with a working store, then switches the fake to `mode`. */
async function setUp(mode, options) {
  const device = createTestDevice(options);
  const store = await launchStore(device);
  await device.billing.setMode(mode);
  return { device, store };
}

describe('buying', () => {
  test('a purchase stores the entitlement with both timestamps', async () => {
    const { device, store } = await setUp('not-owned');
    await buyPro(store);
    const timestamp = `${TODAY}T12:00:00.000Z`;
    expect(device.readRecord('entitlement')).toEqual({
      isPro: true,
      productId: 'app.plusminute.pro',
      purchasedAt: timestamp,
      lastVerifiedAt: timestamp,
    });
  });

  test('a refused purchase changes nothing', async () => {
    const { store } = await setUp('refused');
    const stateBefore = store.getState();
    await buyPro(store);
    expect(store.getState()).toEqual(stateBefore);
  });

  test('a pending purchase unlocks nothing', async () => {
    const { store } = await setUp('pending');
    await buyPro(store);
    expect(selectIsPro(store.getState())).toBe(false);
  });

  test('a second tap starts no second purchase', async () => {
    const { device, store } = await setUp('not-owned');
    const buy = jest.spyOn(device.billing, 'buy');
    await Promise.all([buyPro(store), buyPro(store)]);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('a purchase unlocks Pro even if its record cannot be written', async () => {
    const { device, store } = await setUp('not-owned');
    device.storage.failingWritePattern = /entitlement/;
    await buyPro(store);
    expect(selectIsPro(store.getState())).toBe(true);
  });
});

describe('timeout', () => {
  test.each([buyPro, restorePro])('%p times out after exactly 15 s', async action => {
    const { store } = await setUp('slow');
    action(store);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(store.getState().toast).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().toast.message).toBe(UNAVAILABLE_MESSAGE);
  });

  test('a success after the timeout still unlocks Pro', async () => {
    const { store } = await setUp('slow');
    buyPro(store);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(selectIsPro(store.getState())).toBe(true);
  });

  test('time in the payment sheet does not count, and the timeout restarts on return', async () => {
    const { device, store } = await setUp('not-owned');
    device.billing.buy = () => createDeferred().promise;
    buyPro(store);
    await jest.advanceTimersByTimeAsync(10_000);
    device.setActive(false);
    await jest.advanceTimersByTimeAsync(120_000);
    device.setActive(true);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(store.getState().toast).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().toast.message).toBe(UNAVAILABLE_MESSAGE);
  });
});

describe('revocation', () => {
  test('an empty result at launch revokes Pro and keeps every entry', async () => {
    const entries = buildEntries('2024-01-08 09:00-19:00/30');
    const device = createTestDevice({ isPro: true, entries, billingMode: 'not-owned' });
    await launchStore(device);
    expect(device.readRecord('entitlement').isPro).toBe(false);
    expect(device.readRecord('entries')).toEqual(entries);
  });

  test('an offline launch keeps Pro and shows nothing', async () => {
    const store = await launchStore(createTestDevice({ isPro: true, billingMode: 'offline' }));
    expect(store.getState()).toMatchObject({ entitlement: { isPro: true }, toast: null });
  });

  test('an empty result after the timeout keeps Pro', async () => {
    const { device, store } = await setUp('not-owned', { isPro: true });
    await device.billing.setMode('slow');
    verifyEntitlement(store);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(selectIsPro(store.getState())).toBe(true);
  });

  test('an empty result does not revoke a purchase made since the query began', async () => {
    const { device, store } = await setUp('not-owned');
    const query = createDeferred();
    device.billing.getOwned = () => query.promise;
    const verification = verifyEntitlement(store);
    await buyPro(store);
    query.resolve([]);
    await verification;
    expect(selectIsPro(store.getState())).toBe(true);
  });

  test('an empty Restore keeps Pro', async () => {
    const { store } = await setUp('not-owned', { isPro: true });
    await restorePro(store);
    expect(selectIsPro(store.getState())).toBe(true);
  });
});
