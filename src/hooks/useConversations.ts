import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isAccessDenied } from '../errors';
import {
  applyMessage,
  applyOwnRead,
  applyPeerRead,
  chatKeys,
  findListedConversation,
  invalidateConversation,
  type ConversationRef,
} from '../services/chat/chatCache';
import type { RequestBody, Schema } from '../types/api';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useServerEvent } from './useLiveUpdates';
import { useMembership } from './useMembership';
import { useAccountServices } from './useServices';

export function useConversationRef(conversationId: string): ConversationRef {
  const { orgId } = useMembership();
  return useMemo(() => ({ orgId, conversationId }), [orgId, conversationId]);
}

/** Applies chat events to the cache. Mount it once. */
export function useChatUpdates(): void {
  const { queryClient, userId } = useAccountServices();
  useServerEvent('message:new', event =>
    applyMessage(queryClient, event, event.message.sender.id === userId),
  );
  useServerEvent('message:read', event => applyPeerRead(queryClient, event));
  useServerEvent('conversation:read', event => applyOwnRead(queryClient, event));
  useServerEvent('conversation:changed', event => invalidateConversation(queryClient, event));
}

export function useConversationList(search: string) {
  const { orgId } = useMembership();
  return usePagedQuery(
    chatKeys.list(orgId, search),
    (api, cursor) =>
      api.GET('/orgs/{orgId}/conversations', {
        params: { path: { orgId }, query: { search, cursor } },
      }),
    { isTransient: search !== '' },
  );
}

/** Until it has loaded, and offline, `data` is the conversation's row in the cached list. */
export function useConversation(conversationId: string) {
  const path = useConversationRef(conversationId);
  const queryClient = useQueryClient();
  const { data, error, refetch } = useApiQuery(
    chatKeys.detail(path),
    api => api.GET('/orgs/{orgId}/conversations/{conversationId}', { params: { path } }),
    { isTransient: true },
  );
  return {
    data: isAccessDenied(error) ? undefined : (data ?? findListedConversation(queryClient, path)),
    error,
    refetch,
  };
}

export function useConversationMembers(conversationId: string, enabled = true) {
  const path = useConversationRef(conversationId);
  return useApiQuery(
    chatKeys.members(path),
    api => api.GET('/orgs/{orgId}/conversations/{conversationId}/members', { params: { path } }),
    { isTransient: true, enabled },
  );
}

/** Returns the other user of a one-to-one conversation. */
export function usePeer({ id, isGroup }: Schema<'Conversation'>) {
  const { userId } = useAccountServices();
  const members = useConversationMembers(id, !isGroup).data;
  return isGroup ? undefined : members?.find(member => member.id !== userId);
}

/** Gets the one-to-one conversation with a user, which the server creates if necessary. */
export function useOpenDirectConversation() {
  const { orgId } = useMembership();
  return useApiMutation((api, userId: string) =>
    api.POST('/orgs/{orgId}/conversations/direct', {
      params: { path: { orgId } },
      body: { userId },
    }),
  );
}

export function useCreateGroup() {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, body: RequestBody<'/orgs/{orgId}/conversations/groups', 'post'>) =>
      api.POST('/orgs/{orgId}/conversations/groups', { params: { path: { orgId } }, body }),
    { onSuccess: () => queryClient.invalidateQueries({ queryKey: chatKeys.list(orgId) }) },
  );
}

export function useGroupMutations(conversationId: string) {
  const path = useConversationRef(conversationId);
  const queryClient = useQueryClient();
  const options = { onSuccess: () => invalidateConversation(queryClient, path) };
  return {
    rename: useApiMutation(
      (api, name: string) =>
        api.PUT('/orgs/{orgId}/conversations/{conversationId}/name', {
          params: { path },
          body: { name },
        }),
      options,
    ),
    addMembers: useApiMutation(
      (api, memberIds: string[]) =>
        api.POST('/orgs/{orgId}/conversations/{conversationId}/members', {
          params: { path },
          body: { memberIds },
        }),
      options,
    ),
    removeMember: useApiMutation(
      (api, userId: string) =>
        api.DELETE('/orgs/{orgId}/conversations/{conversationId}/members/{userId}', {
          params: { path: { ...path, userId } },
        }),
      options,
    ),
  };
}
