/** An idempotency key of 128 random bits. Unlike `randomUUID`, this also works on a page without HTTPS. */
export function createRequestId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
