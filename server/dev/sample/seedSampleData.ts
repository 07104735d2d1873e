import { runInTransaction } from '../../src/database/transaction.ts';
import type { LocalServer } from '../localServer.ts';
import { seedAttendance } from './seedAttendance.ts';
import { seedChat } from './seedChat.ts';
import { seedDocuments } from './seedDocuments.ts';
import { seedMeetings } from './seedMeetings.ts';
import { seedLongReport } from './seedLongReport.ts';
import { seedLaws } from './seedLaws.ts';
import { seedHierarchy } from './seedHierarchy.ts';
import { seedMinistry } from './seedMinistry.ts';
import { seedSignatures } from './seedSignatures.ts';

/** Runs the real operations at past times, in one transaction so that an interrupt leaves nothing. */
export async function seedSampleData({ app, clock }: LocalServer): Promise<void> {
  // Nobody is connected yet, so nothing is announced.
  const realtime = { ...app.context.realtime, emitToUsers: () => {} };
  await runInTransaction({ ...app.context, realtime, pushSender: null }, async context => {
    const ministry = await seedMinistry(context, clock);
    await seedDocuments(ministry);
    await seedMeetings(ministry);
    await seedLongReport(ministry);
    await seedAttendance(ministry);
    await seedLaws(ministry);
    await seedHierarchy(ministry);
    await seedSignatures(ministry);
    await seedChat(ministry);
  });
  clock.reset();
}
