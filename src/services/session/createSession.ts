import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppConfig } from '../../config/appConfig';
import type { Device } from '../../device/types';
import { matchLanguage, type Language } from '../../i18n';
import type { Schema } from '../../types/api';
import { openAccount, type AccountServices } from '../openAccount';
import { createStoredValue } from '../storedValue';
import { hashPin, isPinCorrect, MAXIMUM_PIN_FAILURES, type PinHash } from './pin';
import { createRevocations } from './revocations';

export interface Settings {
  serverUrl: string;
  language: Language;
  /** The organisation that was last shown. */
  orgId: string | null;
}

/** Kept in the keychain. */
export interface Credentials {
  serverUrl: string;
  token: string;
  userId: string;
  displayName: string;
  pinHash: PinHash | null;
  pinFailureCount: number;
  usesBiometrics: boolean;
}

export type SignOutReason = 'requested' | 'expired' | 'pinFailures';

export interface SessionState {
  isRestored: boolean;
  settings: Settings;
  credentials: Credentials | null;
  account: AccountServices | null;
  isLocked: boolean;
  signOutReason: SignOutReason | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  updateCredentials(changes: Partial<Credentials>): Promise<void>;
  signIn(token: string, user: Schema<'User'>): Promise<void>;
  signOut(reason: SignOutReason): Promise<void>;
  setPin(pin: string): Promise<void>;
  /** Signs out at the fifth consecutive failure. */
  verifyPin(pin: string): Promise<boolean>;
  setLocked(isLocked: boolean): void;
  close(): void;
}

export function createSession(device: Device, config: AppConfig): Session {
  const storedSettings = createStoredValue<Settings>(device.storage, 'settings');
  const storedCredentials = createStoredValue<Credentials>(device.secureStorage, 'credentials');
  const revocations = createRevocations(device.secureStorage);
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    settings: {
      serverUrl: config.defaultServerUrl,
      language: matchLanguage(device.getLocale()),
      orgId: null,
    },
    credentials: null,
    account: null,
    isLocked: false,
    signOutReason: null,
  }));

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    await storedSettings.write(settings);
  }

  async function updateCredentials(changes: Partial<Credentials>): Promise<void> {
    const current = store.getState().credentials;
    if (!current) return;
    const credentials = { ...current, ...changes };
    store.setState({ credentials });
    await storedCredentials.write(credentials);
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    const { credentials, account } = store.getState();
    if (!credentials) return;
    store.setState({ credentials: null, account: null, isLocked: false, signOutReason: reason });
    // Each step runs even if another fails.
    await Promise.allSettled([
      storedCredentials.remove(),
      account?.erase(),
      updateSettings({ orgId: null }),
      revocations.add({ serverUrl: credentials.serverUrl, token: credentials.token }),
    ]);
    void revocations.sendAll();
  }

  async function activateCredentials(credentials: Credentials, isLocked: boolean): Promise<void> {
    const account = await openAccount(device, {
      ...credentials,
      onUnauthenticated() {
        // A late response of an earlier session must not end the current one.
        if (store.getState().credentials?.token === credentials.token) void signOut('expired');
      },
    });
    store.setState({ credentials, account, isLocked, signOutReason: null });
  }

  async function restoreStoredState(): Promise<void> {
    const settings = await storedSettings.read();
    if (settings) store.setState({ settings });
    const credentials = await storedCredentials.read();
    if (!credentials) return;

    // The keychain outlives an uninstall and the settings do not. Without a PIN nothing could unlock.
    if (!settings || !credentials.pinHash) {
      await revocations.add({ serverUrl: credentials.serverUrl, token: credentials.token });
      await storedCredentials.remove();
      return;
    }
    await activateCredentials(credentials, true);
    if (credentials.pinFailureCount >= MAXIMUM_PIN_FAILURES) await signOut('pinFailures');
  }

  return {
    store,
    updateSettings,
    updateCredentials,
    signOut,

    async restore() {
      // Unreadable storage leads to the sign-in screen.
      await restoreStoredState().catch(() => {});
      store.setState({ isRestored: true });
      void revocations.sendAll();
    },

    async signIn(token, { id: userId, displayName }) {
      const { serverUrl } = store.getState().settings;
      const credentials = {
        serverUrl,
        token,
        userId,
        displayName,
        pinHash: null,
        pinFailureCount: 0,
        usesBiometrics: false,
      };
      await updateSettings({ orgId: null });
      await storedCredentials.write(credentials);
      await activateCredentials(credentials, false);
      void revocations.sendAll();
    },

    setPin: pin => updateCredentials({ pinHash: hashPin(pin), pinFailureCount: 0 }),

    async verifyPin(pin) {
      const { credentials } = store.getState();
      if (!credentials?.pinHash) return false;
      const isCorrect = isPinCorrect(pin, credentials.pinHash);
      const pinFailureCount = isCorrect ? 0 : credentials.pinFailureCount + 1;
      // The count is stored before the result shows, so closing the app gains no attempt.
      if (pinFailureCount >= MAXIMUM_PIN_FAILURES) await signOut('pinFailures');
      else
        await storedCredentials
          .write({ ...credentials, pinFailureCount })
          .then(() => updateCredentials({ pinFailureCount }));
      return isCorrect;
    },

    setLocked: isLocked => store.setState({ isLocked }),
    close: () => store.getState().account?.close(),
  };
}
