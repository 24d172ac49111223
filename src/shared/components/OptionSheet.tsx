import type {ReactElement} from 'react';
import {View} from 'react-native';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a sheet that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({value, label}) => (
          <OptionRow
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
