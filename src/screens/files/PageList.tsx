import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewToken,
} from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../components/Button';
import { PageImage } from '../../components/files/PageImage';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, shadows, spacing } from '../../theme';
import type { Schema } from '../../types/api';

const MAXIMUM_ZOOM = 3;
const ZOOM_STEP = 1.5;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };

/** The pages of a file. The other pages download only once the visible one has loaded. */
export function PageList({ file }: { file: Schema<'LinkedFile'> }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  const [pageNumber, setPageNumber] = useState(1);
  const [loadedPageNumbers, setLoadedPageNumbers] = useState<number[]>([]);
  const pageNumbers = Array.from({ length: file.pageCount }, (_, index) => index + 1);

  const scaleZoom = (factor: number): void =>
    setZoom(current => Math.min(MAXIMUM_ZOOM, Math.max(1, current * factor)));
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: event => scaleZoom(event.scaleChange) });
  const trackPage = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<number>[] }) => {
      if (first) setPageNumber(first.item);
    },
    [],
  );

  return (
    <GestureDetector gesture={pinch}>
      <View role="document" aria-label={file.name} style={styles.container}>
        <ScrollView horizontal bounces={false}>
          <FlatList
            data={pageNumbers}
            keyExtractor={String}
            renderItem={({ item }) => (
              <PageImage
                fileUrl={file.fileUrl}
                pageNumber={item}
                size="reading"
                width={width * zoom - 2 * spacing.sm}
                isDeferred={item !== pageNumber && !loadedPageNumbers.includes(pageNumber)}
                onLoad={() => setLoadedPageNumbers(numbers => [...numbers, item])}
              />
            )}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={3}
            onViewableItemsChanged={trackPage}
            viewabilityConfig={VIEWABILITY_CONFIG}
            focusable
            style={{ width: width * zoom }}
            contentContainerStyle={styles.pages}
          />
        </ScrollView>
        <Row gap="xs" style={styles.toolbar}>
          <IconButton
            icon="magnify-minus-outline"
            variant="plain"
            label={t('files.zoomOut')}
            disabled={zoom === 1}
            onPress={() => scaleZoom(1 / ZOOM_STEP)}
          />
          <Text variant="small" weight="medium">
            {t('files.pageOf', { pageNumber, pageCount: file.pageCount })}
          </Text>
          <IconButton
            icon="magnify-plus-outline"
            variant="plain"
            label={t('files.zoomIn')}
            disabled={zoom === MAXIMUM_ZOOM}
            onPress={() => scaleZoom(ZOOM_STEP)}
          />
        </Row>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.border },
  pages: { gap: spacing.sm, padding: spacing.sm, paddingBottom: 72 },
  toolbar: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
