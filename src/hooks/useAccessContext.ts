import { useShallow } from 'zustand/react/shallow';
import type { AccessContext } from '../domain/access';
import { selectAccessContext } from '../store/selectors';
import { useStoreState } from './useAppStore';

export function useAccessContext(): AccessContext {
  return useStoreState(useShallow(selectAccessContext));
}
