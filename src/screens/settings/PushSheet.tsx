import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePushSubscription } from '../../hooks/useNotifications';
import { colors } from '../../theme';

export function PushSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const query = usePushSubscription();
  return (
    <Sheet title={t('notifications.push.title')} onClose={onClose}>
      <QueryView query={query} skeletonCardCount={1}>
        {({ subscription }) =>
          subscription ? (
            <>
              <Text color={colors.textSecondary}>{t('notifications.push.instructions')}</Text>
              <Field label={t('signIn.server')}>
                <Text variant="label" selectable>
                  {subscription.serverUrl}
                </Text>
              </Field>
              <Field label={t('notifications.push.topic')}>
                <Text variant="label" selectable>
                  {subscription.topic}
                </Text>
              </Field>
              <Notice icon="lock-outline" text={t('notifications.push.secret')} />
            </>
          ) : (
            <Notice text={t('notifications.push.unavailable')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
