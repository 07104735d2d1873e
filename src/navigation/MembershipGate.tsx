import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ErrorState } from '../components/States';
import { useAccount } from '../hooks/useAccount';
import { useAccountSync } from '../hooks/useAccountSync';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useChatUpdates } from '../hooks/useConversations';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { MembershipContext } from '../hooks/useMembership';
import { useServices, useSessionState } from '../hooks/useServices';
import { EntryLayout } from '../screens/entry/EntryLayout';
import { LaunchScreen } from '../screens/entry/LaunchScreen';
import { NavigationRoot } from './NavigationRoot';
import { QueueToasts } from './QueueToasts';
import { RootNavigator } from './RootNavigator';

/** Loads the user's memberships and shows the app for the chosen organisation, if there is one. */
export function MembershipGate() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { data: account, error, refetch } = useAccount();
  const chosenOrgId = useSessionState(state => state.settings.orgId);
  useAppLifecycle();
  useLiveUpdates();
  useChatUpdates();
  useAccountSync(account);

  if (!account && !error) return <LaunchScreen />;
  if (!account) {
    return (
      <EntryLayout
        footer={
          <Button
            label={t('menu.signOut')}
            variant="plain"
            onPress={() => session.signOut('requested')}
          />
        }
      >
        <ErrorState error={error} onRetry={refetch} />
      </EntryLayout>
    );
  }

  const activeMemberships = account.memberships.filter(({ status }) => status === 'active');
  const membership =
    activeMemberships.find(({ orgId }) => orgId === chosenOrgId) ?? activeMemberships[0] ?? null;
  return (
    <MembershipContext value={membership}>
      {/* The key resets navigation when the organisation changes. */}
      <NavigationRoot key={membership?.orgId}>
        <RootNavigator />
      </NavigationRoot>
      <QueueToasts />
    </MembershipContext>
  );
}
