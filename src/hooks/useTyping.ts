import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../types/api';
import { useConversationRef } from './useConversations';
import { useServerEvent } from './useLiveUpdates';
import { useAccountServices } from './useServices';

const REPORT_INTERVAL_MS = 3000;
const DISPLAY_DURATION_MS = 5000;

/** Returns the member who typed most recently, until they send or pause. */
function useTypingMember(conversationId: string): Schema<'Person'> | null {
  const [member, setMember] = useState<Schema<'Person'> | null>(null);

  useServerEvent('typing', event => {
    if (event.conversationId === conversationId) setMember(event.user);
  });
  useServerEvent('message:new', ({ message }) => {
    if (message.conversationId === conversationId)
      setMember(current => (current?.id === message.sender.id ? null : current));
  });
  // Each event carries a new object, which restarts the timer.
  useEffect(() => {
    if (!member) return;
    const timer = setTimeout(() => setMember(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [member]);
  return member;
}

export function useTypingText({ id, isGroup }: Schema<'Conversation'>): string | null {
  const { t } = useTranslation();
  const member = useTypingMember(id);
  if (!member) return null;
  return isGroup ? t('chat.memberTyping', { name: member.displayName }) : t('chat.typing');
}

/** Returns a function to call on each keystroke. It emits at most once per REPORT_INTERVAL_MS. */
export function useReportTyping(conversationId: string): () => void {
  const payload: Schema<'ClientEvents'>['typing'] = useConversationRef(conversationId);
  const { socket } = useAccountServices();
  const reportedAt = useRef(0);

  return () => {
    if (!socket.connected || Date.now() - reportedAt.current < REPORT_INTERVAL_MS) return;
    reportedAt.current = Date.now();
    socket.emit('typing', payload);
  };
}
