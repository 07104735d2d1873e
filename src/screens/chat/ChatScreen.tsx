import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/Button';
import { QueryList } from '../../components/QueryView';
import { EmptyState } from '../../components/States';
import { TabScreen } from '../../components/TabScreen';
import { Heading } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useConversationList } from '../../hooks/useConversations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { ContactList } from './ContactList';
import { ConversationRow } from './ConversationRow';

export function ChatScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useConversationList(search);
  const isEmpty = query.data?.length === 0;
  const newChatButton = {
    label: t('chat.newChat'),
    icon: 'message-plus-outline' as const,
    onPress: () => navigation.navigate('NewChat'),
  };

  function openNewConversation(conversationId: string): void {
    setSearchText('');
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <TabScreen title={t('tabs.Chat')} dataUpdatedAt={query.dataUpdatedAt}>
      <View style={styles.search}>
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('chat.search')} />
      </View>
      {isEmpty && search !== '' ? (
        <ContactList
          search={search}
          header={<Heading>{t('chat.startChat')}</Heading>}
          onOpen={openNewConversation}
        />
      ) : (
        <QueryList
          query={query}
          renderItem={conversation => <ConversationRow conversation={conversation} />}
          contentContainerStyle={styles.list}
          emptyState={
            <EmptyState
              icon="forum-outline"
              title={t('chat.emptyTitle')}
              text={t('chat.emptyText')}
            >
              <Button {...newChatButton} />
            </EmptyState>
          }
        />
      )}
      {!isEmpty && <FloatingButton {...newChatButton} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { gap: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
