import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootRouteParams} from './routeParams';

/** Navigation typed for the root routes, which every screen can reach. */
export function useAppNavigation(): NativeStackNavigationProp<RootRouteParams> {
  return useNavigation<NativeStackNavigationProp<RootRouteParams>>();
}
