import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/types';
import { isRefusal } from '../../errors';
import { useErrorText } from '../../hooks/useErrorText';
import { useMembership } from '../../hooks/useMembership';
import { useAccountServices, useIsOnline } from '../../hooks/useServices';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';
import { IconButton } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Stack';
import { Caption } from '../Text';
import { FileRow } from './FileRow';

/** A file in a form. `fileId` is null until the server has it. */
export interface FormFile extends LocalFile {
  fileId: string | null;
  pageCount?: number;
}

interface UploadRowProps {
  file: FormFile;
  onUploaded(storedFile: Schema<'StoredFile'>): void;
  onRemove(): void;
}

/** Uploads its file when it appears, and again when a lost connection returns. */
export function UploadRow({ file, onUploaded, onRemove }: UploadRowProps) {
  const { t } = useTranslation();
  const { files } = useAccountServices();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [controller] = useState(() => new AbortController());
  const upload = useMutation({
    mutationFn: () =>
      files.upload(orgId, file, { signal: controller.signal, onProgress: setProgress }),
    onSuccess: onUploaded,
  });
  const errorText = useErrorText()(upload.error);
  const canUpload = !file.fileId && !upload.isPending && !isRefusal(upload.error);

  const uploadIfNeeded = useEffectEvent(() => canUpload && upload.mutate());
  useEffect(() => {
    if (isOnline) uploadIfNeeded();
  }, [isOnline]);
  useEffect(() => () => controller.abort(), [controller]);

  return (
    <FileRow
      file={file}
      trailing={
        <Row gap="xs">
          {canUpload && (
            <IconButton
              icon="refresh"
              variant="plain"
              label={t('common.tryAgain')}
              onPress={upload.mutate}
            />
          )}
          <IconButton
            icon="close"
            variant="plain"
            label={t('files.remove', { name: file.name })}
            onPress={onRemove}
          />
        </Row>
      }
    >
      {upload.isPending && <ProgressBar fraction={progress} label={t('files.uploading')} />}
      {errorText && (
        <Caption role="alert" color={tones.danger.text}>
          {errorText}
        </Caption>
      )}
      {canUpload && !errorText && <Caption>{t('common.needsConnection')}</Caption>}
    </FileRow>
  );
}
