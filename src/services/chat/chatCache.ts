import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page, Schema } from '../../types/api';
import type { ServerEvents } from '../api/socket';
import { addRecentThread, insertMessages, type RecentThread, type Thread } from './threads';

type Conversation = Schema<'Conversation'>;
type ConversationPages = InfiniteData<Page<Conversation>>;

export interface ConversationRef {
  orgId: string;
  conversationId: string;
}

/** A thread is transient. `recentThreads` persists a bounded copy of each for offline reading. */
export const chatKeys = {
  list: (orgId: string, search = '') => [orgId, 'conversations', search],
  conversation: ({ orgId, conversationId }: ConversationRef) => [
    orgId,
    'conversation',
    conversationId,
  ],
  detail: (ref: ConversationRef) => [...chatKeys.conversation(ref), 'detail'],
  members: (ref: ConversationRef) => [...chatKeys.conversation(ref), 'members'],
  thread: (ref: ConversationRef) => [...chatKeys.conversation(ref), 'thread'],
  recentThreads: (orgId: string) => [orgId, 'recentThreads'],
};

/** Updates a query without a request. It refetches if it may be outdated or `update` returns undefined. */
function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  const isCurrent = state?.fetchStatus === 'idle' && !state.isInvalidated;
  const data = isCurrent && state.data !== undefined ? update(state.data) : undefined;
  if (data === undefined) void queryClient.invalidateQueries({ queryKey, exact: true });
  else queryClient.setQueryData(queryKey, data);
}

function findInPages(data: ConversationPages | undefined, conversationId: string) {
  return data?.pages.flatMap(page => page.items).find(({ id }) => id === conversationId);
}

export function findListedConversation(
  queryClient: QueryClient,
  { orgId, conversationId }: ConversationRef,
): Conversation | undefined {
  return findInPages(queryClient.getQueryData(chatKeys.list(orgId)), conversationId);
}

/** Patches a conversation's own query and its row in the list, which it moves to the top if it is the latest. */
function patchConversation(
  queryClient: QueryClient,
  ref: ConversationRef,
  update: (conversation: Conversation) => Conversation | undefined,
): void {
  patchQuery(queryClient, chatKeys.detail(ref), update);
  patchQuery<ConversationPages>(queryClient, chatKeys.list(ref.orgId), data => {
    const previous = findInPages(data, ref.conversationId);
    const updated = previous && update(previous);
    if (!previous || !updated) return undefined;
    const isMoved = updated.listedAt !== previous.listedAt;
    const pages = data.pages.map((page, pageIndex) => {
      if (!isMoved)
        return { ...page, items: page.items.map(item => (item === previous ? updated : item)) };
      const others = page.items.filter(item => item !== previous);
      return { ...page, items: pageIndex === 0 ? [updated, ...others] : others };
    });
    return { ...data, pages };
  });
  void queryClient.invalidateQueries({
    queryKey: [ref.orgId, 'conversations'],
    predicate: ({ queryKey: [, , search] }) => search !== '',
  });
}

function patchUnreadTotal(
  queryClient: QueryClient,
  orgId: string,
  update: (count: number) => number,
): void {
  patchQuery<Schema<'Home'>>(queryClient, [orgId, 'home'], home => ({
    ...home,
    unreadMessageCount: update(home.unreadMessageCount),
  }));
}

export function getThread(queryClient: QueryClient, ref: ConversationRef): Thread | undefined {
  return (
    queryClient.getQueryData<Thread>(chatKeys.thread(ref)) ??
    queryClient
      .getQueryData<RecentThread[]>(chatKeys.recentThreads(ref.orgId))
      ?.find(thread => thread.conversationId === ref.conversationId)
  );
}

export function storeThread(queryClient: QueryClient, ref: ConversationRef, thread: Thread): void {
  // Creating the query here would make it a persisted one.
  if (queryClient.getQueryState(chatKeys.thread(ref)))
    queryClient.setQueryData(chatKeys.thread(ref), thread);
  queryClient.setQueryData<RecentThread[]>(chatKeys.recentThreads(ref.orgId), (threads = []) =>
    addRecentThread(threads, ref.conversationId, thread),
  );
}

export function removeRecentThread(queryClient: QueryClient, ref: ConversationRef): void {
  queryClient.setQueryData<RecentThread[]>(chatKeys.recentThreads(ref.orgId), threads =>
    threads?.filter(thread => thread.conversationId !== ref.conversationId),
  );
}

/** Shows a stored message. For its sender this runs twice: on the event and on the acknowledgement. */
export function applyMessage(
  queryClient: QueryClient,
  { orgId, message }: ServerEvents['message:new'],
  isOwn: boolean,
): void {
  const ref = { orgId, conversationId: message.conversationId };
  const thread = getThread(queryClient, ref) ?? { messages: [], hasOlder: message.sequence > 1 };
  storeThread(queryClient, ref, insertMessages(thread, [message]));
  const hasGap = message.sequence > (thread.messages[0]?.sequence ?? 0) + 1;
  if (hasGap) void queryClient.invalidateQueries({ queryKey: chatKeys.thread(ref) });

  patchConversation(queryClient, ref, conversation => {
    const nextSequence = (conversation.lastMessage?.sequence ?? 0) + 1;
    if (message.sequence < nextSequence) return conversation;
    // After a missed message only the server knows the unread count.
    if (message.sequence > nextSequence) return undefined;
    const unreadCount = conversation.unreadCount + (isOwn ? 0 : 1);
    return { ...conversation, lastMessage: message, listedAt: message.sentAt, unreadCount };
  });
  if (!isOwn) patchUnreadTotal(queryClient, orgId, count => count + 1);
}

export function applyPeerRead(queryClient: QueryClient, event: ServerEvents['message:read']): void {
  patchConversation(queryClient, event, conversation => ({
    ...conversation,
    peerReadSequence: Math.max(conversation.peerReadSequence, event.sequence),
  }));
}

export function applyOwnRead(
  queryClient: QueryClient,
  event: ServerEvents['conversation:read'],
): void {
  patchConversation(queryClient, event, conversation => {
    const readSequence = Math.max(conversation.readSequence, event.sequence);
    const { lastMessage, unreadCount } = conversation;
    const laterCount = Math.max(0, (lastMessage?.sequence ?? 0) - readSequence);
    return { ...conversation, readSequence, unreadCount: Math.min(unreadCount, laterCount) };
  });
  patchUnreadTotal(queryClient, event.orgId, () => event.unreadMessageCount);
}

export async function invalidateConversation(
  queryClient: QueryClient,
  ref: ConversationRef,
): Promise<void> {
  const queryKeys = [chatKeys.conversation(ref), [ref.orgId, 'conversations'], [ref.orgId, 'home']];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}
