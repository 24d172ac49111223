import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/SelectionIndicator.styles';
import {Icon} from './Icon';

/** The mark of a radio button or checkbox. The row around it is the control. */
export function SelectionIndicator({
  isSelected,
  color = 'primary',
  isSquare = false,
}: {
  isSelected: boolean;
  color?: 'primary' | 'successStrong';
  isSquare?: boolean;
}): ReactElement {
  return (
    <View
      style={[
        styles.shape(isSquare),
        isSelected ? styles.selected(color) : styles.unselected,
      ]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}
