import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ContactList } from './ContactList';

export function NewChatScreen({ navigation }: RootScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const newGroupCard = (
    <ListCard>
      <ListRow
        icon="account-multiple-plus-outline"
        title={t('chat.newGroup')}
        onPress={() => navigation.replace('NewGroup')}
      />
    </ListCard>
  );

  return (
    <Screen title={t('chat.newChat')}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t('common.searchPeople')}
        />
      </View>
      <ContactList
        search={search}
        header={search === '' ? newGroupCard : undefined}
        onOpen={conversationId => navigation.replace('Conversation', { conversationId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
