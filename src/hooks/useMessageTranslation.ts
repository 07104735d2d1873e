import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import type { Language } from '../i18n';
import { getData } from '../services/api/apiClient';
import type { Schema } from '../types/api';
import { getCacheOptions } from './useApi';
import { useConversationRef } from './useConversations';
import { useAccountServices, useIsOnline } from './useServices';

/** Longer than the server's own 60 seconds for the model. */
const TRANSLATION_TIMEOUT_MS = 70_000;
/** A phone opens about five connections to one host, and slow translations must not take them all. */
const limitConcurrency = pLimit(2);

/** Requests `message` in the reader's language. */
export function useMessageTranslation({ id: messageId, conversationId }: Schema<'Message'>) {
  const language = useTranslation().i18n.language as Language;
  const ref = useConversationRef(conversationId);
  const { createApi } = useAccountServices();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: ['translation', messageId, language],
    // A translation never changes, so a reconnect does not refetch it.
    staleTime: 'static',
    enabled: isOnline,
    queryFn: ({ signal }) =>
      limitConcurrency(() => {
        if (signal.aborted)
          throw new Error(`The translation of message ${messageId} was cancelled`);
        return getData(
          createApi({ timeoutMs: TRANSLATION_TIMEOUT_MS }).POST(
            '/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}/translation',
            {
              params: { path: { ...ref, messageId } },
              body: { language },
            },
          ),
        );
      }),
    ...getCacheOptions({ isTransient: true }),
  });
}
