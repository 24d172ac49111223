/** Shorter timeouts belong to schedulers that outlive one launch, such as React's. */
const MIN_TRACKED_DELAY_MS = 20;

const pendingTimeouts: ReturnType<typeof setTimeout>[] = [];

/** Records the timeouts that the app sets, so that they can end with it as in a killed process. */
export function trackTimeouts(): void {
  const originalSetTimeout = globalThis.setTimeout;
  globalThis.setTimeout = new Proxy(originalSetTimeout, {
    apply(target, receiver, parameters) {
      const timeout = Reflect.apply(target, receiver, parameters);
      if (parameters[1] >= MIN_TRACKED_DELAY_MS) {
        pendingTimeouts.push(timeout);
      }
      return timeout;
    },
  });
}

export function cancelPendingTimeouts(): void {
  pendingTimeouts.splice(0).forEach(timeout => clearTimeout(timeout));
}
