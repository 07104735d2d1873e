import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useHolidays } from '../../../hooks/useAttendanceAdmin';
import { useFormats } from '../../../hooks/useFormats';
import { joinCaption } from '../../../i18n/formats';
import type { Schema } from '../../../types/api';
import { HolidaySheet } from './HolidaySheet';

export function HolidaysScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const query = useHolidays();
  const [sheet, setSheet] = useState<{ holiday?: Schema<'Holiday'> } | null>(null);

  return (
    <Screen
      title={t('holidays.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={<Button label={t('holidays.add')} icon="plus" onPress={() => setSheet({})} />}
    >
      <QueryList
        query={query}
        ListHeaderComponent={query.data?.length ? <Notice text={t('holidays.hint')} /> : null}
        emptyState={
          <EmptyState
            icon="flag-variant-outline"
            title={t('holidays.emptyTitle')}
            text={t('holidays.hint')}
          />
        }
        renderItem={holiday => (
          <ListCard>
            <ListRow
              icon="flag-variant-outline"
              tone="success"
              title={holiday.name}
              caption={
                holiday.repeatsYearly
                  ? joinCaption(formatDate(holiday.date, 'day'), t('holidays.everyYear'))
                  : formatDate(holiday.date, 'longDate')
              }
              onPress={() => setSheet({ holiday })}
            />
          </ListCard>
        )}
      />
      {sheet && <HolidaySheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
