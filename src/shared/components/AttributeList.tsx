import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/AttributeList.styles';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

/** The box of `AttributeRow`s on a detail screen. */
export function AttributeList({children}: PropsWithChildren): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

export function AttributeRow({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="primaryText" />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyMedium">{value}</AppText>
      </View>
    </View>
  );
}
