import {
  buildDeepLink,
  idField,
  PUSH_COLLECTION_NAMES,
  type PushTarget,
} from '@zuckerl/contracts';

/** The inverse of `buildDeepLink`; undefined for any other link. */
export function parsePushLink(deepLink: string): PushTarget | undefined {
  const recordId = deepLink.slice(deepLink.lastIndexOf('/') + 1);
  if (!idField.required().isValidSync(recordId, {strict: true})) {
    return undefined;
  }
  return PUSH_COLLECTION_NAMES.map(collectionName => ({
    collectionName,
    recordId,
  })).find(target => buildDeepLink(target) === deepLink);
}
