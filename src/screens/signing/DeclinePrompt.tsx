import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { CommentPrompt } from '../../components/Prompts';
import { useEnqueueAction } from '../../hooks/useQueue';
import type { Schema } from '../../types/api';

export function DeclinePrompt({
  document,
  onDone,
}: {
  document: Schema<'DocumentDetail'>;
  onDone(): void;
}) {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction<'decline_signature'>();
  const signRequestId = document.signRequest?.id;
  if (!signRequestId) return null;
  return (
    <CommentPrompt
      draftName={`decline_signature:${signRequestId}`}
      label={t('signing.declineReason')}
      isRequired
      button={{ icon: 'close', variant: 'danger', label: t('documents.actions.decline_signature') }}
      worksOffline
      onConfirm={comment =>
        enqueueAction.mutateAsync({
          type: 'decline_signature',
          subjectId: document.id,
          label: document.title,
          payload: { signRequestId, comment },
        })
      }
      onDone={onDone}
    >
      <Notice tone="warning" text={t('signing.declineNotice')} />
    </CommentPrompt>
  );
}
