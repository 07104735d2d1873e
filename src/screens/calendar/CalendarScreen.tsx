import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { UnderlineTabs } from '../../components/Choices';
import {
  getVisibleData,
  QueryList,
  QueryView,
  ScrollBody,
  useRefreshControl,
} from '../../components/QueryView';
import { EmptyState } from '../../components/States';
import { TabScreen } from '../../components/TabScreen';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormats } from '../../hooks/useFormats';
import { spacing } from '../../theme';
import { DaySection } from './DaySection';
import { MonthGrid } from './MonthGrid';
import { PeriodHeader } from './PeriodHeader';
import { getPeriod, type CalendarView } from './periods';

const VIEWS: CalendarView[] = ['month', 'agenda'];

interface ViewProps {
  query: ReturnType<typeof useCalendar>;
  date: string;
  onChange(date: string): void;
}

function MonthView({ query, date, onChange }: ViewProps) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollBody refreshControl={refreshControl}>
      <Card style={styles.monthCard}>
        <PeriodHeader view="month" date={date} onChange={onChange} />
        <MonthGrid days={getVisibleData(query) ?? []} selectedDate={date} onSelect={onChange} />
      </Card>
      <View style={styles.aboveButton}>
        <QueryView query={query} skeletonCardCount={2}>
          {days => <DaySection date={date} day={days.find(day => day.date === date)} />}
        </QueryView>
      </View>
    </ScrollBody>
  );
}

function AgendaView({ query, date, onChange }: ViewProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  return (
    <QueryList
      query={{ data: data?.map(day => ({ ...day, id: day.date })), error, refetch }}
      ListHeaderComponent={
        <Card style={styles.agendaHeader}>
          <PeriodHeader view="agenda" date={date} onChange={onChange} />
        </Card>
      }
      renderItem={day => <DaySection date={day.date} day={day} />}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('calendar.empty')}
          text={t('calendar.emptyText')}
        />
      }
      contentContainerStyle={styles.aboveButton}
    />
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormats().getDate();
  const [view, setView] = useState<CalendarView>('month');
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const { startDate, dayCount } = getPeriod(view, date);
  const query = useCalendar(startDate, dayCount);
  const ActiveView = view === 'month' ? MonthView : AgendaView;

  return (
    <TabScreen
      title={t('tabs.Calendar')}
      dataUpdatedAt={query.dataUpdatedAt}
      tabs={
        <UnderlineTabs
          options={VIEWS.map(value => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <ActiveView query={query} date={date} onChange={setChosenDate} />
      <FloatingButton
        icon="plus"
        label={t('meetings.new')}
        onPress={() => navigation.navigate('NewMeeting', { date })}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  monthCard: { gap: spacing.xs, paddingTop: spacing.xs },
  agendaHeader: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  aboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
