import NetInfo from '@react-native-community/netinfo';
import StoreBilling, { type StorePurchase, type StoreResult } from 'store-billing';
import { PRO_PRODUCT_ID } from '../domain/entitlement';
import { BillingError, type Billing, type PurchaseOutcome } from '../services/billing';

/** BillingResponseCode and PurchaseState values of Google Play. */
const PLAY_CODE = { ok: '0', userCanceled: '1', billingUnavailable: '3', itemAlreadyOwned: '7' };
const PLAY_STATE = { purchased: '1', pending: '2' };

// Each list has StoreKit's values, then Google Play's.
const SUCCESS_CODES = ['success', PLAY_CODE.ok];
const REFUSED_CODES = ['userCancelled', 'purchaseNotAllowed', PLAY_CODE.userCanceled];
const PURCHASED_STATES = ['verified', PLAY_STATE.purchased];

/** Offline, both stores answer from a cache that can be empty, which would revoke Pro. */
async function sendRequest(request: () => Promise<StoreResult>): Promise<StoreResult> {
  const { isConnected } = await NetInfo.refresh();
  if (isConnected !== true) {
    throw new BillingError('unavailable', `isConnected=${isConnected}`);
  }
  return request();
}

function assertSuccess({ code, isFromSheet }: StoreResult): void {
  if (!SUCCESS_CODES.includes(code)) {
    // From the sheet, BILLING_UNAVAILABLE is a declined payment that Google Play has explained.
    const isRefused =
      REFUSED_CODES.includes(code) || (code === PLAY_CODE.billingUnavailable && isFromSheet);
    throw new BillingError(isRefused ? 'refused' : 'unavailable', `code=${code}`);
  }
}

/** Google refunds a purchase left unacknowledged for three days. The next query retries a failure. */
function acknowledgePurchase({ unacknowledgedToken }: StorePurchase): void {
  if (unacknowledgedToken !== undefined) {
    void StoreBilling.acknowledgePurchase(unacknowledgedToken);
  }
}

/** Returns the ids of the completed purchases, and acknowledges them. */
function acceptPurchases(result: StoreResult): string[] {
  assertSuccess(result);
  const purchases = result.purchases ?? [];
  if (purchases.some(({ state }) => state === 'unverified')) {
    throw new BillingError('unavailable', 'state=unverified');
  }
  const completedPurchases = purchases.filter(({ state }) => PURCHASED_STATES.includes(state));
  completedPurchases.forEach(acknowledgePurchase);
  return completedPurchases.map(({ productId }) => productId);
}

function getPurchaseOutcome(result: StoreResult): PurchaseOutcome {
  if (result.code === 'pending') {
    return 'pending';
  }
  if (acceptPurchases(result).includes(PRO_PRODUCT_ID)) {
    return 'purchased';
  }
  if (result.purchases?.some(({ state }) => state === PLAY_STATE.pending)) {
    return 'pending';
  }
  throw new BillingError(
    'unavailable',
    `code=${result.code} without a purchase of ${PRO_PRODUCT_ID}`,
  );
}

export function createStoreBilling(): Billing {
  // By default NetInfo polls a Google URL. isConnected comes from the operating system alone.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async getPrice() {
      const result = await sendRequest(() => StoreBilling.fetchPrice(PRO_PRODUCT_ID));
      assertSuccess(result);
      if (result.price === undefined) {
        throw new BillingError('unavailable', `no price for ${PRO_PRODUCT_ID}`);
      }
      return result.price;
    },

    async buy() {
      const result = await sendRequest(() => StoreBilling.purchaseProduct(PRO_PRODUCT_ID));
      return getPurchaseOutcome(
        result.code === PLAY_CODE.itemAlreadyOwned ? await StoreBilling.queryPurchases() : result,
      );
    },

    restore: async () => acceptPurchases(await sendRequest(() => StoreBilling.restorePurchases())),

    getOwned: async () => acceptPurchases(await sendRequest(() => StoreBilling.queryPurchases())),
  };
}
