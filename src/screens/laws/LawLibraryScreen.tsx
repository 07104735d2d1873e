import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/Button';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { NoResultsState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCanManageLaws, useLawList } from '../../hooks/useLaws';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyLibrary } from './EmptyLibrary';
import { LawCard } from './LawCard';

export function LawLibraryScreen({ navigation }: RootScreenProps<'LawLibrary'>) {
  const { t } = useTranslation();
  const canManage = useCanManageLaws();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useLawList(search);
  const isEmpty = search === '' && query.data?.length === 0;

  return (
    <Screen title={t('laws.library.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        ListHeaderComponent={
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('laws.library.search')}
          />
        }
        renderItem={law => (
          <LawCard law={law} onPress={() => navigation.navigate('Law', { lawId: law.id })} />
        )}
        emptyState={isEmpty ? <EmptyLibrary /> : <NoResultsState />}
        contentContainerStyle={canManage && styles.list}
      />
      {canManage && !isEmpty && (
        <FloatingButton
          icon="plus"
          label={t('laws.import.title')}
          onPress={() => navigation.navigate('ImportLaw')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
