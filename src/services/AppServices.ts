import type { DateKey } from '../domain/dateKey';
import type { Billing } from './billing';
import type { FileService } from './files';
import type { Pickers } from './pickers';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  /** The calendar date in the device's current time zone. */
  getToday(): DateKey;
}

export interface Lifecycle {
  isActive(): boolean;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface AppServices {
  storage: KeyValueStorage;
  billing: Billing;
  files: FileService;
  pickers: Pickers;
  clock: Clock;
  lifecycle: Lifecycle;
  uses24HourClock(): boolean;
  playSaveHaptic(): void;
  hideSplash(): Promise<void>;
}
