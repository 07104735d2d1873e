import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, StyleSheet, View } from 'react-native';
import { AccountContext, useSessionState } from '../hooks/useServices';
import { LaunchScreen } from '../screens/entry/LaunchScreen';
import { NewPinFlow } from '../screens/entry/NewPinFlow';
import { ProfileSetupScreen } from '../screens/entry/ProfileSetupScreen';
import { UnlockScreen } from '../screens/entry/UnlockScreen';
import { MembershipGate } from './MembershipGate';
import { SignInNavigator } from './SignInNavigator';

function AccountGate() {
  const credentials = useSessionState(state => state.credentials);
  const isLocked = useSessionState(state => state.isLocked);
  if (!credentials?.displayName) return <ProfileSetupScreen />;
  if (!credentials.pinHash) return <NewPinFlow offersBiometrics />;

  // The screens stay mounted while locked, so the user returns to where they were.
  return (
    <>
      <View style={isLocked ? styles.hidden : styles.visible}>
        <MembershipGate />
      </View>
      {isLocked && <UnlockScreen displayName={credentials.displayName} />}
    </>
  );
}

/** Chooses between signing in, setting up, unlocking and the app itself. */
export function SessionGate() {
  const isRestored = useSessionState(state => state.isRestored);
  const account = useSessionState(state => state.account);
  if (!isRestored) return <LaunchScreen />;

  return (
    <>
      <StatusBar barStyle="dark-content" />
      {account ? (
        <AccountContext value={account}>
          <QueryClientProvider client={account.queryClient}>
            <AccountGate />
          </QueryClientProvider>
        </AccountContext>
      ) : (
        <SignInNavigator />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
