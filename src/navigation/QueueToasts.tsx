import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useAccountServices, useServices } from '../hooks/useServices';
import { translateError } from '../i18n';

/** Announces each queued action once the server has accepted or refused it. */
export function QueueToasts() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { queue } = useAccountServices();

  useEffect(
    () =>
      queue.subscribeToOutcomes(({ type, refusal }) => {
        // A message shows its outcome in its bubble, and elsewhere in the refusal banner.
        if (type === 'message' || session.store.getState().isLocked) return;
        if (refusal) showToast(translateError(t, refusal), 'error');
        else showToast(t(`queue.sent.${type}`));
      }),
    [queue, session, t],
  );
  return null;
}
