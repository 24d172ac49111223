import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {createRefusal} from '../core/refusal';

export interface Recipient {
  channel: 'email' | 'phone';
  /** A lower-case email address, or a phone number in E.164. */
  address: string;
}

export function parseRecipient({
  email,
  phone = '',
}: {
  email?: string;
  phone?: string;
}): Recipient {
  if (email) {
    return {channel: 'email', address: email};
  }
  const phoneNumber = parsePhoneNumberFromString(phone, 'AT');
  if (phoneNumber?.country !== 'AT' || phoneNumber.getType() !== 'MOBILE') {
    throw createRefusal(
      'invalid-request',
      'phone must be an Austrian mobile number',
      {
        field: 'phone',
        rule: 'phone',
      },
    );
  }
  return {channel: 'phone', address: phoneNumber.number};
}
