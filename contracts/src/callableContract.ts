import type {AnyObjectSchema} from 'yup';

/**
 * Who may call: `public` is anyone, `token` needs a valid ID token, and `account` also loads the
 * Auth user, as every write must. `partner` and `editor` take the role from that user record.
 */
export type AccessLevel = 'public' | 'token' | 'account' | 'partner' | 'editor';

/** The access level and request schema of each callable that `Responses` names. */
export type CallableContracts<Responses> = Record<
  keyof Responses,
  {access: AccessLevel; schema: AnyObjectSchema}
>;

export type EmptyResponse = Record<string, never>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CountedPage<Item> extends Page<Item> {
  totalCount: number;
}
