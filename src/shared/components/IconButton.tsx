import type {ReactElement} from 'react';
import {styles} from '../styles/IconButton.styles';
import {MIN_TOUCH_TARGET, type ColorName} from '../styles/themes';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  /** Null for no background. */
  background?: ColorName | null;
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 44,
  color = 'textPrimary',
  background = 'surface',
  isFloating = false,
}: IconButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress()}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      style={[styles.button(size, background), isFloating && styles.floating]}>
      <Icon name={icon} color={color} />
    </PressableSurface>
  );
}
