export function TestMapCanvas(): null {
  return null;
}
