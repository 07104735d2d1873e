import type { Mailer, PushSender, SmsSender } from '../src/adapters/senders.ts';

export interface SentCode {
  to: string;
  code: string;
}

export interface FakeSenders {
  mailer: Mailer;
  smsSender: SmsSender;
  pushSender: PushSender;
  sentCodes: SentCode[];
  sentPushes: { userId: string; title: string; body: string; data: Record<string, string> }[];
}

/** Senders that deliver nothing and record each call in memory. */
export function createFakeSenders(onCode?: (sentCode: SentCode) => void): FakeSenders {
  const sentCodes: FakeSenders['sentCodes'] = [];
  const sentPushes: FakeSenders['sentPushes'] = [];

  async function recordCode(to: string, text: string): Promise<void> {
    const sentCode = { to, code: text.match(/\d{6}/)?.[0] ?? '' };
    sentCodes.push(sentCode);
    onCode?.(sentCode);
  }

  return {
    sentCodes,
    sentPushes,
    mailer: { send: (to, _subject, text) => recordCode(to, text) },
    smsSender: { send: recordCode },
    pushSender: {
      getSubscription: userId => ({
        serverUrl: 'https://push.example.la',
        topic: `sample-${userId}`,
      }),
      async send(userId, title, body, data) {
        sentPushes.push({ userId, title, body, data });
      },
    },
  };
}
