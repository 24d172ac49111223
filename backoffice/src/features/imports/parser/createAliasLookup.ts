import {foldSearchText} from '@zuckerl/contracts';

function normalizeAlias(text: string): string {
  return foldSearchText(text).replace(/[^a-z0-9]/g, '');
}

/** Creates a function that finds a key by its name or an alias, ignoring case, umlaut spelling and punctuation. */
export function createAliasLookup<Key extends string>(
  aliasesByKey: Partial<Record<Key, string[]>>,
): (text: string) => Key | undefined {
  const entries = Object.entries(aliasesByKey) as [Key, string[]][];
  const keysByAlias = new Map(
    entries.flatMap(([key, aliases]) =>
      [key, ...aliases].map(alias => [normalizeAlias(alias), key] as const),
    ),
  );
  return text => keysByAlias.get(normalizeAlias(text));
}
