import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `listener` instead of leaving the screen. */
export function useBackButton(listener: () => void, isEnabled = true): void {
  const onBackPress = useEffectEvent(listener);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
