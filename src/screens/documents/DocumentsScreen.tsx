import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/Button';
import { FilterPills, UnderlineTabs } from '../../components/Choices';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { documentStatuses } from '../../components/documents/DocumentChips';
import { QueryList } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { EmptyState, NoResultsState } from '../../components/States';
import { TabScreen } from '../../components/TabScreen';
import { SearchField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDocumentList } from '../../hooks/useDocuments';
import { useIsRegistrar } from '../../hooks/useMembership';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useDirectionOptions } from './useDirectionOptions';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRegistrar = useIsRegistrar();
  const directionOptions = useDirectionOptions();
  const [direction, setDirection] = useState<Schema<'Direction'>>('internal');
  const [status, setStatus] = useState<Schema<'DocumentStatus'>>();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  // The search text that the user has widened from one tab to all three.
  const [widenedSearch, setWidenedSearch] = useState<string>();
  const listedDirection = search === widenedSearch ? undefined : direction;
  const query = useDocumentList({ direction: listedDirection, status, search });

  function selectDirection(value: Schema<'Direction'> | undefined): void {
    setWidenedSearch(undefined);
    if (value) setDirection(value);
  }

  const isFiltered = status !== undefined || search !== '';
  const hasDocuments = Boolean(query.data?.length);
  const newButton = {
    label: t('documents.new'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('NewDocument', { direction }),
  };
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...documentStatuses.map(value => ({ value, label: t(`documents.statuses.${value}`) })),
  ];

  function renderEmptyState() {
    if (!isFiltered)
      return (
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('documents.emptyTitle')}
          text={t('documents.emptyText')}
        >
          {isRegistrar && <Button {...newButton} />}
        </EmptyState>
      );
    if (search === '' || !listedDirection) return <NoResultsState />;
    return (
      <EmptyState
        icon="text-search"
        title={t('common.noResults')}
        text={t('documents.noResultsInTab')}
      >
        <Button
          variant="outline"
          icon="magnify"
          label={t('documents.searchAllTabs')}
          onPress={() => setWidenedSearch(search)}
        />
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title={t('tabs.Documents')}
      dataUpdatedAt={query.dataUpdatedAt}
      tabs={
        <UnderlineTabs
          options={directionOptions}
          value={listedDirection}
          onChange={selectDirection}
        />
      }
    >
      <Column gap="xs" style={styles.filters}>
        <SearchField
          value={typedSearch}
          onChange={setTypedSearch}
          placeholder={t('documents.searchPlaceholder')}
        />
        <FilterPills options={statusOptions} value={status} onChange={setStatus} />
      </Column>
      <QueryList
        query={query}
        renderItem={document => <DocumentCard document={document} />}
        contentContainerStyle={styles.list}
        emptyState={renderEmptyState()}
      />
      {isRegistrar && hasDocuments && <FloatingButton {...newButton} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { paddingTop: spacing.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
