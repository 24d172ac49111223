import type {Entrant} from '@zuckerl/contracts';
import type {Translate} from '../../shared/i18n/useMessages';

export function describeContact(
  translate: Translate,
  {email, phoneNumber}: Entrant,
): string {
  return email ?? phoneNumber ?? translate('draws.deletedAccount');
}

export function describeVerification(
  translate: Translate,
  {isVerified}: Entrant,
): string {
  return translate(isVerified ? 'draws.verified' : 'draws.unverified');
}
