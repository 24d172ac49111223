export function isOfferExpired(
  {expiresAt}: {expiresAt: string},
  currentTime: number,
): boolean {
  return Date.parse(expiresAt) <= currentTime;
}
