import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/Tag.styles';
import type {ColorName} from '../styles/themes';
import {TONE_COLORS, type Tone} from '../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  iconColor,
}: TagProps): ReactElement {
  const colors = TONE_COLORS[tone];

  return (
    <View style={styles.tag(colors.background)}>
      {icon && (
        <Icon name={icon} size={14} color={iconColor ?? colors.content} />
      )}
      <AppText
        variant="small"
        color={colors.content}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Sets tags side by side at their own width, and wraps them. */
export function TagRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}
