import {useLayoutEffect} from 'react';
import {UnistylesRuntime} from 'react-native-unistyles';
import {useServices} from '../services/appServices';
import {usePreference} from './usePreference';

export function useAppearanceSync(): void {
  const {setSystemAppearance} = useServices();
  const appearance = usePreference('appearance');

  useLayoutEffect(() => {
    setSystemAppearance(appearance);
    UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
    if (appearance !== 'system') {
      UnistylesRuntime.setTheme(appearance);
    }
  }, [appearance, setSystemAppearance]);
}
