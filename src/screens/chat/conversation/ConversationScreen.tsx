import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Hint } from '../../../components/Notice';
import { QueryBody } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useConversation, usePeer } from '../../../hooks/useConversations';
import { useDraftState } from '../../../hooks/useDraftState';
import { useReadReceipts, useThread } from '../../../hooks/useMessages';
import { useQueueItems } from '../../../hooks/useQueue';
import { useCapabilities } from '../../../hooks/useSignIn';
import { useTypingText } from '../../../hooks/useTyping';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { TranslateToggle } from './TranslateToggle';

function useSubtitle(conversation: Schema<'Conversation'>): string | undefined {
  const { t } = useTranslation();
  const typingText = useTypingText(conversation);
  const peer = usePeer(conversation);
  if (typingText) return typingText;
  if (conversation.isGroup) return t('chat.memberCount', { count: conversation.memberCount });
  return peer?.position ?? peer?.unitName;
}

function ConversationView({ conversation }: { conversation: Schema<'Conversation'> }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id, title, canSend } = conversation;
  const subtitle = useSubtitle(conversation);
  const thread = useThread(id);
  const messages = thread.query.data?.messages;
  useReadReceipts(conversation, messages);

  const canTranslate = useCapabilities().data?.canTranslate ?? true;
  const [isTranslationChosen, setIsTranslationChosen] = useDraftState(`translate:${id}`, false);
  const isTranslating = canTranslate && isTranslationChosen;
  const hasOtherLanguage = messages?.some(({ lang }) => lang && lang !== i18n.language);
  const hasRefusalsElsewhere = useQueueItems().some(item => item.refusal && item.subjectId !== id);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      dataUpdatedAt={thread.query.dataUpdatedAt}
      hidesRefusals={!hasRefusalsElsewhere}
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
      {(hasOtherLanguage || isTranslating) && (
        <TranslateToggle
          isOn={isTranslating}
          isConfigured={canTranslate}
          onChange={setIsTranslationChosen}
        />
      )}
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
