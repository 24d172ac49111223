import type {ReactElement} from 'react';
import {styles} from '../styles/SelectableChip.styles';
import type {ColorName} from '../styles/themes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

export interface ChipContent {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SelectableChipProps extends ChipContent {
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableChip({
  label,
  icon,
  iconColor = 'primaryText',
  isSelected,
  onPress,
}: SelectableChipProps): ReactElement {
  return (
    <PressableSurface
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={{top: 6, bottom: 6}}
      onPress={onPress}
      style={styles.chip(isSelected)}>
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={isSelected ? 'onPrimary' : iconColor}
        />
      )}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {label}
      </AppText>
    </PressableSurface>
  );
}
