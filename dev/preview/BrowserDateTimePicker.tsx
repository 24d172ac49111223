import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import type {ReactElement} from 'react';
import {useUnistyles} from 'react-native-unistyles';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';

/** The browser's date or time input, inline like the picker on iOS. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const {colors, radii} = useUnistyles().theme;
  const parts = {
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  };

  function changePart(text: string): void {
    const newParts = {...parts, [mode]: text};
    const newValue = new Date(`${newParts.date}T${newParts.time}`);
    if (isValid(newValue)) {
      onChange(newValue);
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={event => changePart(event.target.value)}
      style={{
        marginBottom: 14,
        padding: 12,
        border: 0,
        borderRadius: radii.thumbnail,
        font: '16px system-ui',
        color: colors.textPrimary,
        background: colors.surface,
      }}
    />
  );
}
