import {useState, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {AppText} from '@/shared/components/AppText';
import {Icon, type IconName} from '@/shared/components/Icon';
import {styles} from '../styles/SwipeActionRow.styles';

const ACTIVATION_DISTANCE = 96;
/** The library's default of 2 points turns an unsteady tap into a swipe. */
const SWIPE_START_DISTANCE = 8;
/** The action runs when the spring is at rest, so its thresholds are coarse. */
const SPRING = {
  friction: 14,
  tension: 120,
  restSpeedThreshold: 60,
  restDisplacementThreshold: 2,
};

export interface SwipeAction {
  icon: IconName;
  label: string;
  onActivate: () => void;
}

interface SwipeActionRowProps {
  children: ReactNode;
  /** Runs after a swipe to the right. */
  leadingAction: SwipeAction;
  /** Runs after a swipe to the left. */
  trailingAction: SwipeAction;
  isRounded: boolean;
  setScrollEnabled: (isEnabled: boolean) => void;
}

/** A full swipe slides the row off the screen, so each action must unmount it. */
export function SwipeActionRow({
  children,
  leadingAction,
  trailingAction,
  isRounded,
  setScrollEnabled,
}: SwipeActionRowProps): ReactElement {
  const {width} = useWindowDimensions();
  const [offsetSign, setOffsetSign] = useState(0);
  const isLeading = offsetSign > 0;
  const {icon, label} = isLeading ? leadingAction : trailingAction;

  return (
    <SwipeRow
      {...SPRING}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      leftActivationValue={ACTIVATION_DISTANCE}
      rightActivationValue={-ACTIVATION_DISTANCE}
      leftActionValue={width}
      rightActionValue={-width}
      onLeftAction={leadingAction.onActivate}
      onRightAction={trailingAction.onActivate}
      onSwipeValueChange={({value}) =>
        setOffsetSign(Math.sign(Math.trunc(value)))
      }
      setScrollEnabled={setScrollEnabled}>
      <View aria-hidden style={styles.background}>
        {offsetSign !== 0 && (
          <View style={styles.action(isLeading, isRounded)}>
            <Icon name={icon} size={20} color="surface" />
            <AppText variant="label" color="surface">
              {label}
            </AppText>
          </View>
        )}
      </View>
      {/* A flattened view would be created in the middle of the gesture, when its style changes. */}
      <View collapsable={false} style={styles.foreground(offsetSign !== 0)}>
        {children}
      </View>
    </SwipeRow>
  );
}
