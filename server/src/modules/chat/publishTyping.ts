import { and, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { activeMemberIds } from './access.ts';
import type { ConversationParams } from './schemas.ts';
import { conversations } from './tables.ts';

export async function publishTyping(
  { database, realtime, userId }: UserContext,
  { orgId, conversationId }: ConversationParams,
): Promise<null> {
  const query = getPreparedQuery(database, 'publishTyping', () =>
    database
      .select({
        memberIds: activeMemberIds,
        user: { id: users.id, displayName: users.displayName },
      })
      .from(conversations)
      .innerJoin(users, eq(users.id, sql.placeholder('userId')))
      .where(
        and(
          eq(conversations.id, sql.placeholder('conversationId')),
          eq(conversations.orgId, sql.placeholder('orgId')),
        ),
      ),
  );
  const [row] = await query.execute({ orgId, conversationId, userId });
  if (!row?.memberIds.includes(userId)) throw new AppError('NOT_FOUND');

  const recipientIds = row.memberIds.filter(memberId => memberId !== userId);
  realtime.emitToUsers(recipientIds, 'typing', { orgId, conversationId, user: row.user });
  return null;
}
