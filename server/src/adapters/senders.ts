export interface Mailer {
  send(to: string, subject: string, text: string): Promise<void>;
}

export interface SmsSender {
  /** `to` is an E.164 number. */
  send(to: string, text: string): Promise<void>;
}

export interface PushSubscription {
  serverUrl: string;
  topic: string;
}

export interface PushSender {
  /** Where the user's phone subscribes. */
  getSubscription(userId: string): PushSubscription;
  /** `title` and `body` are generic: they never hold a document title or a message. */
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
