import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { colors, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Caption } from '../Text';
import { SignedChip, StatusChip, UrgencyChip, useDueText } from './DocumentChips';
import { MatchableField, MatchExcerpt } from './SearchMatch';

interface DocumentCardProps {
  document: Schema<'ListedDocument'>;
  /** Shown under the title. */
  children?: ReactNode;
}

export function DocumentCard({ document, children }: DocumentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormats();
  const due = useDueText(document);
  const { match } = document;

  return (
    <Card
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <Row fill wrap>
          <MatchableField
            source="refNo"
            match={match}
            variant="small"
            weight="bold"
            color={colors.primary}
            numberOfLines={1}
          >
            {document.refNo ?? t('documents.noNumber')}
          </MatchableField>
          <UrgencyChip urgency={document.urgency} />
          <SignedChip document={document} />
        </Row>
        <StatusChip document={document} />
      </Row>
      <MatchableField source="title" match={match} variant="label" numberOfLines={2}>
        {document.title}
      </MatchableField>
      <MatchExcerpt match={match} />
      {children}
      <Row>
        <MatchableField
          source="counterparty"
          match={match}
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.counterparty}
        >
          {document.counterparty ?? formatDay(document.listedAt)}
        </MatchableField>
        {due && (
          <Caption
            weight={due.isDueOrOverdue ? 'bold' : 'regular'}
            color={due.isDueOrOverdue ? tones.danger.text : colors.textSecondary}
          >
            {due.text}
          </Caption>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  counterparty: { flex: 1 },
});
