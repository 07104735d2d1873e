import { inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Language } from '../../schemas.ts';
import { users } from '../accounts/tables.ts';

const PUSH_TITLE = 'Champa Office';

/** Push text leaves the app's access control, so it never names a document, person or message. */
const pushBodies = {
  notification: {
    lo: 'ທ່ານມີແຈ້ງເຕືອນໃໝ່',
    en: 'You have a new notification',
    th: 'คุณมีการแจ้งเตือนใหม่',
    vi: 'Bạn có thông báo mới',
    zh: '您有一条新通知',
  },
  message: {
    lo: 'ທ່ານມີຂໍ້ຄວາມໃໝ່',
    en: 'You have a new message',
    th: 'คุณมีข้อความใหม่',
    vi: 'Bạn có tin nhắn mới',
    zh: '您有一条新消息',
  },
} satisfies Record<string, Record<Language, string>>;

/** Starts sending and returns at once: a slow or failing sender never affects the action. */
export function sendPush(
  { database, pushSender, log }: AppContext,
  userIds: string[],
  bodyName: keyof typeof pushBodies,
  data: Record<string, string>,
): void {
  if (!pushSender || userIds.length === 0) return;
  const logFailure = (error: unknown) => log.warn({ err: error }, 'push delivery failed');

  database
    .select({ id: users.id, language: users.language })
    .from(users)
    .where(inArray(users.id, userIds))
    .then(async recipients => {
      for (const { id, language } of recipients) {
        await pushSender
          .send(id, PUSH_TITLE, pushBodies[bodyName][language], data)
          .catch(logFailure);
      }
    })
    .catch(logFailure);
}
