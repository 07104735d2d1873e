import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useServices';
import { Button, type ButtonProps } from './Button';
import { Hint } from './Notice';
import { Column } from './Stack';

/** A full-width button for an action that cannot be queued. Offline it is disabled and says why. */
export function OnlineButton({ disabled, ...props }: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {!isOnline && <Hint text={t('common.needsConnection')} />}
      <Button {...props} disabled={disabled || !isOnline} />
    </Column>
  );
}
