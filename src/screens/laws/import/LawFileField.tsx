import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { toFormFile } from '../../../components/files/FilesField';
import { UploadRow } from '../../../components/files/UploadRow';
import { ErrorNotice, Hint, Notice } from '../../../components/Notice';
import { isRefusal } from '../../../errors';
import { useAccountServices } from '../../../hooks/useServices';
import type { Schema } from '../../../types/api';
import type { LawFormValues } from './formValues';

interface LawFileFieldProps {
  control: Control<LawFormValues>;
  preview: UseQueryResult<Schema<'LawPreview'>>;
}

export function LawFileField({ control, preview }: LawFileFieldProps) {
  const { t } = useTranslation();
  const { files } = useAccountServices();
  const {
    field: { value: file, onChange },
    fieldState,
  } = useController({ control, name: 'file', rules: { required: t('errors.FIELD_REQUIRED') } });
  const pick = useMutation({
    mutationFn: () => files.pick('files'),
    onSuccess: ([pickedFile]) => pickedFile && onChange({ ...pickedFile, fileId: null }),
  });

  return (
    <Field
      label={t('laws.import.file')}
      hint={preview.data ? undefined : t('laws.import.fileHint')}
      error={fieldState.error?.message}
    >
      <Card>
        {file ? (
          <UploadRow
            key={file.key}
            file={file}
            onUploaded={storedFile => onChange({ ...toFormFile(storedFile), key: file.key })}
            onRemove={() => onChange(null)}
          />
        ) : (
          <Button
            variant="tinted"
            icon="file-upload-outline"
            label={t('laws.import.chooseFile')}
            onPress={pick.mutate}
          />
        )}
        {preview.isFetching && <Hint text={t('laws.import.reading')} />}
        {preview.data && (
          <Notice
            tone="success"
            icon="check-circle-outline"
            text={t('laws.import.found', { count: preview.data.articles.length })}
          />
        )}
        <ErrorNotice error={pick.error ?? preview.error} />
        {preview.error && !isRefusal(preview.error) && (
          <Button
            variant="plain"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={preview.refetch}
          />
        )}
      </Card>
    </Field>
  );
}
