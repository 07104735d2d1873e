import { useQueryClient } from '@tanstack/react-query';
import type { RequestBody } from '../types/api';
import { useApiMutation, useApiQuery } from './useApi';
import { useServices } from './useServices';

export const accountKeys = {
  account: ['account'],
  devices: ['devices'],
};

export function useAccount() {
  return useApiQuery(accountKeys.account, api => api.GET('/me'), { isEssential: true });
}

export function useUpdateProfile() {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation((api, body: RequestBody<'/me', 'put'>) => api.PUT('/me', { body }), {
    async onSuccess({ displayName }) {
      await queryClient.invalidateQueries({ queryKey: accountKeys.account });
      await session.updateCredentials({ displayName });
    },
  });
}

export function useDevices() {
  return useApiQuery(accountKeys.devices, api => api.GET('/me/sessions'), { staleTime: 0 });
}

export function useRevokeDevice() {
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, sessionId: string) =>
      api.DELETE('/me/sessions/{sessionId}', { params: { path: { sessionId } } }),
    {
      onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.devices }),
    },
  );
}
