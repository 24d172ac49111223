import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useFonts} from 'expo-font';
import {
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {Persistor} from 'redux-persist';
import {NavigationRoot} from '@/navigation/NavigationRoot';
import {monitorApiClient} from '@/shared/api/monitorApiClient';
import {CrashScreen} from '@/shared/components/CrashScreen';
import {LanguageProvider} from '@/shared/i18n/LanguageProvider';
import {fontSources} from '@/shared/res/fonts';
import {
  AppServicesContext,
  type AppServices,
} from '@/shared/services/appServices';
import {createAppStore} from '@/store/createAppStore';
import {createPersistOptions, createQueryClient} from '@/store/queryCache';

/** Renders nothing, behind the splash screen, until fonts, device state and query cache are loaded. */
function StartupGate({
  persistor,
  children,
}: PropsWithChildren<{persistor: Persistor}>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isStoreLoaded = useSyncExternalStore(
    persistor.subscribe,
    () => persistor.getState().bootstrapped,
  );
  const isCacheLoading = useIsRestoring();
  return (areFontsLoaded || fontError) && isStoreLoaded && !isCacheLoading
    ? children
    : null;
}

export function App({services}: {services: AppServices}): ReactElement {
  const [{store, persistor}] = useState(createAppStore);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const monitoredServices = useMemo(
    () => ({
      ...services,
      apiClient: monitorApiClient(services, store),
    }),
    [services, store],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesContext value={monitoredServices}>
          <StoreProvider store={store}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}>
              <StartupGate persistor={persistor}>
                <LanguageProvider>
                  {/* A restart drops the cache, in case a cached response caused the crash. */}
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onReset={() => queryClient.clear()}>
                    <NavigationRoot />
                  </ErrorBoundary>
                </LanguageProvider>
              </StartupGate>
            </PersistQueryClientProvider>
          </StoreProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
