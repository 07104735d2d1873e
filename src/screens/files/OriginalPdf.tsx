import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { ErrorState } from '../../components/States';
import { Caption } from '../../components/Text';
import { AppError } from '../../errors';
import { useCachedFile } from '../../hooks/useFiles';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

/** Downloads the whole PDF and shows it in the phone's own viewer. */
export function OriginalPdf({ fileUrl }: { fileUrl: string }) {
  const { t } = useTranslation();
  const { PdfView } = useServices().device;
  const { query, progress } = useCachedFile(fileUrl);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed)
    return (
      <ErrorState error={new AppError('FILE_UNREADABLE')} onRetry={() => setHasFailed(false)} />
    );
  if (query.data) return <PdfView uri={query.data} onError={() => setHasFailed(true)} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <Column fill gap="sm" align="center" justify="center" style={styles.progress}>
      <Caption>{t('files.downloading')}</Caption>
      <ProgressBar fraction={progress} label={t('files.downloading')} />
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { padding: spacing.xl } });
