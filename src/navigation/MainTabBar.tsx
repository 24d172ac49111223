import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {AppText} from '@/shared/components/AppText';
import {Icon, type IconName} from '@/shared/components/Icon';
import {PressableSurface} from '@/shared/components/PressableSurface';
import type {MainTabRouteParams} from '@/shared/routes/routeParams';
import {INDICATOR_SPRING} from '@/shared/styles/motion';
import {lightTheme} from '@/shared/styles/themes';
import {styles} from './styles/MainTabBar.styles';

type TabName = keyof MainTabRouteParams;

const TAB_ICONS: Record<TabName, {selected: IconName; unselected: IconName}> = {
  Home: {selected: 'home-variant', unselected: 'home-variant-outline'},
  Offers: {selected: 'ticket-percent', unselected: 'ticket-percent-outline'},
  DiscoverTab: {selected: 'compass', unselected: 'compass-outline'},
  Todo: {
    selected: 'check-circle',
    unselected: 'checkbox-marked-circle-outline',
  },
  Profile: {selected: 'account-circle', unselected: 'account-circle-outline'},
};

const INDICATOR_COLORS = [
  lightTheme.colors.primary,
  lightTheme.colors.secondary,
] as const;
const INDICATOR_STYLE = {
  width: 36,
  height: 4,
  borderBottomLeftRadius: 4,
  borderBottomRightRadius: 4,
};

export function MainTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    width: tabWidth,
    transform: [{translateX: withSpring(indicatorOffset, INDICATOR_SPRING)}],
  }));

  function selectTab(routeKey: string, tabName: TabName): void {
    // On the selected tab, listeners of this event scroll to the top or pop the nested stack.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(tabName);
  }

  return (
    <View role="tablist" style={styles.bar(insets.bottom)}>
      {state.routes.map((route, index) => {
        const tabName = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        const label = t(`common.tabs.${tabName}`);
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, tabName)}
            containerStyle={styles.tabContainer}
            style={styles.tab}>
            <Icon
              name={TAB_ICONS[tabName][isSelected ? 'selected' : 'unselected']}
              size={26}
              color={color}
            />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </PressableSurface>
        );
      })}
      <Animated.View aria-hidden style={[styles.indicatorSlot, indicatorStyle]}>
        <LinearGradient
          colors={INDICATOR_COLORS}
          start={{x: 0, y: 0}}
          end={{x: 1, y: 0}}
          style={INDICATOR_STYLE}
        />
      </Animated.View>
    </View>
  );
}
