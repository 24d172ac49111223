import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';

/** The pull-to-refresh control for a list. It spins only for a refresh that the user started. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
  overrides: Partial<RefreshControlProps> = {},
): ReactElement<RefreshControlProps> {
  const {theme} = useUnistyles();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={theme.colors.primaryText}
      colors={[theme.colors.primaryText]}
      progressBackgroundColor={theme.colors.surface}
      {...overrides}
    />
  );
}
