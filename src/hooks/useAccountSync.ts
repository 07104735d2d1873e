import { useEffect, useEffectEvent } from 'react';
import type { Schema } from '../types/api';
import { useUpdateProfile } from './useAccount';
import { useAccountServices, useIsOnline, useSessionState } from './useServices';

/** Keeps the phone and the server in step about the account. */
export function useAccountSync(account: Schema<'Account'> | undefined): void {
  const { queryClient, files } = useAccountServices();
  const language = useSessionState(state => state.settings.language);
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();

  // The server writes push text in the language that the phone shows.
  const isLanguageStale = account !== undefined && account.user.language !== language;
  const sendLanguage = useEffectEvent(
    () => account && updateProfile.mutate({ displayName: account.user.displayName, language }),
  );
  useEffect(() => {
    if (isLanguageStale && isOnline) sendLanguage();
  }, [isLanguageStale, isOnline, language]);

  // What was cached for an organisation is deleted when its membership ends.
  useEffect(() => {
    for (const { orgId, status } of account?.memberships ?? []) {
      const hasCachedData = queryClient.getQueryCache().findAll({ queryKey: [orgId] }).length > 0;
      if (status === 'active' || !hasCachedData) continue;
      queryClient.removeQueries({ queryKey: [orgId] });
      void files.removeDownloads();
    }
  }, [account, queryClient, files]);
}
