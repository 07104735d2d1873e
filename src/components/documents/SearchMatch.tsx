import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { HighlightedText } from '../HighlightedText';
import { Text, type TextProps } from '../Text';

type Match = Schema<'SearchMatch'>;

interface MatchableFieldProps extends TextProps {
  source: Match['source'];
  match: Match | undefined;
}

/** A field of a card. If it holds the match it is shown in full, so that the highlight is not cut off. */
export function MatchableField({ source, match, children, ...props }: MatchableFieldProps) {
  if (match?.source !== source) return <Text {...props}>{children}</Text>;
  return <HighlightedText {...props} segments={match.segments} numberOfLines={undefined} />;
}

/** Quotes a match in text that the card does not otherwise show. */
export function MatchExcerpt({ match }: { match: Match | undefined }) {
  const { t } = useTranslation();
  if (match?.source !== 'text' && match?.source !== 'senderRefNo') return null;

  const label = match.source === 'senderRefNo' ? `${t('documents.fields.senderRefNo')}: ` : '';
  return (
    <View style={styles.excerpt}>
      <HighlightedText
        variant="small"
        color={colors.textSecondary}
        numberOfLines={3}
        segments={[{ text: label, isMatch: false }, ...match.segments]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.border },
});
