import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 6;
export const MAXIMUM_PIN_FAILURES = 5;

export interface PinHash {
  salt: string;
  iterationCount: number;
  hash: string;
}

/** Low, because Hermes has no JIT. The keychain and the failure limit are what protect six digits. */
const ITERATION_COUNT = 1000;

function deriveHash(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount, dkLen: 32 }));
}

export function hashPin(pin: string): PinHash {
  const salt = bytesToHex(randomBytes(16));
  return { salt, iterationCount: ITERATION_COUNT, hash: deriveHash(pin, salt, ITERATION_COUNT) };
}

export function isPinCorrect(pin: string, { salt, iterationCount, hash }: PinHash): boolean {
  return deriveHash(pin, salt, iterationCount) === hash;
}
