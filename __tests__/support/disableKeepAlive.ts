/** Rendering can block the event loop past the emulators' keep-alive timeout, so no socket is reused. */
export function disableKeepAlive(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (input, options) => {
    const headers = new Headers(options?.headers);
    headers.set('Connection', 'close');
    return originalFetch(input, {...options, headers});
  };
}
