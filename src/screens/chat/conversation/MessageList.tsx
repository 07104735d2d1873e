import { useMemo, useRef, useState, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { QueryView, ScrollBody } from '../../../components/QueryView';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { Caption } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useUnsentMessages, type useThread } from '../../../hooks/useMessages';
import { useAccountServices } from '../../../hooks/useServices';
import type { QueueItem } from '../../../services/queue/actionQueue';
import { colors, radii, shadows, spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { MessageBubble } from './MessageBubble';
import { UnsentBubble } from './UnsentBubble';

type Entry = Schema<'Message'> | QueueItem<'message'>;

interface MessageListProps {
  conversation: Schema<'Conversation'>;
  thread: ReturnType<typeof useThread>;
  isTranslating: boolean;
}

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 240;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

export function MessageList({
  conversation,
  thread: { query, olderPage },
  isTranslating,
}: MessageListProps) {
  const { t } = useTranslation();
  const { userId } = useAccountServices();
  const { getDate, formatDay } = useFormats();
  const unsentMessages = useUnsentMessages(conversation.id);
  const list = useRef<FlatList<Entry>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [opened] = useState(conversation);
  const { messages, hasOlder } = query.data ?? {};

  const entries = useMemo<Entry[]>(() => {
    // A message whose acknowledgement was lost is both stored and still queued.
    const waiting = unsentMessages.filter(item => !messages?.some(({ id }) => id === item.id));
    return [...waiting.reverse(), ...(messages ?? [])];
  }, [unsentMessages, messages]);
  const firstUnreadId = messages
    ?.filter(
      ({ sender, sequence }) =>
        sender.id !== userId &&
        sequence > opened.readSequence &&
        sequence <= (opened.lastMessage?.sequence ?? 0),
    )
    .at(-1)?.id;

  const lastUnsentId = unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId) list.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  function renderEntry(entry: Entry, index: number) {
    if ('payload' in entry) return <UnsentBubble item={entry} />;
    const olderEntry = entries[index + 1];
    const previous = olderEntry && 'sentAt' in olderEntry ? olderEntry : undefined;
    const startsDay = !previous || getDate(previous.sentAt) !== getDate(entry.sentAt);
    const isOwn = entry.sender.id === userId;
    return (
      <>
        {startsDay && (
          <Caption role="heading" weight="bold" align="center" style={styles.separator}>
            {formatDay(entry.sentAt)}
          </Caption>
        )}
        {entry.id === firstUnreadId && (
          <Row justify="center" style={styles.separator}>
            <Chip tone="primary" icon="arrow-down" label={t('chat.newMessages')} />
          </Row>
        )}
        <MessageBubble
          message={entry}
          isOwn={isOwn}
          isRead={entry.sequence <= conversation.peerReadSequence}
          showsSender={
            conversation.isGroup && !isOwn && (startsDay || previous.sender.id !== entry.sender.id)
          }
          isTranslating={isTranslating}
        />
      </>
    );
  }

  if (entries.length === 0)
    return (
      <ScrollBody>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="message-text-outline"
              title={t('chat.noMessages')}
              text={t('chat.noMessagesText')}
            />
          )}
        </QueryView>
      </ScrollBody>
    );

  const olderPageStatus = olderPage.isError ? (
    <Button
      label={t('chat.loadEarlier')}
      variant="plain"
      icon="refresh"
      onPress={olderPage.mutate}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        inverted
        data={entries}
        keyExtractor={entry => entry.id}
        // The wrapper keeps an entry's parts in order inside the inverted cell.
        renderItem={({ item, index }) => <View>{renderEntry(item, index)}</View>}
        ListFooterComponent={hasOlder ? olderPageStatus : null}
        onEndReached={
          hasOlder && !olderPage.isPending && !olderPage.isError
            ? () => olderPage.mutate()
            : undefined
        }
        onScroll={event => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        // Only mounted messages are translated, so the window also bounds the model's work.
        windowSize={5}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-double-down"
            variant="plain"
            label={t('chat.goToLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  separator: { marginTop: spacing.md },
  jump: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
