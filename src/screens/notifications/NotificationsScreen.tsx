import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';

import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Caption, Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormats } from '../../hooks/useFormats';
import { useMarkNotificationsRead, useNotifications } from '../../hooks/useNotifications';
import { radii, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { notificationAppearances } from './notificationAppearances';
import { useOpenNotification } from './useOpenNotification';

function NotificationCard({ notification }: { notification: Schema<'Notification'> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const openSubject = useOpenNotification();
  const markRead = useMarkNotificationsRead();
  const { id, kind, actor, document, params, createdAt, readAt } = notification;

  function openNotification(): void {
    if (!readAt) markRead.mutate(id);
    openSubject(notification);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        {...notificationAppearances[kind]}
        title={t(`notifications.kinds.${kind}`, {
          replace: { name: actor?.displayName, ...params },
        })}
        onPress={openNotification}
        trailing={
          !readAt && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
          )
        }
      >
        {document && (
          <Text variant="small" numberOfLines={2}>
            {document.title}
          </Text>
        )}
        <Caption>{formatDateTime(createdAt)}</Caption>
      </ListRow>
    </Card>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const markAllRead = (): void =>
    markRead.mutate(null, { onError: error => showToast(getErrorText(error), 'error') });

  return (
    <Screen
      title={t('notifications.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      trailing={
        query.data?.some(({ readAt }) => !readAt) && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <QueryList
        query={query}
        renderItem={notification => <NotificationCard notification={notification} />}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            text={t('notifications.emptyText')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.chip,
    backgroundColor: tones.info.accent,
  },
});
