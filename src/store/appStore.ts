import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DateKey } from '../domain/dateKey';
import { FREE_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { EntryMap } from '../domain/entry';
import type { Settings } from '../domain/settings';
import type { AppServices } from '../services/AppServices';
import type { RecordFault, RecordKey } from '../services/records';

export type RecordFaults = Partial<Record<RecordKey, RecordFault>>;

/** Restores `previous` on `date` if the stored entry is still `current`. */
export interface UndoOffer {
  date: DateKey;
  previous: EntryMap[DateKey] | undefined;
  current: EntryMap[DateKey] | undefined;
}

export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
  undoOffer?: UndoOffer;
}

export interface StoreState {
  isLoaded: boolean;
  /** Null until the user has saved default hours. */
  settings: Settings | null;
  entries: EntryMap;
  entitlement: Entitlement;
  faults: RecordFaults;
  today: DateKey;
  uses24HourClock: boolean;
  toast: Toast | null;
  billingOperation: 'buy' | 'restore' | null;
  isPurchasePending: boolean;
  /** Lets an ownership query detect that Pro was granted while it ran. */
  proGrantCount: number;
}

/** The first parameter of every action in this directory. */
export interface AppStore extends StoreApi<StoreState> {
  services: AppServices;
  /** Runs `task` after all earlier tasks, so each one reads the state that they stored. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createAppStore(services: AppServices): AppStore {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    ...createStore<StoreState>(() => ({
      isLoaded: false,
      settings: null,
      entries: {},
      entitlement: FREE_ENTITLEMENT,
      faults: {},
      today: services.clock.getToday(),
      uses24HourClock: services.uses24HourClock(),
      toast: null,
      billingOperation: null,
      isPurchasePending: false,
      proGrantCount: 0,
    })),
    services,
    enqueueTask(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
