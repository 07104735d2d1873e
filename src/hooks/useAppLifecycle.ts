import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccountServices, useServices } from './useServices';

const LOCK_AFTER_MS = 2 * 60 * 1000;

/** On a return to the foreground, locks the app after two minutes away and catches up. */
export function useAppLifecycle(): void {
  const { session } = useServices();
  const account = useAccountServices();

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active' || backgroundedAt === null) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      // A negative duration means that the phone's clock was set back.
      if (elapsedMs >= LOCK_AFTER_MS || elapsedMs < 0) session.setLocked(true);
      account.catchUp();
    });
    return () => subscription.remove();
  }, [session, account]);
}
