import { useMutation, useQuery } from '@tanstack/react-query';
import { createApiClient, getData, type ApiClient } from '../services/api/apiClient';
import { useServices, useSessionState } from './useServices';

export type Recipient = { phone: string } | { email: string };

function usePublicApi(): { api: ApiClient; serverUrl: string } {
  const serverUrl = useSessionState(state => state.settings.serverUrl);
  return { api: createApiClient({ serverUrl }), serverUrl };
}

/** The optional services that the operator has set up. It needs no session. */
export function useCapabilities() {
  const { api, serverUrl } = usePublicApi();
  return useQuery({
    queryKey: ['capabilities', serverUrl],
    queryFn: () => getData(api.GET('/capabilities')),
    enabled: serverUrl !== '',
  });
}

export function useRequestCode() {
  const { api } = usePublicApi();
  const language = useSessionState(state => state.settings.language);
  return useMutation({
    mutationFn: (recipient: Recipient) =>
      getData(api.POST('/auth/request', { body: { ...recipient, language } })),
  });
}

export function useVerifyCode() {
  const { api } = usePublicApi();
  const { device, session } = useServices();
  return useMutation({
    async mutationFn(request: { id: string; code: string }) {
      const { token, user } = await getData(
        api.POST('/auth/verify', { body: { ...request, ...(await device.getIdentity()) } }),
      );
      await session.signIn(token, user);
    },
  });
}
