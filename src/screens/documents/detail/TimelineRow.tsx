import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { Step } from '../../../components/Step';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { joinCaption } from '../../../i18n/formats';
import { colors, radii, spacing, type Tone } from '../../../theme';
import type { Schema } from '../../../types/api';

const eventAppearances: Record<Schema<'AuditAction'>, { icon: IconName; tone: Tone }> = {
  drafted: { icon: 'file-edit-outline', tone: 'neutral' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  discarded: { icon: 'delete-outline', tone: 'neutral' },
  sent_to_secretariat: { icon: 'tray-arrow-up', tone: 'info' },
  returned_to_owner: { icon: 'undo-variant', tone: 'warning' },
  registered: { icon: 'book-edit-outline', tone: 'info' },
  commented: { icon: 'comment-outline', tone: 'primary' },
  submitted: { icon: 'arrow-up-bold-outline', tone: 'warning' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  revised: { icon: 'file-undo-outline', tone: 'info' },
  marked_sent: { icon: 'send-check-outline', tone: 'success' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
  approval_reassigned: { icon: 'account-arrow-right-outline', tone: 'info' },
  approval_stranded: { icon: 'account-alert-outline', tone: 'danger' },
  handed_over: { icon: 'account-arrow-right-outline', tone: 'neutral' },
  forwarded: { icon: 'share-outline', tone: 'primary' },
  forward_passed_on: { icon: 'arrow-right', tone: 'info' },
  forward_returned: { icon: 'undo-variant', tone: 'danger' },
  forward_done: { icon: 'check', tone: 'success' },
  signatures_requested: { icon: 'file-sign', tone: 'violet' },
  signed: { icon: 'draw-pen', tone: 'success' },
  signature_declined: { icon: 'close', tone: 'danger' },
  signers_reminded: { icon: 'bell-ring-outline', tone: 'violet' },
  signing_cancelled: { icon: 'undo-variant', tone: 'neutral' },
  signer_removed: { icon: 'account-remove-outline', tone: 'warning' },
  text_saved: { icon: 'text-recognition', tone: 'neutral' },
};

interface TimelineRowProps {
  event: Schema<'TimelineEvent'>;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows join into one card. */
export function TimelineRow({ event, isFirst, isLast }: TimelineRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { action, actor, actingFor, comment, params, at } = event;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Step
        {...eventAppearances[action]}
        title={t(`documents.events.${action}`, { replace: { ...params, name: actor.displayName } })}
        caption={joinCaption(
          formatDateTime(at),
          actingFor && t('approvals.actingFor', { name: actingFor.displayName }),
        )}
        isLast={isLast}
      >
        {comment ? (
          <Text variant="small" selectable style={styles.comment}>
            {comment}
          </Text>
        ) : null}
      </Step>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, backgroundColor: colors.surface },
  first: { paddingTop: 14, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    paddingBottom: 14,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  comment: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
