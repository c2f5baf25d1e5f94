import { FREE_ENTITLEMENT, PRO_PRODUCT_ID, type Entitlement } from '../domain/entitlement';
import { BillingError } from '../services/billing';
import { awaitBillingRequest } from '../services/billingTimeout';
import type { AppStore, StoreState } from './appStore';
import { getTimestamp } from './deviceActions';
import { writeRecord } from './persistence';
import { showErrorToast, showToast } from './toastActions';

/** The record only caches the store's answer, so a failed write must not withhold a purchase. */
async function applyEntitlement(store: AppStore, entitlement: Entitlement): Promise<void> {
  await writeRecord(store, 'entitlement', entitlement).catch(() => store.setState({ entitlement }));
}

function grantPro(store: AppStore): Promise<void> {
  store.setState(state => ({ proGrantCount: state.proGrantCount + 1, isPurchasePending: false }));
  return store.enqueueTask(() => {
    const timestamp = getTimestamp(store);
    return applyEntitlement(store, {
      isPro: true,
      productId: PRO_PRODUCT_ID,
      purchasedAt: store.getState().entitlement.purchasedAt ?? timestamp,
      lastVerifiedAt: timestamp,
    });
  });
}

/** Chained to the request itself, not to its timeout, so a late success still unlocks Pro. */
async function grantProIfOwned(store: AppStore, request: Promise<string[]>): Promise<boolean> {
  const isOwned = (await request).includes(PRO_PRODUCT_ID);
  if (isOwned) {
    await grantPro(store);
  }
  return isOwned;
}

/** Resolves whether Pro is owned, or null if the store did not answer. Never shows an error. */
export function refreshEntitlement(store: AppStore): Promise<boolean | null> {
  const { billing, lifecycle } = store.services;
  return awaitBillingRequest(grantProIfOwned(store, billing.getOwned()), lifecycle).catch(
    () => null,
  );
}

/** The only action that revokes Pro. It runs once, at launch. */
export async function verifyEntitlement(store: AppStore): Promise<void> {
  const initialGrantCount = store.getState().proGrantCount;
  if ((await refreshEntitlement(store)) !== false) {
    return;
  }
  await store.enqueueTask(async () => {
    const { entitlement, proGrantCount } = store.getState();
    if (entitlement.isPro && proGrantCount === initialGrantCount) {
      await applyEntitlement(store, { ...FREE_ENTITLEMENT, lastVerifiedAt: getTimestamp(store) });
    }
  });
}

export function fetchPrice(store: AppStore): Promise<string> {
  const { billing, lifecycle } = store.services;
  return awaitBillingRequest(billing.getPrice(), lifecycle);
}

async function runBillingOperation(
  store: AppStore,
  billingOperation: StoreState['billingOperation'],
  sendRequest: () => Promise<void>,
): Promise<void> {
  if (store.getState().billingOperation !== null) {
    return;
  }
  store.setState({ billingOperation, toast: null });
  try {
    await awaitBillingRequest(sendRequest(), store.services.lifecycle);
  } catch (error) {
    const isRefused = error instanceof BillingError && error.code === 'refused';
    if (!isRefused) {
      showErrorToast(store, 'Store unavailable, try again later');
    }
  } finally {
    store.setState({ billingOperation: null });
  }
}

export function buyPro(store: AppStore): Promise<void> {
  return runBillingOperation(store, 'buy', async () => {
    if ((await store.services.billing.buy()) === 'pending') {
      store.setState({ isPurchasePending: true });
      return;
    }
    await grantPro(store);
    showToast(store, { kind: 'success', message: 'Pro unlocked. Thank you!' });
  });
}

export function restorePro(store: AppStore): Promise<void> {
  return runBillingOperation(store, 'restore', async () => {
    const isOwned = await grantProIfOwned(store, store.services.billing.restore());
    showToast(
      store,
      isOwned
        ? { kind: 'success', message: 'Pro restored' }
        : { kind: 'info', message: 'No purchase to restore on this store account' },
    );
  });
}
