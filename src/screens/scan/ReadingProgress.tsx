import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useServices';

interface ReadingProgressProps {
  pageIndex: number;
  pageCount: number;
  /** Of the page at `pageIndex`, from 0 to 1. */
  pageFraction: number;
}

/** The progress over all pages or, offline, the reason that reading has stopped. */
export function ReadingProgress({ pageIndex, pageCount, pageFraction }: ReadingProgressProps) {
  const { t } = useTranslation();
  if (!useIsOnline())
    return <Notice tone="warning" icon="cloud-off-outline" text={t('scan.offline')} />;

  const label = t('scan.reading', { pageNumber: pageIndex + 1, pageCount });
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={(pageIndex + pageFraction) / pageCount} label={label} />
      <Caption>{t('scan.onDevice')}</Caption>
    </Card>
  );
}
