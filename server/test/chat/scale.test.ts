import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { getConversation } from '../../src/modules/chat/conversations.ts';
import { listMessages } from '../../src/modules/chat/messages.ts';
import { markAsRead } from '../../src/modules/chat/unread.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { createTestGroup } from '../support/chat.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, member, director } = await createTestOrganisation(server);

async function createFilledGroup(messageCount) {
  const { id } = await createTestGroup(member, [director]);
  await server.database.execute(sql`
    insert into messages (id, conversation_id, sequence, sender_id, text, sent_at)
    select gen_random_uuid(), ${id}, n, ${member.userId}, 'Message ' || n, now()
    from generate_series(1, ${messageCount}::int) n`);
  await server.database.execute(
    sql`update conversations set last_sequence = ${messageCount} where id = ${id}`,
  );
  return { id, messageCount };
}

/** Counts the rows of `messages` that PostgreSQL reads to open a conversation and load an older page. */
async function countRowsRead({ id, messageCount }) {
  return runInTransaction(
    await loadMemberContext(server.context, orgId, director.userId),
    async context => {
      async function getRowCount() {
        const { rows } = await context.database.execute(
          sql`select (seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables where relname = 'messages'`,
        );
        return rows[0].count;
      }
      const initialCount = await getRowCount();
      await getConversation(context, id);
      await listMessages(context, id, { limit: 30 });
      await listMessages(context, id, { limit: 30, before: messageCount / 2 });
      await markAsRead(context, id, messageCount);
      return (await getRowCount()) - initialCount;
    },
  );
}

it('reads as few rows for a conversation of 100,000 messages as for one of 100', async () => {
  const longGroup = await createFilledGroup(100_000);
  const shortGroup = await createFilledGroup(100);
  await server.database.execute(sql`analyze`);

  const shortCount = await countRowsRead(shortGroup);
  const longCount = await countRowsRead(longGroup);

  expect(shortCount).toBeGreaterThan(0);
  expect(longCount).toBeLessThan(shortCount * 1.5);
});
