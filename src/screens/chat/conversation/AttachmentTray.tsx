import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fileSourceIcons, PickerErrorNotice } from '../../../components/files/FilesField';
import { IconTile, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { FileSource } from '../../../device/types';
import { useAccountServices } from '../../../hooks/useServices';
import { colors, spacing, type Tone } from '../../../theme';
import type { Attachment } from './AttachmentList';
import { DocumentPicker } from './DocumentPicker';

const sourceTones: Record<FileSource, Tone> = {
  camera: 'success',
  photos: 'violet',
  files: 'info',
};

function SourceButton({
  icon,
  tone,
  label,
  onPress,
}: {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}) {
  return (
    <Touchable onPress={onPress} style={styles.source}>
      <IconTile name={icon} tone={tone} size={48} />
      <Caption weight="medium" color={colors.text} align="center">
        {label}
      </Caption>
    </Touchable>
  );
}

/** The sources of an attachment. It is not a sheet, because iOS presents its pickers as modals too. */
export function AttachmentTray({ onAdd }: { onAdd(attachments: Attachment[]): void }) {
  const { t } = useTranslation();
  const { files } = useAccountServices();
  const [isPickingDocument, setIsPickingDocument] = useState(false);
  const pick = useMutation({
    mutationFn: files.pick,
    onSuccess: pickedFiles => onAdd(pickedFiles.map(file => ({ file }))),
  });

  return (
    <>
      <PickerErrorNotice error={pick.error} />
      <Row align="flex-start">
        {(Object.keys(sourceTones) as FileSource[]).map(source => (
          <SourceButton
            key={source}
            icon={fileSourceIcons[source]}
            tone={sourceTones[source]}
            label={t(`files.sources.${source}`)}
            onPress={() => pick.mutate(source)}
          />
        ))}
        <SourceButton
          icon="file-document-outline"
          tone="primary"
          label={t('chat.document')}
          onPress={() => setIsPickingDocument(true)}
        />
      </Row>
      {isPickingDocument && (
        <DocumentPicker
          onSelect={({ id, title }) => onAdd([{ document: { id, title } }])}
          onClose={() => setIsPickingDocument(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
