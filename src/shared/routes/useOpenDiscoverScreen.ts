import type {DiscoverRouteParams} from './routeParams';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that opens a screen of the Discover tab with only Discover behind it. */
export function useOpenDiscoverScreen(): (
  name: Exclude<keyof DiscoverRouteParams, 'Discover'>,
) => void {
  const navigation = useAppNavigation();

  return name =>
    navigation.popTo('MainTabs', {
      screen: 'DiscoverTab',
      params: {state: {routes: [{name: 'Discover'}, {name}]}},
    });
}
