import { createQueryClient } from '../src/services/cache/queryCache';
import { applyMessage, applyOwnRead, chatKeys, getThread } from '../src/services/chat/chatCache';
import { addRecentThread, mergePage, RECENT_THREADS_LENGTH } from '../src/services/chat/threads';

const ref = { orgId: 'org', conversationId: 'a' };

function createMessage(sequence, text = 'Text') {
  return {
    id: `message-${sequence}`,
    conversationId: 'a',
    sequence,
    text,
    sentAt: `time-${sequence}`,
  };
}

const createThread = (sequences, hasOlder = true) => ({
  messages: sequences.map(sequence => createMessage(sequence)),
  hasOlder,
});

describe('mergePage', () => {
  it.each([
    [
      'keeps cached history that adjoins the newest page',
      createThread([3, 2, 1], false),
      createThread([5, 4]),
      createThread([5, 4, 3, 2, 1], false),
    ],
    [
      'drops cached history behind a gap',
      createThread([2, 1], false),
      createThread([9, 8]),
      createThread([9, 8]),
    ],
    [
      'keeps a message that arrived during the request',
      createThread([6]),
      createThread([5, 4]),
      createThread([6, 5, 4]),
    ],
    [
      'appends the first page of the conversation',
      createThread([4, 3]),
      createThread([2, 1], false),
      createThread([4, 3, 2, 1], false),
    ],
    [
      'drops messages from before the user rejoined',
      createThread([3, 2]),
      createThread([4], false),
      createThread([4], false),
    ],
  ])('%s', (_name, cached, page, expected) => {
    expect(mergePage(cached, page)).toEqual(expected);
  });
});

it('bounds the persisted messages of many long conversations, newest first', () => {
  const thread = {
    messages: Array.from({ length: 100 }, (_, index) =>
      createMessage(100 - index, 'ກ'.repeat(5000)),
    ),
    hasOlder: false,
  };
  let recentThreads = [];

  for (let index = 1; index <= 50; index += 1)
    recentThreads = addRecentThread(recentThreads, `conversation-${index}`, thread);

  expect(JSON.stringify(recentThreads).length).toBeLessThanOrEqual(RECENT_THREADS_LENGTH);
  expect(recentThreads[0]).toMatchObject({ conversationId: 'conversation-50', hasOlder: true });
});

describe('events', () => {
  let queryClient;
  const receiveMessage = (sequence, isOwn = false) =>
    applyMessage(queryClient, { orgId: 'org', message: createMessage(sequence) }, isOwn);
  const getListItems = () => queryClient.getQueryData(chatKeys.list('org')).pages[0].items;

  beforeEach(() => {
    queryClient = createQueryClient();
    const conversation = {
      lastMessage: createMessage(1),
      listedAt: 'time-1',
      unreadCount: 0,
      readSequence: 1,
    };
    queryClient.setQueryData(chatKeys.list('org'), {
      pages: [
        {
          items: [
            { ...conversation, id: 'b' },
            { ...conversation, id: 'a' },
          ],
        },
      ],
    });
    queryClient.setQueryData(chatKeys.thread(ref), createThread([1], false));
  });
  afterEach(() => queryClient.clear());

  it('orders messages that arrive out of order', () => {
    [3, 2].forEach(sequence => receiveMessage(sequence));

    expect(getThread(queryClient, ref)).toEqual(createThread([3, 2, 1], false));
  });

  it('shows an own message once after its event and its acknowledgement', () => {
    [2, 2].forEach(sequence => receiveMessage(sequence, true));

    expect(getThread(queryClient, ref)).toEqual(createThread([2, 1], false));
  });

  it('refetches the thread after a missed message', () => {
    receiveMessage(3);

    expect(queryClient.getQueryState(chatKeys.thread(ref)).isInvalidated).toBe(true);
  });

  it('moves the conversation to the top with its unread count', () => {
    receiveMessage(2);

    expect(getListItems()).toMatchObject([{ id: 'a', unreadCount: 1 }, { id: 'b' }]);
  });

  it('keeps a message unread that arrived after the read position', () => {
    [2, 3].forEach(sequence => receiveMessage(sequence));

    applyOwnRead(queryClient, { ...ref, sequence: 2, unreadMessageCount: 1 });

    expect(getListItems()[0].unreadCount).toBe(1);
  });
});
