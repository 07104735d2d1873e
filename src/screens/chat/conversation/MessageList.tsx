import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ScrollBody } from '../../../components/QueryView';
import { EmptyState, ErrorState } from '../../../components/States';
import { useFormats } from '../../../hooks/useFormats';
import { useUnsentMessages, type LoadedThread } from '../../../hooks/useMessages';
import { useAccountServices } from '../../../hooks/useServices';
import {
  buildMessageRows,
  findFirstUnread,
  type MessageRow,
} from '../../../services/chat/messageRows';
import type { QueueItem } from '../../../services/queue/actionQueue';
import { colors, radii, shadows, spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { MessageSkeleton } from './MessageSkeleton';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

type Entry = MessageRow | QueueItem<'message'>;

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 240;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/** The unsent and the stored messages, newest first. */
function useEntries(
  conversation: Schema<'Conversation'>,
  messages: Schema<'Message'>[] | undefined,
): Entry[] {
  const { userId } = useAccountServices();
  const { getDate } = useFormats();
  const unsentMessages = useUnsentMessages(conversation.id);
  // The unread separator stays where it was on opening, although the read position advances.
  const [initialConversation] = useState(conversation);

  return useMemo(() => {
    const stored = messages ?? [];
    // A message whose acknowledgement was lost is both stored and still queued.
    const unsent = unsentMessages.filter(item => !stored.some(({ id }) => id === item.id));
    const firstUnread = findFirstUnread(stored, initialConversation, userId);
    return [...unsent.reverse(), ...buildMessageRows(stored, firstUnread, getDate)];
  }, [unsentMessages, messages, initialConversation, userId, getDate]);
}

function EmptyThread({ query }: Pick<LoadedThread, 'query'>) {
  const { t } = useTranslation();
  if (query.isPending) return <MessageSkeleton />;
  return (
    <ScrollBody>
      {query.data ? (
        <EmptyState
          icon="message-text-outline"
          title={t('chat.noMessages')}
          text={t('chat.noMessagesText')}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </ScrollBody>
  );
}

/** Above the oldest entry, while earlier messages are missing. */
function HistoryStatus({ query, olderPage }: LoadedThread) {
  const { t } = useTranslation();
  if (query.data?.hasOlder === false) return null;
  if (!(query.data ? olderPage : query).isError)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  return (
    <Button
      label={t('chat.loadEarlier')}
      variant="plain"
      icon="refresh"
      onPress={query.data ? olderPage.mutate : query.refetch}
    />
  );
}

interface MessageListProps {
  conversation: Schema<'Conversation'>;
  thread: LoadedThread;
  isTranslating: boolean;
}

export function MessageList({ conversation, thread, isTranslating }: MessageListProps) {
  const { t } = useTranslation();
  const { query, olderPage } = thread;
  const entries = useEntries(conversation, query.data?.messages);
  const list = useRef<FlatList<Entry>>(null);
  const latestSequence = query.data?.messages[0]?.sequence ?? 0;
  // The latest sequence at the moment the user scrolled back. Null while the list follows new messages.
  const [seenSequence, setSeenSequence] = useState<number | null>(null);
  const canLoadOlder = query.data?.hasOlder && !olderPage.isPending && !olderPage.isError;

  const lastUnsentId = useUnsentMessages(conversation.id).at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId) list.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  if (entries.length === 0) return <EmptyThread query={query} />;
  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        inverted
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) =>
          'payload' in item ? (
            <UnsentMessage item={item} />
          ) : (
            <StoredMessage row={item} conversation={conversation} isTranslating={isTranslating} />
          )
        }
        ListFooterComponent={<HistoryStatus {...thread} />}
        onEndReached={canLoadOlder ? () => olderPage.mutate() : undefined}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setSeenSequence(
            contentOffset.y > FOLLOW_DISTANCE ? (seenSequence ?? latestSequence) : null,
          )
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        // Only mounted messages are translated, so the window also bounds the model's work.
        windowSize={5}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {seenSequence !== null && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-double-down"
            variant="plain"
            label={t('chat.goToLatest')}
            badgeCount={latestSequence - seenSequence}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: spacing.md },
  jump: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
