import { createHmac } from 'node:crypto';
import type { PushSender, PushSubscription } from './senders.ts';

const TIMEOUT_MS = 10_000;
/** ntfy accepts topic names of up to 64 characters. */
const TOPIC_HASH_LENGTH = 32;

export interface NtfyOptions {
  url: string;
  /** An access token, if the server restricts publishing. */
  token?: string;
  /** Keys the topic names, so that one user cannot derive another's. */
  secret: string;
}

export function createNtfyPushSender({ url, token, secret }: NtfyOptions): PushSender {
  function getSubscription(userId: string): PushSubscription {
    const hash = createHmac('sha256', secret).update(`push-topic:${userId}`).digest('hex');
    return { serverUrl: url, topic: `champa-${hash.slice(0, TOPIC_HASH_LENGTH)}` };
  }

  return {
    getSubscription,
    async send(userId, title, message) {
      const response = await fetch(url, {
        method: 'POST',
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ topic: getSubscription(userId).topic, title, message }),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`ntfy answered with status ${response.status}`);
    },
  };
}
