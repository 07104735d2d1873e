import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { countDaysBetween } from '../../i18n/formats';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { Chip } from '../Chip';

const statusTones: Record<Schema<'DocumentStatus'>, Tone> = {
  draft: 'neutral',
  registered: 'info',
  in_review: 'warning',
  signing: 'violet',
  approved: 'success',
  rejected: 'danger',
  sent: 'success',
  archived: 'neutral',
};
export const documentStatuses = Object.keys(statusTones) as Schema<'DocumentStatus'>[];

export function StatusChip({ document }: { document: Schema<'DocumentSummary'> }) {
  const { t } = useTranslation();
  const { status, signing } = document;
  const label =
    signing?.status === 'open'
      ? t('signing.statusChip', { replace: signing })
      : t(`documents.statuses.${status}`);
  return <Chip label={label} tone={statusTones[status]} />;
}

/** Renders nothing unless every signer has signed and the document has not been rejected since. */
export function SignedChip({ document }: { document: Schema<'DocumentSummary'> }) {
  const { t } = useTranslation();
  if (document.signing?.status !== 'completed' || document.status === 'rejected') return null;
  return <Chip tone="success" icon="draw-pen" label={t('signing.signed')} />;
}

export function UrgencyChip({ urgency }: { urgency: Schema<'Urgency'> }) {
  const { t } = useTranslation();
  if (urgency === 'normal') return null;
  return <Chip label={t(`documents.urgencies.${urgency}`)} tone="danger" icon="lightning-bolt" />;
}

/** The due date in words. `isDueOrOverdue` means that an open document is due today or overdue. */
export function useDueText({
  dueDate,
  isOpen,
}: Schema<'DocumentSummary'>): { text: string; isDueOrOverdue: boolean } | null {
  const { t } = useTranslation();
  const { getDate, formatDate } = useFormats();
  if (!dueDate) return null;
  const overdueDays = countDaysBetween(dueDate, getDate());
  if (!isOpen || overdueDays < 0)
    return { text: t('documents.dueOn', { date: formatDate(dueDate) }), isDueOrOverdue: false };
  return {
    text:
      overdueDays === 0 ? t('documents.dueToday') : t('documents.overdue', { count: overdueDays }),
    isDueOrOverdue: true,
  };
}

export function DueChip({ document }: { document: Schema<'DocumentSummary'> }) {
  const due = useDueText(document);
  return (
    due && (
      <Chip
        label={due.text}
        icon="clock-outline"
        tone={due.isDueOrOverdue ? 'danger' : 'neutral'}
      />
    )
  );
}
