import type { AppStore, Toast } from './appStore';

export function showToast(store: AppStore, toast: Toast): void {
  store.setState({ toast });
}

export function showErrorToast(store: AppStore, message: string): void {
  showToast(store, { kind: 'error', message });
}

export function dismissToast(store: AppStore): void {
  store.setState({ toast: null });
}
