import { randomUUID } from 'node:crypto';
import { openDirectConversation } from '../../src/modules/chat/conversations.ts';
import { createGroup } from '../../src/modules/chat/groups.ts';
import type { NewMessage } from '../../src/modules/chat/schemas.ts';
import { sendMessage } from '../../src/modules/chat/sendMessage.ts';
import { markAsRead } from '../../src/modules/chat/unread.ts';
import { listDocuments } from '../../src/modules/documents/listDocuments.ts';
import { samplePhrases } from './chatPhrases.ts';
import { uploadSampleLetter } from './letterPdf.ts';
import type { SamplePerson } from './people.ts';
import type { SampleMinistry } from './seedMinistry.ts';

export async function seedChat({
  orgId,
  userIds,
  getContext,
  setClock,
}: SampleMinistry): Promise<void> {
  async function send(
    conversationId: string,
    sender: SamplePerson,
    content: Partial<NewMessage>,
  ): Promise<void> {
    const context = getContext(sender);
    const { sequence } = await sendMessage(context, {
      orgId,
      conversationId,
      clientId: randomUUID(),
      text: null,
      ...content,
    });
    await markAsRead(context, conversationId, sequence);
  }

  setClock(-3, '10:05');
  const records = await openDirectConversation(getContext('secretariat'), userIds.director);
  const {
    items: [letter],
  } = await listDocuments(getContext('secretariat'), {
    direction: 'incoming',
    status: 'approved',
    search: '',
    limit: 1,
  });
  await send(records.id, 'secretariat', { text: samplePhrases.letter.lo, documentId: letter?.id });
  setClock(-3, '10:12');
  await send(records.id, 'director', { text: samplePhrases.thanks.lo });

  setClock(-2, '15:40');
  const team = await createGroup(getContext('director'), {
    name: 'Planning team',
    memberIds: [userIds.member, userIds.divisionHead, userIds.budgetOfficer, userIds.assistant],
  });
  await send(team.id, 'assistant', { text: samplePhrases.agenda.lo });
  setClock(-1, '08:31');
  await send(team.id, 'member', { text: samplePhrases.checkReport.lo });
  const report = await uploadSampleLetter(getContext('member'), 'ບົດລາຍງານ', 2);
  await send(team.id, 'member', { fileId: report.id });
  setClock(-1, '08:40');
  await send(team.id, 'director', { text: samplePhrases.figures.en });
  setClock(-1, '08:44');
  await send(team.id, 'budgetOfficer', { text: samplePhrases.joining.vi });

  setClock(-1, '16:10');
  for (const recipient of ['member', 'director'] as const) {
    const { id } = await openDirectConversation(getContext('divisionHead'), userIds[recipient]);
    await send(id, 'divisionHead', { text: samplePhrases.tables.lo });
  }
}
