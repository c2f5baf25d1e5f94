import { PRO_PRODUCT_ID } from '../src/domain/entitlement';
import type { KeyValueStorage } from '../src/services/AppServices';
import { BillingError, type Billing } from '../src/services/billing';
import { BILLING_TIMEOUT_MS } from '../src/services/billingTimeout';

export const BILLING_MODES = [
  'not-owned',
  'owned',
  'slow',
  'offline',
  'refused',
  'pending',
] as const;

/** `owned` and `not-owned` also set the ownership. The other modes leave it unchanged. */
export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = BILLING_TIMEOUT_MS + 5000;

const OWNERSHIP_KEY = 'fakeBilling.owned';

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): Promise<void>;
}

/** Keeps the ownership in `storage`, so a fake purchase survives a reload. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  let currentMode: BillingMode = 'not-owned';

  async function connectToStore(): Promise<void> {
    if (currentMode === 'offline') {
      throw new BillingError('unavailable', 'mode=offline');
    }
    if (currentMode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  async function getOwned(): Promise<string[]> {
    await connectToStore();
    return (await storage.getItem(OWNERSHIP_KEY)) === 'true' ? [PRO_PRODUCT_ID] : [];
  }

  return {
    async setMode(mode) {
      currentMode = mode;
      if (mode === 'owned' || mode === 'not-owned') {
        await storage.setItem(OWNERSHIP_KEY, String(mode === 'owned'));
      }
    },

    async getPrice() {
      await connectToStore();
      return '$4.99';
    },

    async buy() {
      await connectToStore();
      if (currentMode === 'refused') {
        throw new BillingError('refused', 'mode=refused');
      }
      if (currentMode === 'pending') {
        return 'pending';
      }
      await storage.setItem(OWNERSHIP_KEY, 'true');
      return 'purchased';
    },

    restore: getOwned,
    getOwned,
  };
}
