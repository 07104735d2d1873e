import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isAccessDenied } from '../errors';
import { getData } from '../services/api/apiClient';
import { chatKeys, getThread, removeRecentThread, storeThread } from '../services/chat/chatCache';
import { mergePage, type Thread } from '../services/chat/threads';
import type { QueueItem } from '../services/queue/actionQueue';
import type { MessagePayload } from '../services/queue/sendMessage';
import type { Schema } from '../types/api';
import { getCacheOptions, useApiQuery } from './useApi';
import { useConversationRef } from './useConversations';
import { isActionOfType, useEnqueueAction, useQueueItems } from './useQueue';
import { useAccountServices, useIsOnline, useServices, useSessionState } from './useServices';

/** Messages never change, so a refresh loads only the newest page and merges it. */
export function useThread(conversationId: string) {
  const path = useConversationRef(conversationId);
  const { api, queryClient } = useAccountServices();

  async function loadPage(before?: number): Promise<Thread> {
    try {
      const page = await getData(
        api.GET('/orgs/{orgId}/conversations/{conversationId}/messages', {
          params: { path, query: { before } },
        }),
      );
      const thread = mergePage(getThread(queryClient, path), page);
      storeThread(queryClient, path, thread);
      return thread;
    } catch (error) {
      if (isAccessDenied(error)) removeRecentThread(queryClient, path);
      throw error;
    }
  }

  const query = useQuery({
    queryKey: chatKeys.thread(path),
    queryFn: () => loadPage(),
    initialData: () => getThread(queryClient, path),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(chatKeys.recentThreads(path.orgId))?.dataUpdatedAt,
    staleTime: 0,
    ...getCacheOptions({ isTransient: true }),
  });
  const olderPage = useMutation({
    mutationFn: () => loadPage(query.data?.messages.at(-1)?.sequence),
  });
  return { query, olderPage };
}

export type LoadedThread = ReturnType<typeof useThread>;

export function getTextDraftName(conversationId: string): string {
  return `message:${conversationId}`;
}

/** Returns the URI of a picked file, which stays on the phone until its message is sent. */
export function usePickedFileUri(key: string): string | null | undefined {
  const { device } = useServices();
  return useQuery({
    queryKey: ['pickedFile', key],
    queryFn: () => device.files.getUri(key),
    staleTime: 'static',
    ...getCacheOptions({ isTransient: true }),
  }).data;
}

/** The conversation's waiting and refused messages, oldest first. */
export function useUnsentMessages(conversationId: string): QueueItem<'message'>[] {
  const items = useQueueItems();
  return useMemo(
    () =>
      items
        .filter(item => isActionOfType(item, 'message'))
        .filter(item => item.subjectId === conversationId),
    [items, conversationId],
  );
}

/** Queues the messages in order. */
export function useSendMessages({ id, title }: Schema<'Conversation'>) {
  const { mutateAsync: enqueue } = useEnqueueAction<'message'>();
  return useMutation({
    async mutationFn(payloads: MessagePayload[]) {
      await Promise.all(
        payloads.map(payload =>
          enqueue({
            type: 'message',
            subjectId: id,
            label: title,
            payload,
            fileKeys: payload.file && [payload.file.key],
          }),
        ),
      );
    },
  });
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the loaded messages as read while the user can see them. */
export function useReadReceipts(
  conversation: Schema<'Conversation'>,
  messages: Schema<'Message'>[] = [],
): void {
  const path = useConversationRef(conversation.id);
  const { api, userId } = useAccountServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isLocked = useSessionState(state => state.isLocked);
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const hasUnread = messages.some(
    ({ sender, sequence }) => sender.id !== userId && sequence > conversation.readSequence,
  );
  const sequence =
    hasUnread && isFocused && isForeground && isOnline && !isLocked
      ? messages[0]?.sequence
      : undefined;

  useEffect(() => {
    if (sequence === undefined) return;
    // After a failure the messages stay unread until the next message, reconnect or visit.
    api
      .PUT('/orgs/{orgId}/conversations/{conversationId}/read-position', {
        params: { path },
        body: { sequence },
      })
      .catch(() => {});
  }, [api, path, sequence]);
}

/** The key is in the area `documents`, so the card follows the document's status. */
export function useSharedDocument({ id: messageId, conversationId }: Schema<'Message'>) {
  const ref = useConversationRef(conversationId);
  return useApiQuery(
    [ref.orgId, 'documents', 'shared', messageId],
    api =>
      api.GET('/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}/document', {
        params: { path: { ...ref, messageId } },
      }),
    { isTransient: true },
  );
}
