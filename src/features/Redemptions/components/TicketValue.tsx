import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import type {ColorName} from '@/shared/styles/themes';
import {styles} from '../styles/TicketFooter.styles';

interface TicketValueProps {
  label: string;
  value: string;
  accessibilityLabel?: string;
  alignment?: 'flex-start' | 'flex-end';
  color?: ColorName;
  /** Stands before the label. */
  indicator?: ReactNode;
}

/** A large time or date with its label, which a screen reader speaks as one element. */
export function TicketValue({
  label,
  value,
  accessibilityLabel = `${label} ${value}`,
  alignment = 'flex-start',
  color,
  indicator,
}: TicketValueProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={styles.value(alignment)}>
      <View style={styles.labelRow}>
        {indicator}
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
      <AppText
        variant={isSmallScreen ? 'title' : 'display'}
        color={color}
        style={styles.digits}>
        {value}
      </AppText>
    </View>
  );
}
