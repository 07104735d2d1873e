import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryView, ScrollBody, useRefreshControl } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAttendanceHistory } from '../../hooks/useAttendance';
import { useFormats } from '../../hooks/useFormats';
import { useHome } from '../../hooks/useHome';
import { addMonths, getMonth } from '../../i18n/months';
import { MonthHistory } from './MonthHistory';
import { TodayCard } from './TodayCard';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { getDate, formatDate } = useFormats();
  const homeQuery = useHome();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(homeQuery.data?.attendance.date ?? getDate()), monthOffset);
  const historyQuery = useAttendanceHistory(month);
  const refreshControl = useRefreshControl(() =>
    Promise.all([homeQuery.refetch(), historyQuery.refetch()]),
  );

  return (
    <Screen title={t('attendance.title')} dataUpdatedAt={homeQuery.dataUpdatedAt}>
      <ScrollBody refreshControl={refreshControl}>
        <QueryView query={homeQuery}>
          {home => (
            <>
              <TodayCard attendance={home.attendance} />
              <PeriodStepper
                title={formatDate(`${month}-01`, 'month')}
                isLatest={monthOffset === 0}
                onStep={direction => setMonthOffset(monthOffset + direction)}
              />
              <QueryView query={historyQuery} skeletonCardCount={3}>
                {history => <MonthHistory history={history} />}
              </QueryView>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
