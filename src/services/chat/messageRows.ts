import type { Schema } from '../../types/api';

type Message = Schema<'Message'>;

/** A stored message with its layout. A run is a sender's consecutive messages under no separator. */
export interface MessageRow {
  id: string;
  message: Message;
  startsDay: boolean;
  startsUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

/** Returns the oldest of `messages` that `userId` had not read when `conversation` was loaded. */
export function findFirstUnread(
  messages: Message[],
  { readSequence, lastMessage }: Schema<'Conversation'>,
  userId: string,
): Message | undefined {
  const lastSequence = lastMessage?.sequence ?? 0;
  return messages
    .filter(({ sender }) => sender.id !== userId)
    .filter(({ sequence }) => sequence > readSequence && sequence <= lastSequence)
    .at(-1);
}

/** `messages` and the result are newest first. */
export function buildMessageRows(
  messages: Message[],
  firstUnread: Message | undefined,
  getDate: (instant: string) => string,
): MessageRow[] {
  const dates = messages.map(message => getDate(message.sentAt));
  const rows = messages.map((message, index) => {
    const startsDay = dates[index] !== dates[index + 1];
    const startsUnread = message === firstUnread;
    const hasNewSender = message.sender.id !== messages[index + 1]?.sender.id;
    const startsRun = startsDay || startsUnread || hasNewSender;
    return { id: message.id, message, startsDay, startsUnread, startsRun };
  });
  return rows.map((row, index) => ({ ...row, endsRun: rows[index - 1]?.startsRun ?? true }));
}
