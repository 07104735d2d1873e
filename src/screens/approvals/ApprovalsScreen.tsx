import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/Choices';
import { TabScreen } from '../../components/TabScreen';
import { useInbox, type InboxView } from '../../hooks/useApprovals';
import { useForwardInbox, useForwardTaskCount } from '../../hooks/useForwards';
import { useTaskCount } from '../../hooks/useHome';
import { ForwardInbox } from '../forwarding/ForwardInbox';
import { ApprovalInbox } from './ApprovalInbox';

type Tab = InboxView | 'forwarded';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} (${count})` : label;
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const approvalCount = useTaskCount('approve');
  const forwardCount = useForwardTaskCount();
  const [tab, setTab] = useState<Tab>('waiting');
  const view = tab === 'forwarded' ? 'waiting' : tab;
  const approvalQuery = useInbox(view);
  const forwardQuery = useForwardInbox();

  const tabOptions: { value: Tab; label: string }[] = [
    { value: 'waiting', label: appendCount(t('approvals.waiting'), approvalCount) },
    { value: 'forwarded', label: appendCount(t('forwarding.inboxTab'), forwardCount) },
    { value: 'decided', label: t('approvals.decided') },
  ];

  return (
    <TabScreen
      title={t('tabs.Approvals')}
      dataUpdatedAt={(tab === 'forwarded' ? forwardQuery : approvalQuery).dataUpdatedAt}
      tabs={<UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />}
    >
      {tab === 'forwarded' ? (
        <ForwardInbox query={forwardQuery} />
      ) : (
        <ApprovalInbox view={view} query={approvalQuery} />
      )}
    </TabScreen>
  );
}
