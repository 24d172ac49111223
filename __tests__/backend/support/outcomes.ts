/** The refusal reason of each call, or `accepted`. */
export function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    calls.map(call =>
      call.then(
        () => 'accepted',
        (error: {details: {reason: string}}) => error.details.reason,
      ),
    ),
  );
}

export async function countOutcomes(
  calls: Promise<unknown>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await collectOutcomes(calls)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
