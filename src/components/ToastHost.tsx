import { useEffect } from 'react';
import { useAppStore, useStoreState } from '../hooks/useAppStore';
import { undoChange } from '../store/entryActions';
import { dismissToast } from '../store/toastActions';
import { ToastBanner } from '../ui/ToastBanner';

const SHORT_TIMEOUT_MS = 4000;
/** For errors and Undo offers. */
const LONG_TIMEOUT_MS = 8000;

export function ToastHost() {
  const store = useAppStore();
  const toast = useStoreState(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs =
      toast.kind === 'error' || toast.undoOffer ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => dismissToast(store), timeoutMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) {
    return null;
  }
  const { kind, message, undoOffer } = toast;
  return (
    <ToastBanner
      key={message}
      kind={kind}
      message={message}
      action={undoOffer && { label: 'Undo', onPress: () => undoChange(store, undoOffer) }}
      onDismiss={() => dismissToast(store)}
    />
  );
}
