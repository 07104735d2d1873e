import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/Choices';
import { QueryList } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { TabScreen } from '../../components/TabScreen';
import { useInbox, type InboxView } from '../../hooks/useApprovals';
import { useForwardInbox, useForwardTaskCount } from '../../hooks/useForwards';
import { useHome } from '../../hooks/useHome';
import { OwnActingStatus } from '../appointments/ActingStatus';
import { ForwardInbox } from '../forwarding/ForwardInbox';
import { ApprovalCard } from './ApprovalCard';
import { DecisionPrompt, type PendingDecision } from './DecisionPrompt';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<InboxView | 'forwarded'>('waiting');
  const view = tab === 'forwarded' ? 'waiting' : tab;
  const query = useInbox(view);
  const forwardQuery = useForwardInbox();
  const forwardCount = useForwardTaskCount();
  const waitingCount = useHome().data?.taskGroups.find(group => group.kind === 'approve')?.count;
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const closeSheet = (): void => setPendingDecision(null);

  const tabOptions: { value: typeof tab; label: string }[] = [
    {
      value: 'waiting',
      label: waitingCount ? `${t('approvals.waiting')} (${waitingCount})` : t('approvals.waiting'),
    },
    {
      value: 'forwarded',
      label: forwardCount
        ? `${t('forwarding.inboxTab')} (${forwardCount})`
        : t('forwarding.inboxTab'),
    },
    { value: 'decided', label: t('approvals.decided') },
  ];

  return (
    <TabScreen
      title={t('tabs.Approvals')}
      dataUpdatedAt={(tab === 'forwarded' ? forwardQuery : query).dataUpdatedAt}
      tabs={<UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />}
    >
      {tab === 'forwarded' ? (
        <ForwardInbox query={forwardQuery} />
      ) : (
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
      )}
      {pendingDecision && (
        <Sheet title={t(`documents.actions.${pendingDecision.decision}`)} onClose={closeSheet}>
          <DecisionPrompt {...pendingDecision} onDone={closeSheet} />
        </Sheet>
      )}
    </TabScreen>
  );
}
