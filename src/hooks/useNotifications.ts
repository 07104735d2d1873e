import { useQueryClient } from '@tanstack/react-query';
import { invalidateAreas } from '../services/cache/invalidation';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

export function useNotifications() {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'notifications'], (api, cursor) =>
    api.GET('/orgs/{orgId}/notifications', { params: { path: { orgId }, query: { cursor } } }),
  );
}

/** Marks the given notification as read or, given null, all of them. */
export function useMarkNotificationsRead() {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, notificationId: string | null) =>
      notificationId
        ? api.POST('/orgs/{orgId}/notifications/{notificationId}/read', {
            params: { path: { orgId, notificationId } },
          })
        : api.POST('/orgs/{orgId}/notifications/read', { params: { path: { orgId } } }),
    { onSuccess: () => invalidateAreas(queryClient, orgId, ['notifications', 'home']) },
  );
}

export function usePushSubscription() {
  // The topic is a secret, so it is not stored on the phone.
  return useApiQuery(['push'], api => api.GET('/me/push'), { isTransient: true });
}
