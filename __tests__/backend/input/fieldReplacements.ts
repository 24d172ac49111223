import type {Call} from '../support/callableFixture';

interface Replacement {
  /** The keys from the request to the replaced value. */
  path: string[];
  result: unknown;
}

function listReplacements(container: unknown, value: unknown): Replacement[] {
  if (typeof container !== 'object' || container === null) {
    return [];
  }
  return Object.entries(container).flatMap(([key, child]) =>
    [{path: [], result: value}, ...listReplacements(child, value)].map(
      ({path, result}) => ({
        path: [key, ...path],
        result: Array.isArray(container)
          ? container.with(Number(key), result)
          : {...container, [key]: result},
      }),
    ),
  );
}

/** One call for each field of each request, at any depth, in which that field has `value`. */
export function replaceEachField(
  calls: Call[],
  value: unknown,
): (Call & {fieldPath: string})[] {
  return calls.flatMap(({name, request}) =>
    listReplacements(request, value).map(({path, result}) => ({
      name,
      fieldPath: path.join('.'),
      request: result,
    })),
  );
}
