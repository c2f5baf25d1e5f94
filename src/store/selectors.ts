import type { AccessContext } from '../domain/access';
import { RECORD_KEYS, type RecordKey } from '../services/records';
import type { StoreState } from './appStore';

export function selectIsPro(state: StoreState): boolean {
  return state.entitlement.isPro;
}

export function selectAccessContext(state: StoreState): AccessContext {
  return { today: state.today, isPro: selectIsPro(state), entries: state.entries };
}

export function selectUnreadableKeys(state: StoreState): RecordKey[] {
  return RECORD_KEYS.filter(key => state.faults[key]?.kind === 'unreadable');
}

export function selectHasEntriesFault(state: StoreState): boolean {
  return state.faults.entries !== undefined;
}

/** False if the settings or entries in memory are defaults that replace a faulty record. */
export function selectIsDataComplete({ faults }: StoreState): boolean {
  return !faults.settings && !faults.entries;
}

/** True while days cannot be logged, edited or imported. */
export function selectNeedsRecovery(state: StoreState): boolean {
  return !selectIsDataComplete(state) || selectUnreadableKeys(state).length > 0;
}

/** After a rejected read, a write of any key makes iOS drop the value that it could not read. */
export function selectIsWriteProtected(state: StoreState, key: RecordKey): boolean {
  return state.faults[key] !== undefined || selectUnreadableKeys(state).length > 0;
}
