import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Hint } from '../../components/Notice';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { EmptyState, NoResultsState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { useStartConversation } from '../../hooks/useConversations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembers } from '../../hooks/useOrganisations';
import { useAccountServices, useIsOnline } from '../../hooks/useServices';
import { joinCaption } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme';

export function NewChatScreen({ navigation }: RootScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const { userId } = useAccountServices();
  const isOnline = useIsOnline();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const query = useMembers({ search });
  const start = useStartConversation();
  const [openingId, setOpeningId] = useState<string | null>(null);

  function openConversation(peerId: string): void {
    setOpeningId(peerId);
    start.mutate(
      { userId: peerId },
      {
        onSuccess: ({ id }) => navigation.replace('Conversation', { conversationId: id }),
        onError: () => setOpeningId(null),
      },
    );
  }

  return (
    <Screen title={t('chat.newChat')} dataUpdatedAt={query.dataUpdatedAt}>
      <Column gap="sm" style={styles.search}>
        <SearchField
          value={typedSearch}
          onChange={setTypedSearch}
          placeholder={t('common.searchPeople')}
        />
        {isOnline ? (
          <ErrorNotice error={start.error} />
        ) : (
          <Hint text={t('common.needsConnection')} />
        )}
      </Column>
      <QueryList
        query={{ ...query, data: query.data?.filter(member => member.id !== userId) }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          search === '' ? (
            <Card style={styles.row}>
              <ListRow
                icon="account-multiple-plus-outline"
                title={t('chat.newGroup')}
                onPress={() => navigation.replace('NewGroup')}
              />
            </Card>
          ) : undefined
        }
        renderItem={member => (
          <Card style={styles.row}>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              caption={joinCaption(member.position, member.unitName)}
              trailing={
                openingId === member.id && (
                  <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
                )
              }
              disabled={!isOnline || start.isPending}
              onPress={() => openConversation(member.id)}
            />
          </Card>
        )}
        emptyState={
          search === '' ? (
            <EmptyState
              icon="account-group-outline"
              title={t('chat.noContactsTitle')}
              text={t('chat.noColleaguesText')}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { gap: spacing.sm },
  row: { paddingVertical: 0 },
});
