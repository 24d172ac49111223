import type {Language} from '@zuckerl/contracts';
import {useI18nProvider, useTranslate} from 'react-admin';

/** The key of the chosen language in react-admin's store. */
export const LANGUAGE_STORE_KEY = 'language';

/** i18nProvider.ts adds the property `messages`, so that `shared` need not import the features. */
export interface MessageRegistry {
  [property: string]: unknown;
}

type KeyPath<Tree> = Tree extends object
  ? {
      [Key in keyof Tree & string]: Tree[Key] extends string
        ? Key
        : `${Key}.${KeyPath<Tree[Key]>}`;
    }[keyof Tree & string]
  : never;

export type MessageKey = KeyPath<MessageRegistry['messages']>;

/** `%{name}` interpolates a value, and `smart_count` selects from `singular |||| plural`. */
export type Translate = (
  key: MessageKey,
  values?: Record<string, string | number | undefined>,
) => string;

/** react-admin's `useTranslate` with typed keys. */
export function useMessages(): Translate {
  return useTranslate();
}

export function useLanguage(): Language {
  return useI18nProvider().getLocale() === 'en' ? 'en' : 'de';
}
