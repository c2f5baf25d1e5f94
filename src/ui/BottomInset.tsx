import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';

const InsetContext = createContext(0);
const SetInsetContext = createContext<(inset: number) => void>(() => undefined);

/** Tracks the height of the focused screen's tab bar or footer, which a toast must not cover. */
export function BottomInsetProvider({ children }: PropsWithChildren) {
  const [inset, setInset] = useState(0);
  return (
    <SetInsetContext value={setInset}>
      <InsetContext value={inset}>{children}</InsetContext>
    </SetInsetContext>
  );
}

export function useBottomInset(): number {
  return useContext(InsetContext);
}

export function useReportBottomInset(inset: number): void {
  const setInset = useContext(SetInsetContext);
  useFocusEffect(useCallback(() => setInset(inset), [setInset, inset]));
}
