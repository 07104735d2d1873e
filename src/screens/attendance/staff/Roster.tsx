import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FilterPills } from '../../../components/Choices';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryView';
import { Column } from '../../../components/Stack';
import { NoResultsState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import {
  useRoster,
  useRosterSummary,
  type AttendanceStatus,
} from '../../../hooks/useAttendanceAdmin';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../theme';
import { DayChips, useFormatRecordTimes } from '../RecordDetails';
import { countedStatuses, StatusCounts } from '../StatusCounts';

/** Who is on time, late or absent today. */
export function Roster() {
  const { t } = useTranslation();
  const formatTimes = useFormatRecordTimes();
  const [status, setStatus] = useState<AttendanceStatus>();
  const [search, setSearch] = useState('');
  const rosterQuery = useRoster(status, useDebouncedValue(search.trim()));
  const { data: summary, refetch: refetchSummary } = useRosterSummary();
  const isDayOff = summary?.isWorkingDay === false;
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...countedStatuses
      .filter(value => !isDayOff || value !== 'absent')
      .map(value => ({ value, label: t(`attendance.statuses.${value}`) })),
  ];

  return (
    <QueryList
      query={{
        ...rosterQuery,
        refetch: () => Promise.all([rosterQuery.refetch(), refetchSummary()]),
      }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="sm">
          {isDayOff && <Notice text={t('attendance.staff.dayOffText')} />}
          {summary && !isDayOff && <StatusCounts counts={summary.counts} />}
          <SearchField value={search} onChange={setSearch} placeholder={t('common.searchPeople')} />
          <FilterPills options={statusOptions} value={status} onChange={setStatus} />
        </Column>
      }
      emptyState={<NoResultsState />}
      renderItem={entry => (
        <Card label={entry.displayName} style={styles.entry}>
          <ListRow
            leading={<Avatar name={entry.displayName} />}
            title={entry.displayName}
            caption={entry.unitName}
            trailing={
              isDayOff && !entry.record ? (
                <Chip label={t('attendance.dayOff')} />
              ) : (
                <DayChips status={entry.status} record={entry.record} />
              )
            }
          >
            {entry.record && (
              <Text variant="small" weight="medium">
                {formatTimes(entry.record)}
              </Text>
            )}
          </ListRow>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  entry: { paddingVertical: spacing.xs },
});
