/** The editable fields of a record, without its metadata. */
export type FormValues = Record<string, unknown>;

function isObject(value: unknown): value is FormValues {
  return typeof value === 'object' && value !== null;
}

/** Compares as the server would store: `5` equals `"5"`, and blank text equals a missing value. */
function areValuesEqual(first: unknown, second: unknown): boolean {
  if (isObject(first) || isObject(second)) {
    return (
      isObject(first) &&
      isObject(second) &&
      listChangedFields(first, second).length === 0
    );
  }
  return String(first ?? '').trim() === String(second ?? '').trim();
}

export function listChangedFields(
  previous: FormValues,
  next: FormValues,
): string[] {
  return Object.keys({...previous, ...next}).filter(
    name => !areValuesEqual(previous[name], next[name]),
  );
}

/** `base` is what the form loaded, `local` what it holds, and `remote` what another editor saved. */
export interface ConflictVersions {
  base: FormValues;
  local: FormValues;
  remote: FormValues;
}

/** The fields that both editors changed, to different values. */
export function listConflictingFields({
  base,
  local,
  remote,
}: ConflictVersions): string[] {
  return listChangedFields(local, remote).filter(
    name =>
      !areValuesEqual(base[name], local[name]) &&
      !areValuesEqual(base[name], remote[name]),
  );
}

/** Applies the local changes to `remote`, except those to `discardedFields`. */
export function mergeVersions(
  {base, local, remote}: ConflictVersions,
  discardedFields: string[],
): FormValues {
  const keptFields = listChangedFields(base, local).filter(
    name => !discardedFields.includes(name),
  );
  return {
    ...remote,
    ...Object.fromEntries(keptFields.map(name => [name, local[name]])),
  };
}
