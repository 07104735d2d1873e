import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { useArticle } from '../../hooks/useLaws';
import type { RootScreenProps } from '../../navigation/routes';
import { formatArticleLabel } from './labels';
import { LawCard } from './LawCard';

const directions = [
  { name: 'previous', opposite: 'next', icon: 'chevron-left' },
  { name: 'next', opposite: 'previous', icon: 'chevron-right' },
] as const;

type Links = Partial<Record<'previous' | 'next', { id: string } | null>>;

export function LawArticleScreen({ navigation, route }: RootScreenProps<'LawArticle'>) {
  const { t } = useTranslation();
  const { lawId, articleId } = route.params;
  const query = useArticle(lawId, articleId);
  const shownArticle = getVisibleData(query);
  // While an article cannot be loaded, one button still returns to the article before it on screen.
  const [returnLinks, setReturnLinks] = useState<Links>({});
  const links: Links = shownArticle ?? returnLinks;

  function openNeighbour({ name, opposite }: (typeof directions)[number]): void {
    setReturnLinks({ [opposite]: { id: articleId } });
    navigation.setParams({ articleId: links[name]?.id });
  }

  return (
    <Screen
      title={
        shownArticle ? t('laws.article', { articleNo: shownArticle.articleNo }) : t('laws.articles')
      }
      subtitle={shownArticle?.law.lawTitle}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        <Row align="stretch">
          {directions.map(direction => (
            <Button
              key={direction.name}
              fill
              variant="outline"
              icon={direction.icon}
              label={t(`laws.navigation.${direction.name}`)}
              disabled={!links[direction.name]}
              onPress={() => openNeighbour(direction)}
            />
          ))}
        </Row>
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
