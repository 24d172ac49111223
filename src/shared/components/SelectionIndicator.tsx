import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/SelectionIndicator.styles';
import {Icon} from './Icon';

/** The circle of a radio button or checkbox. The row around it is the control. */
export function SelectionIndicator({
  isSelected,
  color = 'primary',
}: {
  isSelected: boolean;
  color?: 'primary' | 'successStrong';
}): ReactElement {
  return (
    <View style={isSelected ? styles.selected(color) : styles.unselected}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}
