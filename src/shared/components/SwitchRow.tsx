import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {styles} from '../styles/SwitchRow.styles';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = {duration: 150};

interface SwitchRowProps {
  icon: IconName;
  label: string;
  caption?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  icon,
  label,
  caption,
  isOn,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    marginLeft: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING),
  }));

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <Icon name={icon} color={isDisabled ? 'textSecondary' : 'primaryText'} />
      <View style={styles.text}>
        <AppText
          variant="bodyMedium"
          color={isDisabled ? 'textSecondary' : 'textPrimary'}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.track(isOn, isDisabled)}>
        <Animated.View style={thumbStyle}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </PressableSurface>
  );
}
