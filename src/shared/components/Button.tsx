import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {styles} from '../styles/Button.styles';
import type {ColorName} from '../styles/themes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';
import {Spinner} from './Spinner';

const VARIANT_COLORS = {
  primary: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'primaryContainer', content: 'primaryText'},
  danger: {background: 'danger', content: 'surface'},
  /** For a blue or green screen. */
  onBrand: {background: 'onPrimary', content: 'logoSymbol'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

const DISABLED_COLORS = {
  background: 'surfaceMuted',
  content: 'textSecondary',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  containerStyle,
}: ButtonProps): ReactElement {
  const colors = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button(colors.background)}
      containerStyle={containerStyle}>
      {isLoading ? (
        <Spinner color={colors.content} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors.content} />
      )}
      <AppText
        variant="button"
        color={colors.content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}
