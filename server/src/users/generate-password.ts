import { randomInt } from 'node:crypto';

// Lowercase and without look-alikes (0 and o, 1 and l), to be dictated and typed on a phone.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns a password such as `k7mq-x2fd-9hwa-tn4e`, with 79 bits of entropy. */
export function generatePassword(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}
