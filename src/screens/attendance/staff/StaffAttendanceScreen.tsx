import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../../components/Choices';
import { Screen } from '../../../components/Screen';
import { useRosterSummary } from '../../../hooks/useAttendanceAdmin';
import { useFormats } from '../../../hooks/useFormats';
import { FlaggedRecordList } from './FlaggedRecordList';
import { Roster } from './Roster';

export function StaffAttendanceScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { data: summary, dataUpdatedAt } = useRosterSummary();
  const [tab, setTab] = useState<'today' | 'review'>('today');
  const reviewCountSuffix = summary?.pendingReviewCount ? ` (${summary.pendingReviewCount})` : '';
  const options: { value: typeof tab; label: string }[] = [
    { value: 'today', label: t('common.today') },
    { value: 'review', label: `${t('attendance.forReview')}${reviewCountSuffix}` },
  ];

  return (
    <Screen
      title={t('attendance.staff.title')}
      subtitle={summary && formatDate(summary.date, 'longDate')}
      tabs={<UnderlineTabs options={options} value={tab} onChange={setTab} />}
      dataUpdatedAt={dataUpdatedAt}
    >
      {tab === 'today' ? <Roster /> : <FlaggedRecordList />}
    </Screen>
  );
}
