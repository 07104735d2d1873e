import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { taskAppearances } from '../../components/documents/taskAppearances';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useDocumentList } from '../../hooks/useDocuments';
import type { RootScreenProps } from '../../navigation/routes';

/** All documents that wait for one kind of task, such as "To register". */
export function DocumentTasksScreen({ route }: RootScreenProps<'DocumentTasks'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const query = useDocumentList({ task: kind });
  return (
    <Screen title={t(`documents.tasks.${kind}`)} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        renderItem={document => <DocumentCard document={document} />}
        emptyState={
          <EmptyState
            icon={taskAppearances[kind].icon}
            title={t('home.noTasks')}
            text={t('documents.noTasksText')}
          />
        }
      />
    </Screen>
  );
}
