import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { Caption, Heading, Text } from '../../../components/Text';
import { useConversation, useConversationMembers } from '../../../hooks/useConversations';
import { useAccountServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { ConversationAvatar } from '../ConversationAvatar';
import { PersonCard } from '../PersonCard';
import { AddMembersSheet } from './AddMembersSheet';
import { LeaveGroupSheet } from './LeaveGroupSheet';
import { MemberSheet } from './MemberSheet';
import { RenameGroupSheet } from './RenameGroupSheet';

const groupActions = [
  { name: 'add', icon: 'account-plus-outline', tone: 'primary' },
  { name: 'rename', icon: 'pencil-outline', tone: 'primary' },
  { name: 'leave', icon: 'logout', tone: 'danger' },
] as const;
type GroupAction = (typeof groupActions)[number]['name'];

interface OverviewProps {
  conversation: Schema<'Conversation'>;
  onAction(action: GroupAction): void;
}

function Overview({ conversation, onAction }: OverviewProps) {
  const { t } = useTranslation();
  const { title, isGroup, memberCount } = conversation;
  return (
    <Column gap="md">
      <Card style={styles.identity}>
        <ConversationAvatar conversation={conversation} size={72} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Caption align="center">
          {isGroup ? t('chat.memberCount', { count: memberCount }) : t('chat.directPrivacy')}
        </Caption>
      </Card>
      {isGroup && (
        <ListCard>
          {groupActions.map(({ name, ...appearance }) => (
            <ListRow
              key={name}
              {...appearance}
              title={t(`chat.groupActions.${name}`)}
              onPress={() => onAction(name)}
            />
          ))}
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
  const [action, setAction] = useState<GroupAction | null>(null);
  const [selectedMember, setSelectedMember] = useState<Schema<'ConversationMember'> | null>(null);
  const actionSheet = { groupId: conversationId, onClose: () => setAction(null) };

  function renderMember(member: Schema<'ConversationMember'>) {
    const isSelf = member.id === userId;
    const isOwner = member.id === conversation?.ownerId;
    return (
      <PersonCard
        person={member}
        title={isSelf ? t('chat.you', { name: member.displayName }) : undefined}
        chip={isOwner && <Chip tone="primary" label={t('chat.owner')} />}
        onPress={conversation?.isGroup && !isSelf ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Screen title={t('chat.details')} dataUpdatedAt={members.dataUpdatedAt}>
      <QueryList
        query={members}
        ListHeaderComponent={
          conversation && <Overview conversation={conversation} onAction={setAction} />
        }
        contentContainerStyle={styles.list}
        emptyState={null}
        renderItem={renderMember}
      />
      {action === 'add' && (
        <AddMembersSheet {...actionSheet} memberIds={members.data?.map(({ id }) => id) ?? []} />
      )}
      {action === 'rename' && conversation && (
        <RenameGroupSheet {...actionSheet} currentName={conversation.title} />
      )}
      {action === 'leave' && <LeaveGroupSheet {...actionSheet} />}
      {selectedMember && (
        <MemberSheet
          groupId={conversationId}
          member={selectedMember}
          canRemove={conversation?.ownerId === userId}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  list: { gap: spacing.sm },
});
