import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { tones } from '../../../theme';
import type { Schema } from '../../../types/api';

interface ReturnReasonCardProps {
  document: Schema<'DocumentDetail'>;
  /** Newest first. */
  events: Schema<'TimelineEvent'>[];
}

/** Returns the event that sent `document` back to its owner, while the owner still has to act on it. */
function findReturnEvent({
  document,
  events,
}: ReturnReasonCardProps): Schema<'TimelineEvent'> | undefined {
  if (document.status === 'rejected')
    return events.find(({ action }) => action === 'rejected' || action === 'signature_declined');
  if (document.status === 'draft' && !document.sentToSecretariatAt)
    return events.find(({ action }) => action === 'returned_to_owner');
  return undefined;
}

/** Repeats the reason for a rejection or a return, which the timeline shows below the fold. */
export function ReturnReasonCard(props: ReturnReasonCardProps) {
  const { t } = useTranslation();
  const event = findReturnEvent(props);
  if (!event) return null;
  const title = t(`documents.events.${event.action}`, {
    replace: { name: event.actor.displayName },
  });
  return (
    <Card label={title} style={styles.card}>
      <Text variant="label" color={tones.danger.text}>
        {title}
      </Text>
      <Text selectable>{event.comment}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, backgroundColor: tones.danger.tint } });
