import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/OptionRow.styles';
import {AppText} from './AppText';
import {PressableSurface} from './PressableSurface';
import {SelectionIndicator} from './SelectionIndicator';

interface OptionRowProps {
  label: string;
  caption?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  caption,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <PressableSurface
      role={role}
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row(isSelected)}>
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'primaryText' : 'textPrimary'}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <SelectionIndicator
        isSelected={isSelected}
        isSquare={role === 'checkbox'}
      />
    </PressableSurface>
  );
}
