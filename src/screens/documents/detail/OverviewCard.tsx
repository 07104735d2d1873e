import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import {
  DueChip,
  SignedChip,
  StatusChip,
  UrgencyChip,
} from '../../../components/documents/DocumentChips';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { joinCaption } from '../../../i18n/formats';
import type { Schema } from '../../../types/api';

function FieldRow({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <Row align="baseline">
      <Caption style={styles.label}>{label}</Caption>
      <Text variant="small" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function OverviewCard({ document }: { document: Schema<'DocumentDetail'> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { direction, senderRefNo, senderDate } = document;
  return (
    <Card>
      <Row wrap gap="xs">
        <StatusChip document={document} />
        <SignedChip document={document} />
        {document.sentToSecretariatAt && (
          <Chip tone="warning" label={t('documents.tasks.register')} />
        )}
        <UrgencyChip urgency={document.urgency} />
        <DueChip document={document} />
      </Row>
      <Text role="heading" variant="title" selectable>
        {document.title}
      </Text>
      <Divider />
      {direction !== 'internal' && (
        <FieldRow
          label={t(`documents.fields.counterparty.${direction}`)}
          value={document.counterparty}
        />
      )}
      <FieldRow
        label={t('documents.fields.senderRefNo')}
        value={joinCaption(senderRefNo, senderDate && formatDate(senderDate, 'date'))}
      />
      <FieldRow label={t('documents.fields.owner')} value={document.owner.displayName} />
      <FieldRow
        label={t('documents.fields.access')}
        value={
          document.isVisibleToAllUnits
            ? t('documents.allUnits')
            : document.accessUnits.map(unit => unit.name).join(', ')
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 2 }, value: { flex: 3 } });
