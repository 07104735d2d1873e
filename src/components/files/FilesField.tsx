import { useMutation } from '@tanstack/react-query';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileSource } from '../../device/types';
import { hasErrorCode } from '../../errors';
import { useAccountServices, useServices } from '../../hooks/useServices';
import { colors, radii, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field, type FieldProps } from '../Field';
import { Icon, type IconName } from '../Icon';
import { ErrorNotice } from '../Notice';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UploadRow, type FormFile } from './UploadRow';

export const fileSourceIcons: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  photos: 'image-outline',
  files: 'paperclip',
};

export function toFormFile({
  id,
  name,
  mime,
  sizeBytes,
  pageCount,
}: Schema<'StoredFile'>): FormFile {
  return { key: id, fileId: id, name, mime, sizeBytes, pageCount };
}

/** Returns the ids of the files, or null while any of them is not uploaded. */
export function getUploadedFileIds(files: FormFile[]): string[] | null {
  const fileIds = files.flatMap(file => file.fileId ?? []);
  return fileIds.length === files.length ? fileIds : null;
}

/** Shows why a picker failed and, for a denied permission, the way to the phone's settings. */
export function PickerErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <>
      <ErrorNotice error={error} />
      {hasErrorCode(error, 'CAMERA_DENIED') && (
        <Button
          label={t('common.openSettings')}
          variant="plain"
          onPress={device.openSystemSettings}
        />
      )}
    </>
  );
}

function SourceTile({ source, onPress }: { source: FileSource; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={fileSourceIcons[source]} />
      <Text variant="small" weight="medium" color={colors.primary} align="center">
        {t(`files.sources.${source}`)}
      </Text>
    </Touchable>
  );
}

interface FilesFieldProps extends FieldProps {
  files: FormFile[];
  /** Receives an updater, because uploads finish concurrently. */
  onChange(update: (files: FormFile[]) => FormFile[]): void;
  /** Replaces the Camera button's single photo. */
  onScan?(): void;
}

export function FilesField({ files, onChange, onScan, ...field }: FilesFieldProps) {
  const { t } = useTranslation();
  const { files: fileStore } = useAccountServices();
  const pick = useMutation({
    mutationFn: fileStore.pick,
    onSuccess: pickedFiles =>
      onChange(current => [...current, ...pickedFiles.map(file => ({ ...file, fileId: null }))]),
  });

  return (
    <Field {...field}>
      <Card>
        {files.map(file => (
          <UploadRow
            key={file.key}
            file={file}
            onUploaded={storedFile =>
              onChange(current =>
                current.map(other =>
                  other.key === file.key ? { ...toFormFile(storedFile), key: file.key } : other,
                ),
              )
            }
            onRemove={() => onChange(current => current.filter(other => other.key !== file.key))}
          />
        ))}
        <PickerErrorNotice error={pick.error} />
        <Row align="stretch">
          {(Object.keys(fileSourceIcons) as FileSource[]).map(source => (
            <SourceTile
              key={source}
              source={source}
              onPress={() => (source === 'camera' && onScan ? onScan() : pick.mutate(source))}
            />
          ))}
        </Row>
      </Card>
    </Field>
  );
}

interface FormFilesFieldProps<Values extends FieldValues> extends Pick<
  FilesFieldProps,
  'label' | 'hint' | 'onScan'
> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, FormFile[]>;
}

/** A `FilesField` bound to a field of a react-hook-form form, which is invalid until every file is uploaded. */
export function FormFilesField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FormFilesFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (files: FormFile[]) =>
        files.every(file => file.fileId) || t('files.uploadsUnfinished'),
    },
  });
  return (
    <FilesField
      {...props}
      files={field.value}
      onChange={update => field.onChange(update(form.getValues(name)))}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
});
