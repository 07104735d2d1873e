import { useTranslation } from 'react-i18next';
import { formatFileSize, joinCaption } from '../../i18n/formats';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

function getFileAppearance(mime: string): { icon: IconName; tone: Tone } {
  if (mime === 'application/pdf') return { icon: 'file-pdf-box', tone: 'danger' };
  if (mime.startsWith('image/')) return { icon: 'image-outline', tone: 'violet' };
  if (mime.includes('wordprocessingml')) return { icon: 'file-word-outline', tone: 'info' };
  if (mime.includes('spreadsheetml')) return { icon: 'file-excel-outline', tone: 'success' };
  return { icon: 'file-outline', tone: 'neutral' };
}

interface FileRowProps extends Pick<ListRowProps, 'onPress' | 'trailing' | 'children'> {
  file: { name: string; mime: string; sizeBytes: number; pageCount?: number };
}

export function FileRow({ file, ...props }: FileRowProps) {
  const { t } = useTranslation();
  const pageText = file.pageCount ? t('files.pageCount', { count: file.pageCount }) : null;
  return (
    <ListRow
      {...getFileAppearance(file.mime)}
      title={file.name}
      caption={joinCaption(pageText, formatFileSize(file.sizeBytes))}
      {...props}
    />
  );
}
