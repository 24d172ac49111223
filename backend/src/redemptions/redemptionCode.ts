import {randomInt} from 'node:crypto';

/** Leaves out the look-alikes 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export function generateRedemptionCode(): string {
  return Array.from({length: CODE_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function isRedemptionCode(text: string): boolean {
  return CODE_PATTERN.test(text);
}
