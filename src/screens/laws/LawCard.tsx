import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';

export function LawCard({ law, onPress }: { law: Omit<Schema<'Law'>, 'id'>; onPress?(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile name="book-open-variant" tone={law.isSuperseded ? 'neutral' : 'primary'} />
        <Column fill>
          <Text variant="label" numberOfLines={onPress ? 3 : undefined}>
            {law.lawTitle}
          </Text>
          <View style={styles.facts}>
            <Caption>{t('laws.number', { lawNo: law.lawNo })}</Caption>
            <Caption>
              {t('laws.effective', { date: formatDate(law.effectiveDate, 'date') })}
            </Caption>
          </View>
          <Row wrap gap="xs" style={styles.chips}>
            {law.isNational ? (
              <Chip tone="info" label={t('laws.national')} />
            ) : (
              <Chip tone="violet" label={t('laws.own')} />
            )}
            <Chip label={t('laws.articleCount', { count: law.articleCount })} />
            {law.isSuperseded && (
              <Chip tone="warning" icon="history" label={t('laws.superseded')} />
            )}
          </Row>
        </Column>
        {onPress && <Icon name="chevron-right" color={tones.neutral.accent} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  chips: { marginTop: spacing.xs },
});
