export function TestDateTimePicker(): null {
  return null;
}
