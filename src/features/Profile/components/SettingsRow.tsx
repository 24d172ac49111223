import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon, type IconName} from '@/shared/components/Icon';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {Spinner} from '@/shared/components/Spinner';
import {styles} from '../styles/Settings.styles';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Null for an action that opens nothing. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  trailingIcon = 'chevron-right',
  isDestructive = false,
  isLoading = false,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <PressableSurface
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'danger' : 'primaryText'} />
      <View style={styles.text}>
        <AppText
          variant="bodyMedium"
          color={isDestructive ? 'danger' : 'textPrimary'}
          style={styles.label}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="textSecondary">{value}</AppText>
        )}
      </View>
      <View style={styles.trailingIcon}>
        {isLoading ? (
          <Spinner />
        ) : (
          trailingIcon && (
            <Icon name={trailingIcon} size={20} color="textSecondary" />
          )
        )}
      </View>
    </PressableSurface>
  );
}
