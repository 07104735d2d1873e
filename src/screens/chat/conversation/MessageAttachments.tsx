import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { BubblePanel, bubbleStyles } from '../../../components/chat/Bubble';
import { StatusChip } from '../../../components/documents/DocumentChips';
import { FileRow } from '../../../components/files/FileRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCachedFile } from '../../../hooks/useFiles';
import { useSharedDocument } from '../../../hooks/useMessages';
import { getPageImagePath } from '../../../services/files/fileStore';
import { colors, spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { isImage } from './PickedPhoto';

export const PHOTO_SIZE = { minWidth: 230, height: 210 };

/** An image that the server can render. */
export function isPhoto(file: Schema<'LinkedFile'>): boolean {
  return isImage(file) && file.pageCount > 0;
}

/** The thumbnail is cropped to a fixed size, so that loading it does not move the list. */
function Photo({ file, onPress }: { file: Schema<'LinkedFile'>; onPress(): void }) {
  const { t } = useTranslation();
  const { data: uri, error } = useCachedFile(getPageImagePath(file.fileUrl, 1, 'thumbnail')).query;
  const placeholder = error ? (
    <Icon name="image-off-outline" color={colors.textSecondary} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
  return (
    <Touchable
      aria-label={`${t('chat.photo')}: ${file.name}`}
      onPress={onPress}
      style={[bubbleStyles.inset, PHOTO_SIZE, styles.photo]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </Touchable>
  );
}

export function MessageFile({ file }: { file: Schema<'LinkedFile'> }) {
  const navigation = useNavigation();
  const openFile = (): void => navigation.navigate('FileViewer', { file });
  if (isPhoto(file)) return <Photo file={file} onPress={openFile} />;
  return (
    <BubblePanel>
      <FileRow file={file} onPress={openFile} />
    </BubblePanel>
  );
}

export function SharedDocument({ message }: { message: Schema<'Message'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useSharedDocument(message);
  const errorText = useErrorText()(error);

  function renderRow() {
    if (!data)
      return (
        <ListRow
          icon="file-document-outline"
          tone="neutral"
          title={t('chat.document')}
          caption={errorText ?? t('common.loading')}
          trailing={error && <Icon name="refresh" />}
          onPress={refetch}
        />
      );
    const { document } = data;
    if (!document)
      return (
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title={t('chat.document')}
          caption={t('chat.documentRestricted')}
        />
      );
    return (
      <ListRow
        icon="file-document-outline"
        title={document.title}
        caption={document.refNo ?? undefined}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      >
        <Row style={styles.status}>
          <StatusChip document={document} />
        </Row>
      </ListRow>
    );
  }

  return <BubblePanel>{renderRow()}</BubblePanel>;
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  status: { marginTop: spacing.xs },
});
