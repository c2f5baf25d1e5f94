import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { loadRecord } from '../services/records';
import type { AppStore } from './appStore';
import { verifyEntitlement } from './entitlementActions';
import { resetCorruptEntitlement } from './recoveryActions';
import { selectNeedsRecovery } from './selectors';
import { showErrorToast } from './toastActions';

export async function loadRecords(store: AppStore): Promise<void> {
  const { storage } = store.services;
  const [settings, entries, entitlement] = await Promise.all([
    loadRecord(storage, 'settings'),
    loadRecord(storage, 'entries'),
    loadRecord(storage, 'entitlement'),
  ]);
  store.setState({
    isLoaded: true,
    settings: settings.value ?? null,
    entries: entries.value ?? {},
    entitlement: entitlement.value ?? FREE_ENTITLEMENT,
    faults: { settings: settings.fault, entries: entries.fault, entitlement: entitlement.fault },
  });
  if (selectNeedsRecovery(store.getState())) {
    showErrorToast(store, 'Your saved data could not be read');
  }
}

/** The first screen waits for loadRecords only. A failed clean-up is retried at the next launch. */
export async function launchApp(store: AppStore): Promise<void> {
  await loadRecords(store);
  const isEntitlementCorrupt = store.getState().faults.entitlement?.kind === 'corrupt';
  await Promise.allSettled([
    isEntitlementCorrupt && resetCorruptEntitlement(store),
    verifyEntitlement(store),
    store.services.files.removeExportFiles(),
  ]);
}
