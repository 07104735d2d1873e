import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { OptionRow } from '../../../components/ListRow';
import type { Schema } from '../../../types/api';

export function isPhoto({ mime }: Schema<'Attachment'>): boolean {
  return mime.startsWith('image/');
}

export function isSignable(file: Schema<'Attachment'>): boolean {
  return file.mime === 'application/pdf' || isPhoto(file);
}

interface FileChoiceProps {
  files: Schema<'Attachment'>[];
  selectedIds: string[];
  error?: string;
  onChange(fileIds: string[]): void;
}

/** Chooses one PDF, or photos in the order of their pages. */
export function FileChoice({ files, selectedIds, error, onChange }: FileChoiceProps) {
  const { t } = useTranslation();
  const selectedPhotoIds = selectedIds.filter(fileId =>
    files.some(file => file.id === fileId && isPhoto(file)),
  );

  function selectFile(file: Schema<'Attachment'>): void {
    if (!isPhoto(file)) onChange([file.id]);
    else if (selectedPhotoIds.includes(file.id))
      onChange(selectedPhotoIds.filter(fileId => fileId !== file.id));
    else onChange([...selectedPhotoIds, file.id]);
  }

  function describeFile(file: Schema<'Attachment'>): string | undefined {
    if (!isSignable(file)) return t('errors.SIGNING_NEEDS_PDF');
    if (!isPhoto(file)) return t('files.pageCount', { count: file.pageCount });
    const pageIndex = selectedPhotoIds.indexOf(file.id);
    return pageIndex === -1 ? undefined : t('files.page', { pageNumber: pageIndex + 1 });
  }

  return (
    <Field
      label={t('signing.file')}
      error={error}
      hint={files.some(isPhoto) ? t('signing.photosHint') : undefined}
    >
      <ListCard>
        {files.map(file => (
          <OptionRow
            key={file.id}
            role={isPhoto(file) ? 'checkbox' : 'radio'}
            icon={isPhoto(file) ? 'image-outline' : 'file-document-outline'}
            title={file.name}
            caption={describeFile(file)}
            isSelected={selectedIds.includes(file.id)}
            disabled={!isSignable(file)}
            onPress={() => selectFile(file)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
