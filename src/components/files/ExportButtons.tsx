import { useTranslation } from 'react-i18next';
import { useExportFile, type FileExport } from '../../hooks/useFiles';
import { Button, ButtonRow } from '../Button';
import { ErrorNotice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { showToast } from '../Toast';

/** Save and Share buttons for a file on the server, with download progress and errors. */
export function ExportButtons(props: Omit<FileExport, 'destination'>) {
  const { t } = useTranslation();
  const { mutation, progress } = useExportFile();
  const exportFile = (destination: FileExport['destination']): void =>
    mutation.mutate(
      { ...props, destination },
      { onSuccess: isSaved => isSaved && showToast(t('common.saved')) },
    );

  return (
    <>
      <ErrorNotice error={mutation.error} />
      {mutation.isPending && <ProgressBar fraction={progress} label={t('files.downloading')} />}
      <ButtonRow>
        <Button
          fill
          variant="outline"
          icon="download-outline"
          label={t('common.save')}
          disabled={mutation.isPending}
          onPress={() => exportFile('save')}
        />
        <Button
          fill
          icon="share-variant-outline"
          label={t('files.share')}
          disabled={mutation.isPending}
          onPress={() => exportFile('share')}
        />
      </ButtonRow>
    </>
  );
}
