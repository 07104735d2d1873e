import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useArticleList, useCanManageLaws, useLaw } from '../../hooks/useLaws';
import type { RootScreenProps } from '../../navigation/routes';
import { ArticleRow } from './ArticleRow';
import { LawCard } from './LawCard';
import { ManageLawSheet } from './ManageLawSheet';

export function LawScreen({ navigation, route }: RootScreenProps<'Law'>) {
  const { t } = useTranslation();
  const { lawId } = route.params;
  const lawQuery = useLaw(lawId);
  const law = getVisibleData(lawQuery);
  const articles = useArticleList(lawId);
  const canManage = useCanManageLaws() && law?.isNational === false;
  const [isManaging, setIsManaging] = useState(false);

  return (
    <Screen
      title={t('laws.articles')}
      dataUpdatedAt={articles.dataUpdatedAt}
      trailing={
        canManage && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setIsManaging(true)}
          />
        )
      }
    >
      <QueryList
        query={{
          ...articles,
          refetch: () => Promise.all([lawQuery.refetch(), articles.refetch()]),
        }}
        ListHeaderComponent={
          law && (
            <Column gap="md">
              <LawCard law={law} />
              {law.isSuperseded && (
                <Notice tone="warning" icon="history" text={t('laws.supersededNotice')} />
              )}
            </Column>
          )
        }
        renderItem={(article, index) => (
          <ArticleRow
            article={article}
            previousSection={articles.data?.[index - 1]?.section}
            text={article.excerpt}
            icon="chevron-right"
            onPress={() => navigation.navigate('LawArticle', { lawId, articleId: article.id })}
          />
        )}
        emptyState={null}
      />
      {isManaging && law && <ManageLawSheet law={law} onClose={() => setIsManaging(false)} />}
    </Screen>
  );
}
