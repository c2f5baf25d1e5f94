import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { AppStoreContext, useAppStore, useStoreState } from './hooks/useAppStore';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './store/appStore';
import { BottomInsetProvider } from './ui/BottomInset';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { layout } from './ui/layout';
import { SchemeProvider, useScheme } from './ui/SchemeProvider';

function AppContent() {
  const { services } = useAppStore();
  const { color } = useScheme();
  const isLoaded = useStoreState(state => state.isLoaded);

  useEffect(() => {
    if (isLoaded) {
      void services.hideSplash();
    }
  }, [isLoaded, services]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: color.background }]}>
      {isLoaded && (
        <ErrorBoundary>
          <BottomInsetProvider>
            <AppNavigator />
            <ToastHost />
          </BottomInsetProvider>
        </ErrorBoundary>
      )}
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createAppStore(services));
  useAppLifecycle(store);
  return (
    <AppStoreContext value={store}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SchemeProvider>
            <AppContent />
          </SchemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppStoreContext>
  );
}
