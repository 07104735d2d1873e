import { requireSuccess } from './client.ts';
import { createTestDocument, getDocument, uploadTestFile } from './factories.ts';

export async function createDocumentWithFile(client, bytes, fields = {}) {
  const file = await uploadTestFile(client, 'attachment', bytes);
  return createTestDocument(client, { ...fields, fileIds: [file.id] });
}

/** Keeps the direction, title and files unless `fields` names them. */
export async function sendDocumentEdit(client, documentId, fields) {
  const { direction, title, revision, attachments } = await getDocument(client, documentId);
  const fileIds = attachments.filter(file => !file.isSuperseded).map(file => file.id);
  return client.put(`/documents/${documentId}`, { direction, title, revision, fileIds, ...fields });
}

export function editTestDocument(client, documentId, fields) {
  return requireSuccess(sendDocumentEdit(client, documentId, fields));
}

export async function setOcrText(client, documentId, ocrText) {
  const { revision } = await getDocument(client, documentId);
  await requireSuccess(client.put(`/documents/${documentId}/text`, { ocrText, revision }));
}
