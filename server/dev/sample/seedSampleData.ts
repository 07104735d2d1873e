import { runInTransaction } from '../../src/database/transaction.ts';
import type { LocalServer } from '../localServer.ts';
import { seedChat } from './seedChat.ts';
import { seedDocuments } from './seedDocuments.ts';
import { seedMinistry } from './seedMinistry.ts';

/** Runs the real operations at past times, in one transaction so that an interrupt leaves nothing. */
export async function seedSampleData({ app, clock }: LocalServer): Promise<void> {
  await runInTransaction({ ...app.context, pushSender: null }, async context => {
    const ministry = await seedMinistry(context, clock);
    await seedDocuments(ministry);
    await seedChat(ministry);
  });
  clock.reset();
}
