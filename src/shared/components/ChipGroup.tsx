import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {styles} from '../styles/ChipGroup.styles';
import {SelectableChip, type ChipContent} from './SelectableChip';

interface ChipGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: (ChipContent & {value: Value})[];
  /** Undefined selects the leading "All" chip. */
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

/** A single-choice filter that scrolls from edge to edge of the screen. */
export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const {t} = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      <SelectableChip
        label={t('common.all')}
        isSelected={selectedValue === undefined}
        onPress={() => onSelect(undefined)}
      />
      {options.map(({value, ...content}) => (
        <SelectableChip
          key={value}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}
