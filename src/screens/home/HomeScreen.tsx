import { useTranslation } from 'react-i18next';
import { QueryBody } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { useHome } from '../../hooks/useHome';
import type { Schema } from '../../types/api';
import { HomeAttendanceRow } from '../attendance/HomeAttendanceRow';
import { NewOrganisationSetup } from '../admin/SetupChecklist';
import { GreetingCard } from './GreetingCard';
import { OrganisationPill } from './OrganisationPill';
import { QuickActions } from './QuickActions';
import { TaskFigures, TaskList } from './TaskSection';
import { TodayMeetings } from './TodayMeetings';

function countTasks({ taskGroups, joinRequestCount }: Schema<'Home'>): number {
  return taskGroups.reduce((total, group) => total + group.count, joinRequestCount);
}

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useHome();
  return (
    <TabScreen
      title={t('tabs.Home')}
      subtitle={<OrganisationPill />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryBody query={query}>
        {home => (
          <>
            <GreetingCard taskCount={countTasks(home)}>
              <HomeAttendanceRow attendance={home.attendance} />
            </GreetingCard>
            <NewOrganisationSetup />
            <TaskFigures home={home} />
            <TaskList taskGroups={home.taskGroups} />
            <TodayMeetings meetings={home.todayMeetings} />
            <QuickActions />
          </>
        )}
      </QueryBody>
    </TabScreen>
  );
}
