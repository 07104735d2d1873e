import { PDFDocument } from '@cantoo/pdf-lib';
import { runInTransaction } from '../../src/database/transaction.ts';
import { lockReadableDocument } from '../../src/modules/documents/access.ts';
import { changeDocument } from '../../src/modules/documents/changeDocument.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { requireSuccess } from './client.ts';
import { createTestDocument, getDocument, uploadTestFile } from './factories.ts';

/** One page for each of `pageTexts`, which must be Latin. */
export async function createTextPdf(pageTexts) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 50, y: 700, size: 12 });
  return pdf.save();
}

export async function createDocumentWithFile(client, bytes, fields = {}) {
  const file = await uploadTestFile(client, 'attachment', bytes);
  return createTestDocument(client, { ...fields, fileIds: [file.id] });
}

export async function editTestDocument(client, documentId, fields) {
  const { direction, title, revision, attachments } = await getDocument(client, documentId);
  const fileIds = attachments.filter(file => !file.isSuperseded).map(file => file.id);
  return requireSuccess(
    client.put(`/documents/${documentId}`, { direction, title, revision, fileIds, ...fields }),
  );
}

export async function setOcrText(server, { orgId, admin }, documentId, ocrText) {
  await runInTransaction(
    await loadMemberContext(server.context, orgId, admin.userId),
    async context =>
      changeDocument(
        context,
        await lockReadableDocument(context, documentId),
        { action: 'edited' },
        { ocrText },
      ),
  );
}
