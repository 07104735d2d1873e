import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode, isAccessDenied } from '../errors';
import { useErrorText } from '../hooks/useErrorText';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone = 'primary', children }: EmptyStateProps) {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.empty}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={52} color={tones[tone].text} />
      </View>
      <Text role="heading" variant="title" color={colors.primary} align="center">
        {title}
      </Text>
      {text ? (
        <Text color={colors.textSecondary} align="center">
          {text}
        </Text>
      ) : null}
      <View style={styles.action}>{children}</View>
    </Column>
  );
}

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="text-search" title={t('common.noResults')} text={t('common.noResultsHint')} />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const text = useErrorText()(error);
  if (isAccessDenied(error))
    return <EmptyState icon="lock-outline" title={t('common.noAccess')} text={text} />;

  const isOffline = hasErrorCode(error, 'UNREACHABLE');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'primary' : 'danger'}
      title={isOffline ? t('common.noConnection') : t('common.loadFailed')}
      text={text}
    >
      <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({ cardCount = 5 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index * 0.15 }}>
          <Row justify="space-between">
            <View style={[styles.line, styles.short]} />
            <View style={[styles.line, styles.chip]} />
          </Row>
          <View style={[styles.line, styles.long]} />
          <View style={[styles.line, styles.medium]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: spacing.xl },
  circle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  action: { marginTop: spacing.sm },
  line: { height: 11, borderRadius: radii.chip, backgroundColor: colors.border },
  short: { width: '22%' },
  medium: { width: '45%' },
  long: { width: '88%', height: 13 },
  chip: { width: 76, height: 20 },
});
