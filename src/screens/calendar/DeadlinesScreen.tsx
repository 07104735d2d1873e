import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useDeadlines } from '../../hooks/useCalendar';
import { useFormats } from '../../hooks/useFormats';
import type { RootScreenProps } from '../../navigation/routes';

export function DeadlinesScreen({ route }: RootScreenProps<'Deadlines'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { date } = route.params;
  const query = useDeadlines(date);
  return (
    <Screen
      title={t('calendar.deadlines')}
      subtitle={formatDate(date, 'longDate')}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        renderItem={document => <DocumentCard document={document} />}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('calendar.noDeadlines')}
            text={t('calendar.noDeadlinesText')}
          />
        }
      />
    </Screen>
  );
}
