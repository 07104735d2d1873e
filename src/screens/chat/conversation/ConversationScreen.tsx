import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Hint } from '../../../components/Notice';
import { QueryBody } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useConversation } from '../../../hooks/useConversations';
import { useDraftState } from '../../../hooks/useDraftState';
import { useReadReceipts, useThread } from '../../../hooks/useMessages';
import { useCapabilities } from '../../../hooks/useSignIn';
import { useTypingMember } from '../../../hooks/useTyping';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { TranslateToggle } from './TranslateToggle';

function ConversationView({ conversation }: { conversation: Schema<'Conversation'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, isGroup, memberCount, canSend } = conversation;
  const thread = useThread(id);
  const typingMember = useTypingMember(id);
  const canTranslate = useCapabilities().data?.canTranslate ?? true;
  const [isTranslationChosen, setIsTranslationChosen] = useDraftState(`translate:${id}`, false);
  const isTranslating = canTranslate && isTranslationChosen;
  useReadReceipts(conversation, thread.query.data?.messages);

  const groupSubtitle = isGroup ? t('chat.memberCount', { count: memberCount }) : undefined;
  return (
    <Screen
      title={title}
      subtitle={typingMember ? t('chat.typing', { name: typingMember.displayName }) : groupSubtitle}
      dataUpdatedAt={thread.query.dataUpdatedAt}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={t('chat.details')}
          onPress={() => navigation.navigate('ConversationDetails', { conversationId: id })}
        />
      }
      footer={
        canSend ? (
          <Composer conversation={conversation} />
        ) : (
          <Hint text={t('errors.RECIPIENT_LEFT')} />
        )
      }
    >
      <TranslateToggle
        isOn={isTranslating}
        isConfigured={canTranslate}
        onChange={setIsTranslationChosen}
      />
      <MessageList conversation={conversation} thread={thread} isTranslating={isTranslating} />
    </Screen>
  );
}

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  if (query.data) return <ConversationView key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('tabs.Chat')}>
      <QueryBody query={query}>{() => null}</QueryBody>
    </Screen>
  );
}
