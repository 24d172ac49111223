export function BrowserMapCanvas(): null {
  return null;
}
