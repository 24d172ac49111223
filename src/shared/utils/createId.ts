import {getRandomBytes} from 'expo-crypto';
import {v4 as createUuid} from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createId(): string {
  // Hermes has no global `crypto` for uuid to draw from.
  return createUuid({random: getRandomBytes(UUID_BYTE_COUNT)});
}
