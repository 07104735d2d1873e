import { createHash, createHmac } from 'node:crypto';

const SESSION_IDLE_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

/** Keyed with `secret`, because an unkeyed hash of six digits is trivial to reverse. */
export function hashCode(secret: string, requestId: string, code: string): string {
  return createHmac('sha256', secret).update(`${requestId}:${code}`).digest('hex');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A session that was last used before the returned time has expired. */
export function getSessionCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_LIFETIME_MS);
}
