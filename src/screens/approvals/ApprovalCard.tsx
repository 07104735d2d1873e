import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DueChip, UrgencyChip } from '../../components/documents/DocumentChips';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { WaitingAction } from '../../components/WaitingAction';
import { useFormats } from '../../hooks/useFormats';
import { useWaitingActions } from '../../hooks/useQueue';
import { joinCaption } from '../../i18n/formats';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { ActingForChip } from './ActingForChip';
import { DecisionChip } from './ApprovalSteps';
import type { PendingDecision } from './DecisionPrompt';

interface ApprovalCardProps {
  item: Schema<'ApprovalItem'>;
  onDecide(decision: PendingDecision): void;
}

function DecisionButtons({ item: { id: approvalId, document }, onDecide }: ApprovalCardProps) {
  const { t } = useTranslation();
  const [waitingAction] = useWaitingActions(document.id);
  if (waitingAction) return <WaitingAction type={waitingAction.type} />;
  return (
    <ButtonRow>
      <Button
        fill
        label={t('documents.actions.reject')}
        icon="close"
        variant="dangerOutline"
        onPress={() => onDecide({ decision: 'reject', approvalId, document })}
      />
      <Button
        fill
        label={t('documents.actions.approve')}
        icon="check"
        variant="success"
        onPress={() => onDecide({ decision: 'approve', approvalId, document })}
      />
    </ButtonRow>
  );
}

export function ApprovalCard({ item, onDecide }: ApprovalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormats();
  const { document, submitter, actingFor, actingUntil, decision } = item;
  const isPending = decision === 'pending';

  return (
    <Card label={document.title} style={styles.card}>
      <ListRow
        icon="file-document-outline"
        title={document.title}
        caption={joinCaption(
          document.refNo,
          submitter.displayName,
          formatDay(item.decidedAt ?? item.createdAt),
        )}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      />
      <Row wrap gap="xs">
        {!isPending && <DecisionChip decision={decision} />}
        {actingFor && <ActingForChip principal={actingFor} endDate={actingUntil} />}
        {isPending && <UrgencyChip urgency={document.urgency} />}
        {isPending && <DueChip document={document} />}
        <Chip label={t('approvals.step', { number: item.stepIndex + 1, total: item.stepCount })} />
      </Row>
      {item.comment ? <Caption numberOfLines={3}>{item.comment}</Caption> : null}
      {isPending && <DecisionButtons item={item} onDecide={onDecide} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
