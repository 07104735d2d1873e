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

interface FormFilesFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, FormFile[]>;
  /** Replaces the Camera button's single photo. */
  onScan?(): void;
}

/** The attachments of a react-hook-form form. The field is invalid until every file is uploaded. */
export function FormFilesField<Values extends FieldValues>({
  form,
  name,
  onScan,
  ...fieldProps
}: FormFilesFieldProps<Values>) {
  const { t } = useTranslation();
  const { files: fileStore } = useAccountServices();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (files: FormFile[]) =>
        files.every(file => file.fileId) || t('files.uploadsUnfinished'),
    },
  });
  const files: FormFile[] = field.value;

  /** Reads the form's latest value, because uploads finish concurrently. */
  function updateFiles(update: (current: FormFile[]) => FormFile[]): void {
    field.onChange(update(form.getValues(name)));
  }

  const pick = useMutation({
    mutationFn: fileStore.pick,
    onSuccess: pickedFiles =>
      updateFiles(current => [...current, ...pickedFiles.map(file => ({ ...file, fileId: null }))]),
  });

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Card>
        {files.map(file => (
          <UploadRow
            key={file.key}
            file={file}
            onUploaded={storedFile =>
              updateFiles(current =>
                current.map(other =>
                  other.key === file.key ? { ...toFormFile(storedFile), key: file.key } : other,
                ),
              )
            }
            onRemove={() => updateFiles(current => current.filter(other => other.key !== file.key))}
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
