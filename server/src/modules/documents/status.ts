import type { DocumentStatus } from './tables.ts';

const nextStatuses: Record<DocumentStatus, readonly DocumentStatus[]> = {
  draft: ['registered', 'archived'],
  registered: ['in_review', 'signing', 'sent', 'archived'],
  in_review: ['approved', 'rejected', 'registered', 'archived'],
  signing: ['registered', 'approved', 'rejected', 'archived'],
  approved: ['signing', 'sent', 'archived'],
  rejected: ['registered', 'archived'],
  sent: ['archived'],
  archived: [],
};

export function canChangeStatus(from: DocumentStatus, to: DocumentStatus): boolean {
  return nextStatuses[from].includes(to);
}
