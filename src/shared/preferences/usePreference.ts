import {useSelector} from 'react-redux';
import {
  selectPreferences,
  type Preferences,
  type StateWithPreferences,
} from './preferencesSlice';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Preferences[Name] {
  return useSelector(
    (state: StateWithPreferences) => selectPreferences(state)[name],
  );
}
