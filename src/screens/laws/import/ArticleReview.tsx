import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { ArticleRow } from '../ArticleRow';
import { formatLawLabel } from '../labels';
import { LawCard } from '../LawCard';
import type { LawFormValues } from './formValues';

export function ArticleReview({
  preview: { articles, gaps },
  values,
}: {
  preview: Schema<'LawPreview'>;
  values: LawFormValues;
}) {
  const { t } = useTranslation();
  const [expandedArticleNo, setExpandedArticleNo] = useState<string>();
  const missingNumbers = gaps
    .map(({ from, to }) => (from === to ? from : `${from}–${to}`))
    .join(', ');

  return (
    <FlatList
      data={articles}
      keyExtractor={article => article.articleNo}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md">
          <LawCard
            law={{
              ...values,
              articleCount: articles.length,
              isNational: false,
              isSuperseded: false,
            }}
          />
          {gaps.length > 0 ? (
            <Notice
              tone="warning"
              icon="alert-outline"
              text={t('laws.import.gaps', { missingNumbers })}
            />
          ) : (
            <Notice tone="success" icon="check-circle-outline" text={t('laws.import.noGaps')} />
          )}
          {values.replacedLaw && (
            <Notice
              tone="warning"
              icon="swap-horizontal"
              text={t('laws.import.willReplace', { law: formatLawLabel(t, values.replacedLaw) })}
            />
          )}
        </Column>
      }
      renderItem={({ item: article, index }) => {
        const isExpanded = article.articleNo === expandedArticleNo;
        return (
          <ArticleRow
            article={article}
            previousSection={articles[index - 1]?.section}
            text={article.text}
            isExpanded={isExpanded}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setExpandedArticleNo(isExpanded ? undefined : article.articleNo)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
