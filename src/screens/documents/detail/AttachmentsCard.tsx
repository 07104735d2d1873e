import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FileRow } from '../../../components/files/FileRow';
import { PageImage } from '../../../components/files/PageImage';
import { Caption } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { colors, spacing } from '../../../theme';
import type { Schema } from '../../../types/api';

const PREVIEW_WIDTH_FRACTION = 0.68;

export function AttachmentsCard({ attachments }: { attachments: Schema<'Attachment'>[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormats();
  const { width } = useWindowDimensions();
  const [showsEarlierFiles, setShowsEarlierFiles] = useState(false);
  if (attachments.length === 0) return null;

  const currentFiles = attachments.filter(file => !file.isSuperseded);
  const earlierFiles = attachments.filter(file => file.isSuperseded);
  const previewFile = currentFiles.find(file => file.pageCount > 0);
  const openFile = (file: Schema<'Attachment'>): void =>
    navigation.navigate('FileViewer', { file });

  return (
    <Card style={styles.card}>
      {previewFile && (
        <Touchable
          aria-label={t('files.open')}
          onPress={() => openFile(previewFile)}
          style={styles.preview}
        >
          <PageImage
            fileUrl={previewFile.fileUrl}
            pageNumber={1}
            size="thumbnail"
            width={width * PREVIEW_WIDTH_FRACTION}
          />
        </Touchable>
      )}
      <View style={styles.rows}>
        {currentFiles.map(file => (
          <FileRow key={file.id} file={file} onPress={() => openFile(file)} />
        ))}
        {earlierFiles.length > 0 && (
          <Button
            variant="plain"
            icon={showsEarlierFiles ? 'chevron-up' : 'history'}
            label={t('files.earlierVersions', { total: earlierFiles.length })}
            onPress={() => setShowsEarlierFiles(!showsEarlierFiles)}
          />
        )}
        {showsEarlierFiles &&
          earlierFiles.map(file => (
            <FileRow key={file.id} file={file} onPress={() => openFile(file)}>
              <Caption>{formatDateTime(file.createdAt)}</Caption>
            </FileRow>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  preview: {
    height: 132,
    alignItems: 'center',
    paddingTop: spacing.md,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  rows: { paddingHorizontal: 14, paddingVertical: spacing.xs },
});
