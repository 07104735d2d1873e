import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/Choices';
import { QueryList } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { TabScreen } from '../../components/TabScreen';
import { useInbox, type InboxView } from '../../hooks/useApprovals';
import { useHome } from '../../hooks/useHome';
import { ApprovalCard } from './ApprovalCard';
import { DecisionPrompt, type PendingDecision } from './DecisionPrompt';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<InboxView>('waiting');
  const query = useInbox(view);
  const waitingCount = useHome().data?.taskGroups.find(group => group.kind === 'approve')?.count;
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const closeSheet = (): void => setPendingDecision(null);

  const tabOptions: { value: InboxView; label: string }[] = [
    {
      value: 'waiting',
      label: waitingCount ? `${t('approvals.waiting')} (${waitingCount})` : t('approvals.waiting'),
    },
    { value: 'decided', label: t('approvals.decided') },
  ];

  return (
    <TabScreen
      title={t('tabs.Approvals')}
      dataUpdatedAt={query.dataUpdatedAt}
      tabs={<UnderlineTabs options={tabOptions} value={view} onChange={setView} />}
    >
      <QueryList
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
    </TabScreen>
  );
}
