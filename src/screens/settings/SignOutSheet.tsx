import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { useQueueItems } from '../../hooks/useQueue';
import { useServices } from '../../hooks/useServices';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const hasWaitingActions = useQueueItems().some(item => !item.refusal);
  return (
    <Sheet title={t('menu.signOut')} onClose={onClose}>
      {hasWaitingActions && <Notice tone="warning" text={t('settings.signOutWaiting')} />}
      <ConfirmPrompt
        text={t('settings.signOutText')}
        button={{ label: t('menu.signOut'), icon: 'logout', variant: 'danger' }}
        worksOffline
        onConfirm={() => session.signOut('requested')}
        onDone={onClose}
      />
    </Sheet>
  );
}
