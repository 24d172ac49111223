import type {ReactElement} from 'react';
import {styles} from '../styles/DropdownButton.styles';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

interface DropdownButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A pill that shows the current choice and opens its picker. */
export function DropdownButton({
  label,
  accessibilityLabel = label,
  icon,
  isHighlighted = false,
  onPress,
}: DropdownButtonProps): ReactElement {
  const color = isHighlighted ? 'primaryText' : 'textPrimary';

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      hitSlop={6}
      onPress={() => onPress()}
      containerStyle={styles.shrinkable}
      style={styles.pill(isHighlighted)}>
      <Icon name={icon} size={16} color="primaryText" />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.shrinkable}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color={color} />
    </PressableSurface>
  );
}
