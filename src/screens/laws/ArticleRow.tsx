import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { formatArticleLabel } from './labels';

interface ArticleRowProps {
  article: Pick<Schema<'LawArticleSummary'>, 'articleNo' | 'title' | 'section'>;
  /** The chapter heading is shown only where it differs from this one. */
  previousSection: string | null | undefined;
  text: string;
  isExpanded?: boolean;
  icon: IconName;
  onPress(): void;
}

export function ArticleRow({
  article,
  previousSection,
  text,
  isExpanded,
  icon,
  onPress,
}: ArticleRowProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {article.section && article.section !== previousSection ? (
        <Text role="heading" variant="small" weight="bold" color={colors.primary}>
          {article.section}
        </Text>
      ) : null}
      <Card onPress={onPress}>
        <Row>
          <Column fill>
            <Text variant="label">{formatArticleLabel(t, article)}</Text>
            <Text
              variant="small"
              color={colors.textSecondary}
              numberOfLines={isExpanded ? undefined : 2}
            >
              {text}
            </Text>
          </Column>
          <Icon name={icon} color={tones.neutral.accent} />
        </Row>
      </Card>
    </Column>
  );
}
