import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CommentPrompt } from '../../../components/Prompts';
import { QueryList } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFlaggedRecords, useReviewRecord } from '../../../hooks/useAttendanceAdmin';
import { useFormats } from '../../../hooks/useFormats';
import { joinCaption } from '../../../i18n/formats';
import { colors } from '../../../theme';
import type { Schema } from '../../../types/api';
import { DayStatusChip, FlagList, getRecordStatus, useFormatRecordTimes } from '../RecordDetails';

interface PendingReview {
  record: Schema<'FlaggedRecord'>;
  decision: 'accepted' | 'rejected';
}

function RecordSummary({ record }: Pick<PendingReview, 'record'>) {
  const { formatDay } = useFormats();
  const formatTimes = useFormatRecordTimes();
  const { displayName } = record.person;
  return (
    <Column>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        caption={joinCaption(formatDay(record.checkIn), formatTimes(record))}
        trailing={<DayStatusChip status={getRecordStatus(record)} />}
      />
      <FlagList record={record} />
    </Column>
  );
}

function ReviewSheet({ record, decision, onClose }: PendingReview & { onClose(): void }) {
  const { t } = useTranslation();
  const reviewRecord = useReviewRecord(record.id);
  const label = t(`attendance.review.actions.${decision}`);
  const isRejection = decision === 'rejected';
  return (
    <Sheet title={t(`attendance.review.titles.${decision}`)} onClose={onClose}>
      <CommentPrompt
        draftName={`attendanceReview:${record.id}`}
        label={t('common.optionalComment')}
        button={{ label, variant: isRejection ? 'danger' : 'success' }}
        doneText={t('attendance.review.done')}
        onConfirm={comment => reviewRecord.mutateAsync({ decision, comment })}
        onDone={onClose}
      >
        <RecordSummary record={record} />
        {isRejection && (
          <Text color={colors.textSecondary}>{t('attendance.review.rejectText')}</Text>
        )}
      </CommentPrompt>
    </Sheet>
  );
}

export function FlaggedRecordList() {
  const { t } = useTranslation();
  const query = useFlaggedRecords();
  const [review, setReview] = useState<PendingReview | null>(null);
  return (
    <>
      <QueryList
        query={query}
        emptyState={
          <EmptyState
            icon="flag-checkered"
            tone="success"
            title={t('attendance.review.emptyTitle')}
            text={t('attendance.review.emptyText')}
          />
        }
        renderItem={record => (
          <Card label={record.person.displayName}>
            <RecordSummary record={record} />
            <ButtonRow>
              <Button
                fill
                icon="close"
                variant="dangerOutline"
                label={t('attendance.review.actions.rejected')}
                onPress={() => setReview({ record, decision: 'rejected' })}
              />
              <Button
                fill
                icon="check"
                variant="success"
                label={t('attendance.review.actions.accepted')}
                onPress={() => setReview({ record, decision: 'accepted' })}
              />
            </ButtonRow>
          </Card>
        )}
      />
      {review && <ReviewSheet {...review} onClose={() => setReview(null)} />}
    </>
  );
}
