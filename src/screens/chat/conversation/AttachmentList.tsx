import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { FileRow } from '../../../components/files/FileRow';
import { ListRow } from '../../../components/ListRow';
import { formatFileSize } from '../../../i18n/formats';
import type { MessagePayload } from '../../../services/queue/sendMessage';
import { radii } from '../../../theme';
import { isImage, PickedPhoto } from './PickedPhoto';

export type Attachment = Omit<MessagePayload, 'text'>;

function AttachmentRow({ file, document, onRemove }: Attachment & { onRemove(): void }) {
  const { t } = useTranslation();
  const name = file?.name ?? document?.title ?? '';
  const trailing = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('files.remove', { name })}
      onPress={onRemove}
    />
  );

  if (!file) return <ListRow icon="file-document-outline" title={name} trailing={trailing} />;
  if (!isImage(file)) return <FileRow file={file} trailing={trailing} />;
  return (
    <ListRow
      leading={<PickedPhoto file={file} style={styles.thumbnail} />}
      title={name}
      caption={formatFileSize(file.sizeBytes)}
      trailing={trailing}
    />
  );
}

interface AttachmentListProps {
  attachments: Attachment[];
  onRemove(attachment: Attachment): void;
}

/** Attachments wait here until Send, because a sent message cannot be recalled. */
export function AttachmentList({ attachments, onRemove }: AttachmentListProps) {
  return (
    <ScrollView style={styles.list} keyboardShouldPersistTaps="handled">
      {attachments.map((attachment, index) => (
        <AttachmentRow key={index} {...attachment} onRemove={() => onRemove(attachment)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 150 },
  thumbnail: { width: 40, height: 40, borderRadius: radii.control },
});
