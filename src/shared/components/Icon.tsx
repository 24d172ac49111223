import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {useUnistyles} from 'react-native-unistyles';
import type {ColorName} from '../styles/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const {theme} = useUnistyles();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={theme.colors[color]}
      aria-hidden
    />
  );
}
