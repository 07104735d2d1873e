import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { CommentPrompt } from '../../components/Prompts';
import { useEnqueueAction } from '../../hooks/useQueue';
import type { Schema } from '../../types/api';

export interface PendingDecision {
  decision: 'approve' | 'reject';
  approvalId: string;
  document: Schema<'DocumentSummary'>;
}

const decisionButtons = {
  approve: { icon: 'check', variant: 'success' },
  reject: { icon: 'close', variant: 'danger' },
} as const;

export function DecisionPrompt({
  decision,
  approvalId,
  document,
  onDone,
}: PendingDecision & { onDone(): void }) {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction<PendingDecision['decision']>();
  const isRejection = decision === 'reject';

  return (
    <CommentPrompt
      draftName={`${decision}:${approvalId}`}
      label={isRejection ? t('approvals.reason') : t('common.optionalComment')}
      isRequired={isRejection}
      button={{ ...decisionButtons[decision], label: t(`documents.actions.${decision}`) }}
      worksOffline
      onConfirm={comment =>
        enqueueAction.mutateAsync({
          type: decision,
          subjectId: document.id,
          label: document.title,
          payload: { approvalId, comment },
        })
      }
      onDone={onDone}
    >
      <ListRow
        icon="file-document-outline"
        title={document.title}
        caption={document.refNo ?? undefined}
      />
    </CommentPrompt>
  );
}
