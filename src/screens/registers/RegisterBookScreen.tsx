import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/Choices';
import { DateField } from '../../components/DateField';
import { ExportButtons } from '../../components/files/ExportButtons';
import { ListRow } from '../../components/ListRow';
import { Hint } from '../../components/Notice';
import { QueryView, ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useFormats } from '../../hooks/useFormats';
import { useRegisterBook, type RegisterBookFilters } from '../../hooks/useRegisterBook';
import { useIsOnline } from '../../hooks/useServices';
import { useDirectionOptions } from '../documents/useDirectionOptions';

function BookSummary({ entryCount }: { entryCount: number }) {
  const { t } = useTranslation();
  if (entryCount === 0)
    return (
      <EmptyState
        icon="book-open-outline"
        title={t('registers.emptyTitle')}
        text={t('registers.emptyText')}
      />
    );
  return (
    <Card>
      <ListRow
        icon="file-excel-outline"
        tone="success"
        title={t('registers.entryCount', { count: entryCount })}
        caption={t('registers.bookHint')}
      />
    </Card>
  );
}

export function RegisterBookScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const directionOptions = useDirectionOptions();
  const today = useFormats().getDate();
  const [filters, setFilters] = useState<RegisterBookFilters>({
    direction: 'incoming',
    startDate: `${today.slice(0, 4)}-01-01`,
    endDate: today,
  });
  const { query, file } = useRegisterBook(filters);
  const isRangeValid = filters.startDate <= filters.endDate;
  const exportControls = isOnline ? (
    <ExportButtons file={file} isGenerated />
  ) : (
    <Hint text={t('common.needsConnection')} />
  );

  return (
    <Screen
      title={t('registers.bookTitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={Boolean(query.data?.entryCount) && exportControls}
    >
      <ScrollBody>
        <SegmentedControl
          options={directionOptions}
          value={filters.direction}
          onChange={direction => setFilters({ ...filters, direction })}
        />
        <DateField
          label={t('appointments.startDate')}
          value={filters.startDate}
          onChange={startDate => setFilters({ ...filters, startDate })}
        />
        <DateField
          label={t('appointments.endDate')}
          value={filters.endDate}
          error={isRangeValid ? undefined : t('errors.END_DATE_BEFORE_START')}
          onChange={endDate => setFilters({ ...filters, endDate })}
        />
        {isRangeValid && (
          <QueryView query={query} skeletonCardCount={1}>
            {({ entryCount }) => <BookSummary entryCount={entryCount} />}
          </QueryView>
        )}
      </ScrollBody>
    </Screen>
  );
}
