import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon, IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { formatArticleLabel, formatLawLabel } from './labels';

export function AnswerCard({ answer: { passage, citations } }: { answer: Schema<'LawAnswer'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [quotedCitation] = citations;

  if (!quotedCitation)
    return (
      <Card style={styles.noMatch}>
        <ListRow
          icon="text-search"
          tone="neutral"
          title={t('laws.ask.noMatch')}
          caption={t('laws.ask.noMatchHint')}
          onPress={() => navigation.navigate('LawLibrary')}
        />
      </Card>
    );

  return (
    <Card>
      <Row gap="md">
        <IconTile name="scale-balance" />
        <Column fill>
          <Text variant="label">{t('laws.ask.source')}</Text>
          <Caption>{t('laws.ask.quotedFrom', { articleNo: quotedCitation.articleNo })}</Caption>
        </Column>
      </Row>
      <View style={styles.quotation}>
        <HighlightedText segments={passage} selectable />
      </View>
      <Caption weight="medium">{t('laws.ask.citationCount', { count: citations.length })}</Caption>
      {citations.map(({ lawId, articleId, ...citation }) => (
        <View key={articleId} style={styles.citation}>
          <ListRow
            leading={<Icon name="book-open-variant" />}
            title={formatArticleLabel(t, citation)}
            caption={formatLawLabel(t, citation)}
            onPress={() => navigation.navigate('LawArticle', { lawId, articleId })}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingVertical: spacing.xs },
  quotation: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.onPrimaryMuted,
  },
  citation: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});
