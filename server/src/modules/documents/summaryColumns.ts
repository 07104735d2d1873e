import { sql } from 'drizzle-orm';
import { signingProgressColumn } from '../signatures/conditions.ts';
import { documents } from './tables.ts';

/** Work remains on the document, so its due date still applies. */
export const isDocumentOpen = sql<boolean>`(${documents.completedAt} is null and ${documents.status} not in ('sent', 'archived'))`;

/** The columns of a `DocumentSummary`. */
export const documentSummaryColumns = {
  id: documents.id,
  direction: documents.direction,
  status: documents.status,
  urgency: documents.urgency,
  refNo: documents.refNo,
  title: documents.title,
  counterparty: documents.counterparty,
  dueDate: documents.dueDate,
  isOpen: isDocumentOpen,
  listedAt: documents.listedAt,
  signing: signingProgressColumn,
};
