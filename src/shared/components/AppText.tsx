import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {styles} from '../styles/AppText.styles';
import type {ColorName} from '../styles/themes';
import type {TextVariant} from '../styles/typography';

/** Text that is already large grows less, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  code: 1.25,
  title: 1.4,
  heading: 1.6,
  cardTitle: 1.75,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles.text(variant, color, isCentered), style]}
      {...textProps}
    />
  );
}
