import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon, type IconName} from '@/shared/components/Icon';
import type {ColorName} from '@/shared/styles/themes';
import {styles} from '../styles/Settings.styles';

interface InformationRowProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  caption?: string;
}

export function InformationRow({
  icon,
  iconColor = 'primaryText',
  text,
  caption,
}: InformationRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.stackedText}>
        <AppText variant="bodyMedium">{text}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}
