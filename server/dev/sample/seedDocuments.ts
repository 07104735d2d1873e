import { and, eq } from 'drizzle-orm';
import { decideApproval, type Decision } from '../../src/modules/approvals/decideApproval.ts';
import { submitForApproval } from '../../src/modules/approvals/submission.ts';
import { approvals } from '../../src/modules/approvals/tables.ts';
import { createDocument } from '../../src/modules/documents/createDocument.ts';
import { registerDocument } from '../../src/modules/documents/drafts.ts';
import { archiveDocument, markDocumentSent } from '../../src/modules/documents/lifecycle.ts';
import { newDocumentSchema } from '../../src/modules/documents/schemas.ts';
import { directionEnum, type Direction } from '../../src/modules/documents/tables.ts';
import { addComment } from '../../src/modules/documents/timeline.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { sampleDocuments, type SampleDocument, type SampleStage } from './documentList.ts';
import { uploadSampleLetter } from './letterPdf.ts';
import type { SampleMinistry } from './seedMinistry.ts';

const HOUR_MS = 60 * 60 * 1000;
const APPROVAL: Decision = { decision: 'approved', comment: null };
const REJECTION: Decision = {
  decision: 'rejected',
  comment: 'Please attach three quotations and resubmit.',
};

/** Decides the pending step a day later, and returns whether another step follows. */
async function decidePendingStep(
  ministry: SampleMinistry,
  documentId: string,
  decision: Decision,
): Promise<boolean> {
  ministry.clock.advance(23 * HOUR_MS);
  const context = ministry.getContext('admin');
  const [step] = await context.database
    .select()
    .from(approvals)
    .where(and(eq(approvals.documentId, documentId), eq(approvals.decision, 'pending')));
  if (!step?.approverId)
    throw new Error(`Sample document ${documentId} has no assigned pending step`);
  const approver = await loadMemberContext(context, ministry.orgId, step.approverId);
  return (await decideApproval(approver, step.id, decision)).status === 'in_review';
}

async function decideUntilStage(
  ministry: SampleMinistry,
  documentId: string,
  stage: SampleStage,
): Promise<void> {
  if (stage === 'in_review') return;
  let hasNextStep = await decidePendingStep(
    ministry,
    documentId,
    stage === 'rejected' ? REJECTION : APPROVAL,
  );
  while (hasNextStep && stage !== 'second_step')
    hasNextStep = await decidePendingStep(ministry, documentId, APPROVAL);
  if (stage === 'sent') await markDocumentSent(ministry.getContext('secretariat'), documentId);
  if (stage === 'archived') await archiveDocument(ministry.getContext('admin'), documentId);
}

async function seedDocument(
  ministry: SampleMinistry,
  direction: Direction,
  sample: SampleDocument,
): Promise<void> {
  const [ageDays, owner, stage, title, { dueInDays, isRestricted, ...details } = {}] = sample;
  ministry.setClock(-ageDays, `08:${10 + (title.length % 45)}`);
  const file = await uploadSampleLetter(ministry.getContext(owner), title, 1 + (ageDays % 3));
  const { id, status } = await createDocument(
    ministry.getContext(owner),
    newDocumentSchema.parse({
      ...details,
      direction,
      title,
      senderRefNo: `${400 - ageDays}/ຕຢ`,
      senderDate: ministry.getDate(-ageDays - 2),
      dueDate: dueInDays === undefined ? null : ministry.getDate(dueInDays),
      isVisibleToAllUnits: !isRestricted,
      fileIds: [file.id],
      isDraft: stage === 'draft',
    }),
  );
  if (stage === 'draft' || stage === 'to_register') return;

  ministry.clock.advance(HOUR_MS / 2);
  if (status === 'draft') await registerDocument(ministry.getContext('secretariat'), id);
  if (details.urgency)
    await addComment(ministry.getContext('cabinetChief'), id, 'ຂໍໃຫ້ພິຈາລະນາໂດຍໄວ ກ່ອນກອງປະຊຸມຄັ້ງຕໍ່ໄປ.');
  if (stage === 'registered') return;

  ministry.clock.advance(HOUR_MS);
  await submitForApproval(ministry.getContext(owner), id, null);
  await decideUntilStage(ministry, id, stage);
}

export async function seedDocuments(ministry: SampleMinistry): Promise<void> {
  for (const direction of directionEnum.enumValues) {
    for (const sample of sampleDocuments[direction])
      await seedDocument(ministry, direction, sample);
  }
}
