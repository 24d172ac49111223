import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Platform, type ViewStyle} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import {useLanguage} from '@/shared/i18n/useLanguage';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';

/** Both have a 24-hour clock and start the week on Monday, like the app's own formats. */
const IOS_LOCALES = {de: 'de-AT', en: 'en-GB'};
const IOS_PICKER_STYLE: ViewStyle = {alignSelf: 'center'};
const MONDAY = 1;

function InlinePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const {theme} = useUnistyles();
  const language = useLanguage();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={IOS_LOCALES[language]}
      accentColor={theme.colors.primaryText}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={IOS_PICKER_STYLE}
    />
  );
}

function DialogPicker({
  mode,
  value,
  onChange,
  onDone,
  onCancel,
}: DateTimePickerProps): null {
  function openTimeDialog(date: Date, onDismiss: () => void): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange(_event, dateTime) {
        onChange(dateTime);
        onDone();
      },
      onDismiss,
      onError: onDismiss,
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      firstDayOfWeek: MONDAY,
      onValueChange(_event, date) {
        onChange(date);
        openTimeDialog(date, onDone);
      },
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  const onMount = useEffectEvent(() =>
    mode === 'date' ? openDateDialog() : openTimeDialog(value, onCancel),
  );
  useEffect(() => onMount(), []);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
