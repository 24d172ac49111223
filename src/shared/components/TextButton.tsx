import type {ReactElement} from 'react';
import {styles} from '../styles/TextButton.styles';
import type {ColorName} from '../styles/themes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

/** Extends one line of 20 points to the minimum touch target. */
const HIT_SLOP = 14;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primaryText',
  trailingIcon,
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'textSecondary' : color;

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={HIT_SLOP}
      style={styles.button}>
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={contentColor} />
      )}
    </PressableSurface>
  );
}
