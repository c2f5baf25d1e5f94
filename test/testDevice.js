import { createFakeBilling } from '../dev/billing.fake';
import { FREE_ENTITLEMENT } from '../src/domain/entitlement';
import { createAppStore } from '../src/store/appStore';
import { launchApp } from '../src/store/launchActions';
import { buildSettings } from './builders';

/** A Thursday. Its free window starts on 2025-02-28. */
export const TODAY = '2025-03-13';

function createMemoryStorage() {
  const storage = {
    items: new Map(),
    failingReadKeys: [],
    failingWritePattern: null,
    async getItem(key) {
      if (storage.failingReadKeys.includes(key)) {
        throw new Error(`Injected read failure: key=${key}`);
      }
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.failingWritePattern?.test(key)) {
        throw new Error(`Injected write failure: key=${key}`);
      }
      storage.items.set(key, value);
    },
    async removeItem(key) {
      storage.items.delete(key);
    },
  };
  return storage;
}

/** In-memory stand-ins for a phone. A record given as a string is stored as it is; null omits it. */
export function createTestDevice({
  today = TODAY,
  settings = buildSettings(),
  entries = null,
  isPro = false,
  entitlement = isPro ? { ...FREE_ENTITLEMENT, isPro } : null,
  billingMode,
} = {}) {
  const storage = createMemoryStorage();
  for (const [key, record] of Object.entries({ settings, entries, entitlement })) {
    if (record !== null) {
      storage.items.set(key, typeof record === 'string' ? record : JSON.stringify(record));
    }
  }

  const billing = createFakeBilling(createMemoryStorage());
  billing.setMode(isPro ? 'owned' : 'not-owned');
  if (billingMode) {
    billing.setMode(billingMode);
  }

  const lifecycleListeners = new Set();
  let isActive = true;

  const device = {
    today,
    uses24HourClock: true,
    readRecord: key => JSON.parse(storage.items.get(key) ?? 'null'),
    setActive(value) {
      isActive = value;
      lifecycleListeners.forEach(listener => listener(value));
    },
    storage,
    billing,
    files: {
      writeExportFile: jest.fn(async name => `file:///cache/${name}`),
      shareFile: jest.fn(async () => {}),
      removeExportFiles: jest.fn(async () => {}),
      pickTextFile: jest.fn(),
    },
  };

  device.services = {
    storage,
    billing,
    files: device.files,
    clock: { getToday: () => device.today, getNow: () => new Date(`${device.today}T12:00:00Z`) },
    lifecycle: {
      isActive: () => isActive,
      subscribe(listener) {
        lifecycleListeners.add(listener);
        return () => lifecycleListeners.delete(listener);
      },
    },
    uses24HourClock: () => device.uses24HourClock,
    playSaveHaptic: jest.fn(),
    hideSplash: jest.fn(async () => {}),
  };
  return device;
}

export async function launchStore(device) {
  const store = createAppStore(device.services);
  await launchApp(store);
  return store;
}

/** Returns a promise with the function that resolves it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}
