import type {Unsubscribe} from '@/shared/services/subscription';

export function keepScreenBright(): Unsubscribe {
  throw new Error('keepScreenBright is not implemented');
}
