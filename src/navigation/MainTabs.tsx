import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CareerScreen} from '@/features/Career';
import {ContestsScreen} from '@/features/Contests';
import {DiscoverScreen} from '@/features/Discover';
import {EducationScreen} from '@/features/Education';
import {HomeScreen} from '@/features/Home';
import {OffersScreen} from '@/features/Offers';
import {PollsScreen} from '@/features/Polls';
import {ProfileScreen} from '@/features/Profile';
import {TodoScreen} from '@/features/Todo';
import {TrendsScreen} from '@/features/Trends';
import type {
  DiscoverRouteParams,
  MainTabRouteParams,
} from '@/shared/routes/routeParams';
import {MainTabBar} from './MainTabBar';

const Tabs = createBottomTabNavigator<MainTabRouteParams>();
const DiscoverStack = createNativeStackNavigator<DiscoverRouteParams>();

function DiscoverNavigator(): ReactElement {
  return (
    <DiscoverStack.Navigator screenOptions={{headerShown: false}}>
      <DiscoverStack.Screen name="Discover" component={DiscoverScreen} />
      <DiscoverStack.Screen name="Contests" component={ContestsScreen} />
      <DiscoverStack.Screen name="Polls" component={PollsScreen} />
      <DiscoverStack.Screen name="Trends" component={TrendsScreen} />
      <DiscoverStack.Screen name="Career" component={CareerScreen} />
      <DiscoverStack.Screen name="Education" component={EducationScreen} />
    </DiscoverStack.Navigator>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={props => <MainTabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Offers" component={OffersScreen} />
      <Tabs.Screen name="DiscoverTab" component={DiscoverNavigator} />
      <Tabs.Screen name="Todo" component={TodoScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
