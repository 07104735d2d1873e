import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import type { PagedQuery } from '../../hooks/useApi';
import type { InboxView } from '../../hooks/useApprovals';
import type { Schema } from '../../types/api';
import { OwnActingStatus } from '../appointments/ActingStatus';
import { ApprovalCard } from './ApprovalCard';
import { DecisionPrompt, type PendingDecision } from './DecisionPrompt';

interface ApprovalInboxProps {
  view: InboxView;
  query: PagedQuery<Schema<'ApprovalItem'>>;
}

/** The approval steps that wait for the user, or those that the user has decided. */
export function ApprovalInbox({ view, query }: ApprovalInboxProps) {
  const { t } = useTranslation();
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const closeSheet = (): void => setPendingDecision(null);
  return (
    <>
      <QueryList
        ListHeaderComponent={<OwnActingStatus />}
        query={query}
        renderItem={item => <ApprovalCard item={item} onDecide={setPendingDecision} />}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={t(`approvals.emptyTitles.${view}`)}
            text={t(`approvals.emptyTexts.${view}`)}
          />
        }
      />
      {pendingDecision && (
        <Sheet title={t(`documents.actions.${pendingDecision.decision}`)} onClose={closeSheet}>
          <DecisionPrompt {...pendingDecision} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
