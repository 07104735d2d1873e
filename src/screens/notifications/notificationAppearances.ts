import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';

export const notificationAppearances: Record<
  Schema<'NotificationKind'>,
  { icon: IconName; tone: Tone }
> = {
  join_requested: { icon: 'account-plus-outline', tone: 'success' },
  join_approved: { icon: 'account-check-outline', tone: 'success' },
  join_declined: { icon: 'account-cancel-outline', tone: 'danger' },
  draft_received: { icon: 'book-edit-outline', tone: 'info' },
  draft_returned: { icon: 'undo-variant', tone: 'warning' },
  draft_registered: { icon: 'book-check-outline', tone: 'info' },
  document_commented: { icon: 'comment-outline', tone: 'primary' },
  approval_requested: { icon: 'check-decagram-outline', tone: 'warning' },
  document_approved: { icon: 'check', tone: 'success' },
  document_rejected: { icon: 'close', tone: 'danger' },
  document_due: { icon: 'clock-outline', tone: 'warning' },
  document_overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  approval_stranded: { icon: 'account-alert-outline', tone: 'danger' },
  documents_handed_over: { icon: 'account-arrow-right-outline', tone: 'primary' },
  appointment_created: { icon: 'account-switch-outline', tone: 'violet' },
  appointment_revoked: { icon: 'account-switch-outline', tone: 'neutral' },
  forward_to_route: { icon: 'routes', tone: 'info' },
  forward_delivered: { icon: 'clipboard-check-outline', tone: 'primary' },
  forward_returned: { icon: 'undo-variant', tone: 'danger' },
  forward_done: { icon: 'check', tone: 'success' },
  signature_requested: { icon: 'draw-pen', tone: 'violet' },
  signature_due: { icon: 'draw-pen', tone: 'violet' },
  signature_reminder: { icon: 'bell-ring-outline', tone: 'violet' },
  signature_declined: { icon: 'close', tone: 'danger' },
  signing_cancelled: { icon: 'undo-variant', tone: 'neutral' },
  document_signed: { icon: 'file-sign', tone: 'success' },
  meeting_invited: { icon: 'calendar-plus', tone: 'primary' },
  meeting_changed: { icon: 'calendar-edit', tone: 'warning' },
  meeting_uninvited: { icon: 'calendar-minus', tone: 'neutral' },
  meeting_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  meeting_declined: { icon: 'account-cancel-outline', tone: 'neutral' },
  meeting_transferred: { icon: 'calendar-account-outline', tone: 'primary' },
  meeting_reminder: { icon: 'bell-ring-outline', tone: 'warning' },
};
