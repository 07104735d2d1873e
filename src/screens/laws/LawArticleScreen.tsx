import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Caption, Heading, Text } from '../../components/Text';
import { useArticle } from '../../hooks/useLaws';
import type { RootScreenProps } from '../../navigation/routes';
import { ArticlePager, type ArticleLinks, type Direction } from './ArticlePager';
import { formatArticleLabel } from './labels';
import { LawCard } from './LawCard';

export function LawArticleScreen({ navigation, route }: RootScreenProps<'LawArticle'>) {
  const { t } = useTranslation();
  const { lawId, articleId } = route.params;
  const query = useArticle(lawId, articleId);
  const shownArticle = getVisibleData(query);
  // While an article cannot be loaded, one button still returns to the article that led to it.
  const [returnLinks, setReturnLinks] = useState<ArticleLinks | null>(null);
  const links = shownArticle ?? returnLinks;

  function openArticle(newArticleId: string, direction: Direction): void {
    const origin = shownArticle ? { id: articleId, articleNo: shownArticle.articleNo } : null;
    setReturnLinks(
      direction === 'next' ? { previous: origin, next: null } : { previous: null, next: origin },
    );
    navigation.setParams({ articleId: newArticleId });
  }

  return (
    <Screen
      title={
        shownArticle ? t('laws.article', { articleNo: shownArticle.articleNo }) : t('laws.articles')
      }
      subtitle={shownArticle?.law.lawTitle}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        links &&
        (links.previous ?? links.next) && <ArticlePager links={links} onOpen={openArticle} />
      }
    >
      {/* The key returns the scroll position to the top for each article. */}
      <QueryBody key={articleId} query={query} skeletonCardCount={2}>
        {article => (
          <>
            {article.law.isSuperseded && (
              <Notice tone="warning" icon="history" text={t('laws.supersededNotice')} />
            )}
            <Card>
              {article.section ? <Caption>{article.section}</Caption> : null}
              <Heading>{formatArticleLabel(t, article)}</Heading>
              <Divider />
              {article.text.split('\n').map((paragraph, index) => (
                <Text key={index} selectable>
                  {paragraph}
                </Text>
              ))}
            </Card>
            <LawCard
              law={article.law}
              onPress={() => navigation.navigate('Law', { lawId }, { pop: true })}
            />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
