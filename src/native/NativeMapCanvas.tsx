export function NativeMapCanvas(): null {
  return null;
}
