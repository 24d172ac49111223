export function BrowserDateTimePicker(): null {
  return null;
}
