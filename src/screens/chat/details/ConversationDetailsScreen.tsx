import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { Caption, Heading, Text } from '../../../components/Text';
import { useConversation, useConversationMembers } from '../../../hooks/useConversations';
import { useAccountServices } from '../../../hooks/useServices';
import { joinCaption } from '../../../i18n/formats';
import type { RootScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { ConversationAvatar } from '../ConversationAvatar';
import { GroupSheet, type GroupAction } from './GroupSheet';

function Overview({
  conversation,
  onAction,
}: {
  conversation: Schema<'Conversation'>;
  onAction(action: GroupAction): void;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Card style={styles.identity}>
        <ConversationAvatar conversation={conversation} size={72} />
        <Text variant="title" align="center">
          {conversation.title}
        </Text>
        {conversation.isGroup && (
          <Caption>{t('chat.memberCount', { count: conversation.memberCount })}</Caption>
        )}
      </Card>
      {conversation.isGroup && (
        <ListCard>
          <ListRow
            icon="account-plus-outline"
            title={t('chat.groupActions.add')}
            onPress={() => onAction({ name: 'add' })}
          />
          <ListRow
            icon="pencil-outline"
            title={t('chat.groupActions.rename')}
            onPress={() => onAction({ name: 'rename' })}
          />
          <ListRow
            icon="logout"
            tone="danger"
            title={t('chat.groupActions.leave')}
            onPress={() => onAction({ name: 'leave' })}
          />
        </ListCard>
      )}
      <Heading>{t('chat.members')}</Heading>
    </Column>
  );
}

export function ConversationDetailsScreen({ route }: RootScreenProps<'ConversationDetails'>) {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { userId } = useAccountServices();
  const conversation = useConversation(conversationId).data;
  const members = useConversationMembers(conversationId);
  // The sheet keeps its own copy of the group, which stops being readable once the user leaves it.
  const [sheet, setSheet] = useState<{ action: GroupAction; group: Schema<'Conversation'> } | null>(
    null,
  );
  const openSheet = (action: GroupAction): void =>
    setSheet(conversation ? { action, group: conversation } : null);

  function renderTrailing(member: Schema<'Person'>) {
    if (member.id === conversation?.ownerId) return <Chip tone="primary" label={t('chat.owner')} />;
    if (conversation?.ownerId !== userId) return null;
    return (
      <IconButton
        icon="account-minus-outline"
        variant="plain"
        label={t('chat.removeName', { name: member.displayName })}
        onPress={() => openSheet({ name: 'remove', member })}
      />
    );
  }

  return (
    <Screen title={t('chat.details')} dataUpdatedAt={members.dataUpdatedAt}>
      <QueryList
        query={members}
        ListHeaderComponent={
          conversation && <Overview conversation={conversation} onAction={openSheet} />
        }
        contentContainerStyle={styles.list}
        emptyState={null}
        renderItem={member => (
          <Card style={styles.row}>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              caption={joinCaption(member.position, member.unitName)}
              trailing={renderTrailing(member)}
            />
          </Card>
        )}
      />
      {sheet && (
        <GroupSheet
          {...sheet}
          memberIds={members.data?.map(member => member.id) ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  list: { gap: spacing.sm },
  row: { paddingVertical: 0 },
});
