import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {styles} from '../styles/Card.styles';
import {PressableSurface} from './PressableSurface';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. A further control must be its sibling, not its child. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}>
      {children}
    </PressableSurface>
  );
}
