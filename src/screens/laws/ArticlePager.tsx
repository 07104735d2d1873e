import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import type { Schema } from '../../types/api';

export type Direction = 'previous' | 'next';
export type ArticleLinks = Pick<Schema<'LawArticle'>, Direction>;

interface ArticlePagerProps {
  links: ArticleLinks;
  onOpen(articleId: string, direction: Direction): void;
}

function PagerButton({ links, direction, onOpen }: ArticlePagerProps & { direction: Direction }) {
  const { t } = useTranslation();
  const link = links[direction];
  const isNext = direction === 'next';
  return (
    <Column fill>
      {link && (
        <Touchable
          onPress={() => onOpen(link.id, direction)}
          style={[styles.button, isNext && styles.reversed]}
        >
          <Icon name={isNext ? 'chevron-right' : 'chevron-left'} />
          <Column fill align={isNext ? 'flex-end' : 'flex-start'}>
            <Caption>{t(`laws.navigation.${direction}`)}</Caption>
            <Text variant="label" color={colors.primary} numberOfLines={1}>
              {t('laws.article', { articleNo: link.articleNo })}
            </Text>
          </Column>
        </Touchable>
      )}
    </Column>
  );
}

export function ArticlePager(props: ArticlePagerProps) {
  return (
    <Row>
      <PagerButton {...props} direction="previous" />
      <PagerButton {...props} direction="next" />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  reversed: { flexDirection: 'row-reverse' },
});
