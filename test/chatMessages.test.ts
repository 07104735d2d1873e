import { buildMessageRows, findFirstUnread } from '../src/services/chat/messageRows';
import { splitLinks } from '../src/services/chat/splitLinks';

/** `senderIds` and the result are newest first. */
function createMessages(senderIds, dates = []) {
  return senderIds.map((senderId, index) => ({
    sequence: senderIds.length - index,
    sender: { id: senderId },
    sentAt: dates[index] ?? '2027-01-11',
  }));
}

describe('buildMessageRows', () => {
  const getDate = sentAt => sentAt;

  it("joins a sender's consecutive messages into one run", () => {
    const rows = buildMessageRows(createMessages(['b', 'a', 'a']), undefined, getDate);

    expect(rows).toMatchObject([
      { startsRun: true, endsRun: true },
      { startsRun: false, endsRun: true },
      { startsRun: true, endsRun: false },
    ]);
  });

  it('starts a run on a new day', () => {
    const messages = createMessages(['a', 'a'], ['2027-01-12', '2027-01-11']);

    const [newestRow] = buildMessageRows(messages, undefined, getDate);

    expect(newestRow).toMatchObject({ startsDay: true, startsRun: true });
  });

  it('starts a run at the first unread message', () => {
    const messages = createMessages(['a', 'a']);

    const [newestRow] = buildMessageRows(messages, messages[0], getDate);

    expect(newestRow).toMatchObject({ startsUnread: true, startsRun: true });
  });
});

describe('findFirstUnread', () => {
  it("skips the reader's own messages", () => {
    const messages = createMessages(['a', 'a', 'reader', 'a']);
    const conversation = { readSequence: 1, lastMessage: messages[0] };

    expect(findFirstUnread(messages, conversation, 'reader').sequence).toBe(3);
  });

  it('ignores messages that arrived while the conversation was open', () => {
    const messages = createMessages(['a', 'a']);
    const conversation = { readSequence: 1, lastMessage: messages[1] };

    expect(findFirstUnread(messages, conversation, 'reader')).toBeUndefined();
  });
});

describe('splitLinks', () => {
  it.each([
    [
      'leaves out final punctuation',
      'See (https://example.la/a?b=1).',
      ['https://example.la/a?b=1'],
    ],
    ['ends a link where Lao text follows', 'ເບິ່ງhttps://example.la/ແດ່', ['https://example.la/']],
    ['finds each link', 'http://a.la and https://b.la', ['http://a.la', 'https://b.la']],
    ['ignores other schemes', 'tel:2055550123 file:///report.pdf', []],
  ])('%s', (_title, text, expectedLinks) => {
    const links = splitLinks(text).filter(part => part.isLink);

    expect(links.map(link => link.text)).toEqual(expectedLinks);
  });

  it('keeps the text around a link', () => {
    const text = 'Join at https://example.la/room, at nine.';

    expect(
      splitLinks(text)
        .map(part => part.text)
        .join(''),
    ).toBe(text);
  });
});
