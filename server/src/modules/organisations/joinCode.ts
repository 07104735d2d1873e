import { randomInt } from 'node:crypto';
import { toAsciiDigits } from '../../text/searchKey.ts';

/** Omits 0, 1, I and O, which are easy to confuse. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

export function generateJoinCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function normaliseJoinCode(typedCode: string): string {
  return toAsciiDigits(typedCode).toUpperCase().replace(/[\s-]/g, '');
}
