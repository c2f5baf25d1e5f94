import type { Lifecycle } from './AppServices';
import { BillingError } from './billing';

export const BILLING_TIMEOUT_MS = 15_000;

/**
 * Rejects with `unavailable` if `request` is unsettled after BILLING_TIMEOUT_MS of uninterrupted
 * foreground time. The payment sheet makes the app inactive, so time spent there does not count.
 */
export function awaitBillingRequest<Result>(
  request: Promise<Result>,
  lifecycle: Lifecycle,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  const timeout = new Promise<never>((_resolve, reject) => {
    function restartTimer(isActive: boolean) {
      clearTimeout(timer);
      if (isActive) {
        timer = setTimeout(
          () => reject(new BillingError('unavailable', `no response in ${BILLING_TIMEOUT_MS} ms`)),
          BILLING_TIMEOUT_MS,
        );
      }
    }
    unsubscribe = lifecycle.subscribe(restartTimer);
    restartTimer(lifecycle.isActive());
  });

  return Promise.race([request, timeout]).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}
