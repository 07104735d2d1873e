import type { Schema } from '../../types/api';

/** The loaded part of a conversation, newest message first. */
export type Thread = Schema<'MessagePage'>;

export interface RecentThread extends Thread {
  conversationId: string;
}

const RECENT_MESSAGE_COUNT = 30;
/** The share of the persisted cache that an organisation's messages may take, in characters. */
export const RECENT_THREADS_LENGTH = 100_000;
const RECENT_THREAD_LENGTH = 25_000;

/** Returns the longest prefix of `items` whose JSON fits in `maximumLength`. */
function takeWithinLength<Item>(items: Item[], maximumLength: number): Item[] {
  let length = 0;
  return items.filter(item => (length += JSON.stringify(item).length + 1) < maximumLength);
}

/** Adds messages in sequence order. A message that is already present is not repeated. */
export function insertMessages(thread: Thread, newMessages: Schema<'Message'>[]): Thread {
  const messagesById = new Map(
    [...thread.messages, ...newMessages].map(message => [message.id, message]),
  );
  return {
    hasOlder: thread.hasOlder,
    messages: [...messagesById.values()].sort((a, b) => b.sequence - a.sequence),
  };
}

/** Merges a loaded page. Older cached messages are kept only as far as they adjoin it without a gap. */
export function mergePage(cached: Thread | undefined, page: Thread): Thread {
  if (!cached) return page;
  const { messages } = insertMessages(cached, page.messages);
  const oldestLoaded = page.messages.at(-1);
  if (!oldestLoaded) return { messages, hasOlder: page.hasOlder };

  let endIndex = messages.indexOf(oldestLoaded) + 1;
  let nextSequence = oldestLoaded.sequence - 1;
  while (page.hasOlder && messages[endIndex]?.sequence === nextSequence) {
    endIndex += 1;
    nextSequence -= 1;
  }
  const endsWithCache = endIndex === messages.length && nextSequence < oldestLoaded.sequence - 1;
  return {
    messages: messages.slice(0, endIndex),
    hasOlder: endsWithCache ? cached.hasOlder : page.hasOlder,
  };
}

/** Puts the newest messages of `thread` first, and drops the conversations that no longer fit. */
export function addRecentThread(
  recentThreads: RecentThread[],
  conversationId: string,
  thread: Thread,
): RecentThread[] {
  const messages = takeWithinLength(
    thread.messages.slice(0, RECENT_MESSAGE_COUNT),
    RECENT_THREAD_LENGTH,
  );
  const hasOlder = thread.hasOlder || messages.length < thread.messages.length;
  const others = recentThreads.filter(other => other.conversationId !== conversationId);
  return takeWithinLength(
    [{ conversationId, messages, hasOlder }, ...others],
    RECENT_THREADS_LENGTH,
  );
}
