/** A pattern, because React Native's `URL` accepts any string. */
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#:@\\]+(:\d{1,5})?([/?#]\S*)?$/i;

export function isWebUrl(value: string): boolean {
  return WEB_URL_PATTERN.test(value);
}
