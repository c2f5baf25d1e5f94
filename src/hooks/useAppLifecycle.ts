import { useEffect } from 'react';
import type { AppStore } from '../store/appStore';
import { refreshDeviceState } from '../store/deviceActions';
import { refreshEntitlement } from '../store/entitlementActions';
import { launchApp } from '../store/launchActions';

const MS_PER_MINUTE = 60_000;

/** Loads the records, then keeps today's date and the entitlement current. */
export function useAppLifecycle(store: AppStore): void {
  useEffect(() => {
    void launchApp(store);
  }, [store]);

  useEffect(
    () =>
      store.services.lifecycle.subscribe(isActive => {
        if (isActive && store.getState().isLoaded) {
          refreshDeviceState(store);
          void refreshEntitlement(store);
        }
      }),
    [store],
  );

  // Checking on each full minute finds midnight in any zone, also on a daylight-saving day.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh() {
      const elapsedMs = store.services.clock.getNow().getTime() % MS_PER_MINUTE;
      timer = setTimeout(() => {
        refreshDeviceState(store);
        scheduleRefresh();
      }, MS_PER_MINUTE - elapsedMs);
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [store]);
}
