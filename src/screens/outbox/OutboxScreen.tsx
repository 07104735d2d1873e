import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { WaitingAction } from '../../components/WaitingAction';
import { useFormats } from '../../hooks/useFormats';
import { useQueueItems } from '../../hooks/useQueue';
import { useAccountServices } from '../../hooks/useServices';
import { translateError } from '../../i18n';
import { joinCaption } from '../../i18n/formats';
import type { QueueItem } from '../../services/queue/actionQueue';
import { useOpenQueueItem } from './useOpenQueueItem';

function OutboxCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { queue } = useAccountServices();
  const openSubject = useOpenQueueItem(item);
  const { id, type, label, createdAt, refusal } = item;
  return (
    <Card label={label}>
      <ListRow
        icon={refusal ? 'alert-circle-outline' : 'progress-upload'}
        tone={refusal ? 'danger' : 'warning'}
        title={label}
        caption={joinCaption(refusal && t(`queue.actions.${type}`), formatDateTime(createdAt))}
        onPress={openSubject}
      />
      {refusal ? (
        <>
          <Notice tone="danger" text={translateError(t, refusal)} />
          <Button label={t('queue.dismiss')} variant="outline" onPress={() => queue.dismiss(id)} />
        </>
      ) : (
        <WaitingAction type={type} />
      )}
    </Card>
  );
}

/** Every action that waits to be sent, and every refused one until it is dismissed. */
export function OutboxScreen() {
  const { t } = useTranslation();
  const { catchUp } = useAccountServices();
  const items = useQueueItems();
  return (
    <Screen
      title={t('queue.waiting')}
      hidesRefusals
      footer={
        items.some(item => !item.refusal) && (
          <Button label={t('queue.sendNow')} icon="refresh" onPress={catchUp} />
        )
      }
    >
      <QueryList
        query={{ data: items, error: null, refetch: async () => catchUp() }}
        renderItem={item => <OutboxCard item={item} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title={t('queue.emptyTitle')}
            text={t('queue.emptyText')}
          />
        }
      />
    </Screen>
  );
}
