/** Blur and glare interrupt the reads of a code that stays in front of the camera. */
const MAX_READ_GAP_MS = 5_000;

interface ReadTracker {
  /** Returns whether `code` has newly come into view. */
  recordRead: (code: string, readTime: number) => boolean;
}

export function createReadTracker(): ReadTracker {
  const lastReadTimes = new Map<string, number>();
  return {
    recordRead(code, readTime) {
      const lastReadTime = lastReadTimes.get(code) ?? -Infinity;
      lastReadTimes.set(code, readTime);
      return readTime - lastReadTime > MAX_READ_GAP_MS;
    },
  };
}
