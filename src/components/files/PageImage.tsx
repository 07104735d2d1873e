import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText';
import { useCachedFile } from '../../hooks/useFiles';
import { getPageImagePath } from '../../services/files/fileStore';
import { colors, shadows, spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Caption } from '../Text';

interface PageImageProps {
  fileUrl: string;
  pageNumber: number;
  size: Schema<'PageSize'>;
  /** The height follows from the page's proportions. */
  width: number;
  /** Postpones the download. */
  isDeferred?: boolean;
  onLoad?(aspectRatio: number): void;
}

export const A4_ASPECT_RATIO = 210 / 297;

/** One page, rendered by the server and cached on the phone. */
export function PageImage({
  fileUrl,
  pageNumber,
  size,
  width,
  isDeferred,
  onLoad,
}: PageImageProps) {
  const { t } = useTranslation();
  const {
    data: uri,
    error,
    refetch,
  } = useCachedFile(getPageImagePath(fileUrl, pageNumber, size), !isDeferred).query;
  const errorText = useErrorText()(error);
  const [aspectRatio, setAspectRatio] = useState<number>();

  const applySize = useEffectEvent((imageWidth: number, imageHeight: number) => {
    setAspectRatio(imageWidth / imageHeight);
    onLoad?.(imageWidth / imageHeight);
  });
  useEffect(() => {
    if (uri) Image.getSize(uri, (imageWidth, imageHeight) => applySize(imageWidth, imageHeight));
  }, [uri]);

  function renderContent() {
    if (uri)
      return (
        <Image
          source={{ uri }}
          accessibilityLabel={t('files.page', { pageNumber })}
          style={StyleSheet.absoluteFill}
        />
      );
    if (!error)
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    if (size === 'thumbnail') return <Icon name="image-off-outline" color={colors.textSecondary} />;
    return (
      <>
        <Caption align="center">{errorText}</Caption>
        <Button label={t('common.tryAgain')} variant="plain" icon="refresh" onPress={refetch} />
      </>
    );
  }

  return (
    <View
      style={[
        styles.page,
        size === 'thumbnail' && styles.thumbnail,
        { width, height: width / (aspectRatio ?? A4_ASPECT_RATIO) },
      ]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // Only the top of a thumbnail is visible.
  thumbnail: { justifyContent: 'flex-start' },
});
