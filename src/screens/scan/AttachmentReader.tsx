import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { PageImage } from '../../components/files/PageImage';
import { ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState } from '../../components/States';
import { limits } from '../../config/limits';
import { AppError } from '../../errors';
import { usePageReading } from '../../hooks/useOcr';
import { useAccountServices, useIsOnline } from '../../hooks/useServices';
import { getPageImagePath } from '../../services/files/fileStore';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { ReadingProgress } from './ReadingProgress';

interface AttachmentReaderProps {
  file: Schema<'LinkedFile'>;
  /** Renders the screen that follows, once a page or more has text. */
  children(pageTexts: string[]): ReactNode;
}

/** Reads the pages that the server renders from `file`. After a failure it resumes at that page. */
export function AttachmentReader({ file, children }: AttachmentReaderProps) {
  const { t } = useTranslation();
  const { files } = useAccountServices();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [pageTexts, setPageTexts] = useState<string[]>([]);
  const [error, setError] = useState<unknown>(null);
  const pageCount = Math.min(file.pageCount, limits.ocrPageCount);
  const pageNumber = pageTexts.length + 1;
  const isFinished = pageNumber > pageCount;

  const progress = usePageReading({
    pageId: isFinished || error ? undefined : getPageImagePath(file.fileUrl, pageNumber, 'reading'),
    loadImage: async path => (await files.download(path)).key,
    onText: (_path, text) => setPageTexts([...pageTexts, text]),
    onError: (_path, cause) => setError(cause),
  });
  if (isFinished && pageTexts.some(Boolean)) return children(pageTexts);

  function retry(): void {
    setError(null);
    if (isFinished) setPageTexts([]);
  }

  function renderContent() {
    if (error instanceof AppError) return <ErrorState error={error} onRetry={retry} />;
    if (error || isFinished)
      return (
        <EmptyState
          icon="text-recognition"
          tone="danger"
          title={t('scan.unreadable')}
          text={t('scan.unreadableFileHint')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      );
    return (
      <>
        <ReadingProgress pageIndex={pageNumber - 1} pageCount={pageCount} pageFraction={progress} />
        {isOnline && (
          <PageImage
            fileUrl={file.fileUrl}
            pageNumber={pageNumber}
            size="reading"
            width={width - 2 * spacing.lg}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t('scan.readText')} subtitle={file.name} leading="close">
      <ScrollBody>{renderContent()}</ScrollBody>
    </Screen>
  );
}
