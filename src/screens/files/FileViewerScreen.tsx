import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ExportButtons } from '../../components/files/ExportButtons';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { formatFileSize } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { OriginalPdf } from './OriginalPdf';
import { PageList } from './PageList';

export function FileViewerScreen({ route }: RootScreenProps<'FileViewer'>) {
  const { t } = useTranslation();
  const { file } = route.params;
  const [showsOriginal, setShowsOriginal] = useState(false);
  // The native PDF view omits signature marks on Android.
  const canShowOriginal = file.mime === 'application/pdf' && !file.hasSignatures;

  function renderContent() {
    if (file.pageCount === 0)
      return (
        <EmptyState
          icon="file-eye-outline"
          title={t('files.noPreview')}
          text={t('files.noPreviewText')}
        />
      );
    return showsOriginal ? <OriginalPdf fileUrl={file.fileUrl} /> : <PageList file={file} />;
  }

  return (
    <Screen
      title={file.name}
      subtitle={formatFileSize(file.sizeBytes)}
      leading="close"
      trailing={
        canShowOriginal && (
          <IconButton
            icon={showsOriginal ? 'image-multiple-outline' : 'file-pdf-box'}
            label={showsOriginal ? t('files.showPages') : t('files.showOriginal')}
            onPress={() => setShowsOriginal(!showsOriginal)}
          />
        )
      }
      footer={<ExportButtons file={file} />}
    >
      {renderContent()}
    </Screen>
  );
}
