export function NativeDateTimePicker(): null {
  return null;
}
