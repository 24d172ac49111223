import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useState, type ReactElement} from 'react';
import {useUnistyles} from 'react-native-unistyles';
import {PushController} from '@/features/Push';
import {ReminderController} from '@/features/Todo';
import {useReconnection} from '@/shared/api/useReconnection';
import {SheetProvider} from '@/shared/components/SheetProvider';
import {useAppearanceSync} from '@/shared/preferences/useAppearanceSync';
import {useProfileLanguageSync} from '@/shared/preferences/useProfileLanguageSync';
import {useSessionObserver} from '@/shared/session/useSessionObserver';
import {useStorageFaultMessages} from '@/shared/storage/useStorageFaultMessages';
import {linking} from './linking';
import {RootNavigator} from './RootNavigator';

/** A component of its own, so that these subscriptions never re-render the navigator. */
function AppObservers(): null {
  useAppearanceSync();
  useSessionObserver();
  useProfileLanguageSync();
  useReconnection();
  useStorageFaultMessages();
  return null;
}

export function NavigationRoot(): ReactElement {
  const {isDark, colors} = useUnistyles().theme;
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  function revealApp(): void {
    setIsNavigationReady(true);
    hideSplashScreen();
  }

  return (
    <>
      <AppObservers />
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer
        linking={linking}
        theme={navigationTheme}
        onReady={revealApp}>
        <SheetProvider>
          <RootNavigator />
        </SheetProvider>
        {isNavigationReady && (
          <>
            <ReminderController />
            <PushController />
          </>
        )}
      </NavigationContainer>
    </>
  );
}
