import type { AppStore } from './appStore';

export function getTimestamp(store: AppStore): string {
  return store.services.clock.getNow().toISOString();
}

/** Reads today's date and the 12/24-hour setting again. */
export function refreshDeviceState(store: AppStore): void {
  store.setState({
    today: store.services.clock.getToday(),
    uses24HourClock: store.services.uses24HourClock(),
  });
}
