import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ErrorNotice, Hint, Notice } from '../../../components/Notice';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Stack';
import { Caption, Heading, Text } from '../../../components/Text';
import { AppError } from '../../../errors';
import { useIsOnline } from '../../../hooks/useServices';
import { useRequestSummary, useSummary } from '../../../hooks/useSummary';
import { colors } from '../../../theme';
import type { Schema } from '../../../types/api';

type Summary = Schema<'MachineSummary'>;

function SummaryPoints({ summary }: { summary: Extract<Summary, { status: 'ready' }> }) {
  const { t } = useTranslation();
  return (
    <>
      {summary.points.map((point, index) => (
        <Row key={index} align="flex-start">
          <Text color={colors.primary} weight="bold" aria-hidden>
            •
          </Text>
          <Text selectable style={styles.fill}>
            {point}
          </Text>
        </Row>
      ))}
      {summary.pageLimit !== null && (
        <Notice tone="warning" text={t('summary.capped', { pageLimit: summary.pageLimit })} />
      )}
      <Divider />
      <Caption>{t(`summary.methods.${summary.method}`)}</Caption>
    </>
  );
}

function SummaryProgress() {
  const { t } = useTranslation();
  if (!useIsOnline()) return <Hint text={t('summary.pendingOffline')} />;
  return (
    <Row gap="md">
      <ActivityIndicator aria-label={t('summary.title')} color={colors.primary} />
      <Text variant="small" color={colors.textSecondary} aria-live="polite" style={styles.fill}>
        {t('summary.pending')}
      </Text>
    </Row>
  );
}

interface SummaryRequestProps {
  documentId: string;
  summary: Summary | undefined;
}

/** Also shown if the summary could not be loaded, because a request returns a cached one. */
function SummaryRequest({ documentId, summary }: SummaryRequestProps) {
  const { t } = useTranslation();
  const request = useRequestSummary(documentId);
  const jobError =
    summary?.status === 'failed' && new AppError(summary.error.code, summary.error.params);
  const error = request.error ?? jobError;
  return (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        variant="tinted"
        icon={error ? 'refresh' : 'creation'}
        label={error ? t('common.tryAgain') : t('summary.summarise')}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </>
  );
}

export function MachineSummaryCard({ document }: { document: Schema<'DocumentDetail'> }) {
  const { t } = useTranslation();
  const { data: summary } = useSummary(document.id);
  const hasSource = summary ? summary.status !== 'unavailable' : document.attachments.length > 0;
  if (!hasSource) return null;

  return (
    <Card label={t('summary.title')}>
      <Row wrap>
        <Icon name="text-box-outline" size={20} />
        <Heading style={styles.heading}>{t('summary.title')}</Heading>
        <Chip label={t('summary.machineGenerated')} />
      </Row>
      {summary?.status === 'ready' ? (
        <SummaryPoints summary={summary} />
      ) : summary?.status === 'pending' ? (
        <SummaryProgress />
      ) : (
        <SummaryRequest documentId={document.id} summary={summary} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, heading: { flexGrow: 1 } });
