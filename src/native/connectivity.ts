import NetInfo from '@react-native-community/netinfo';
import type {Unsubscribe} from '@/shared/services/subscription';

// The default reachability check requests a Google address. The app's own calls show reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export function onConnectivityChange(
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}
