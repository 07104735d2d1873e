import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { PageImage } from '../../components/files/PageImage';
import { Icon } from '../../components/Icon';
import {
  centreMark,
  scaleMark,
  type MarkPosition,
  type PageFrame,
} from '../../services/signing/placement';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { SignatureMark, type MarkContent } from './SignatureMark';

export type MoveMark = (update: (placement: Schema<'Placement'>) => MarkPosition) => void;

interface PlacementCanvasProps {
  fileUrl: string;
  page: PageFrame;
  /** Null until the page has loaded. */
  placement: Schema<'Placement'> | null;
  mark: MarkContent;
  isInvalid: boolean;
  onPageLoad(aspectRatio: number): void;
  onMove: MoveMark;
}

/** How far the handle reaches into the mark. The rest lies outside, so a small mark can still be dragged. */
const HANDLE_OVERLAP = 12;

/** One whole page with the mark on it. A drag or a tap moves the mark; a pinch or its handle resizes it. */
export function PlacementCanvas({
  fileUrl,
  page,
  placement,
  mark,
  isInvalid,
  onPageLoad,
  onMove,
}: PlacementCanvasProps) {
  const { t } = useTranslation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.max(
    0,
    Math.min(area.width - 2 * spacing.lg, (area.height - 2 * spacing.md) * page.aspectRatio),
  );
  const height = width / page.aspectRatio;

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => onMove(current => scaleMark(current, scaleChange, page)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) =>
      onMove(current => centreMark({ x: x / width, y: y / height }, current.width, page)),
  });
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    simultaneousWith: pinch,
    onUpdate: ({ changeX, changeY }) =>
      onMove(current => ({
        ...current,
        x: current.x + changeX / width,
        y: current.y + changeY / height,
      })),
  });
  const resize = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeX }) =>
      onMove(current => ({ ...current, width: current.width + changeX / width })),
  });

  function renderMark(placement: Schema<'Placement'>) {
    const box = {
      left: placement.x * width,
      top: placement.y * height,
      width: placement.width * width,
      height: placement.height * height,
    };
    const color = isInvalid ? tones.danger.accent : colors.primary;
    const handlePosition = {
      left: box.left + box.width - HANDLE_OVERLAP,
      top: box.top + box.height - HANDLE_OVERLAP,
    };
    return (
      <>
        <GestureDetector gesture={drag}>
          <View accessible role="img" aria-label={t('signing.yourMark')} style={[styles.mark, box]}>
            <View style={[styles.outline, { borderColor: color }]} />
            <SignatureMark {...mark} width={box.width} />
          </View>
        </GestureDetector>
        <GestureDetector gesture={resize}>
          <View
            accessible
            role="img"
            aria-label={t('signing.resizeHandle')}
            style={[styles.handleTarget, handlePosition]}
          >
            <View style={[styles.handle, { backgroundColor: color }]}>
              <Icon name="arrow-top-left-bottom-right" size={16} color={colors.onPrimary} />
            </View>
          </View>
        </GestureDetector>
      </>
    );
  }

  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
        <View>
          <GestureDetector gesture={tap}>
            <View collapsable={false}>
              <PageImage
                key={`${fileUrl}:${page.pageNumber}`}
                fileUrl={fileUrl}
                pageNumber={page.pageNumber}
                size="reading"
                width={width}
                onLoad={onPageLoad}
              />
            </View>
          </GestureDetector>
          {placement && renderMark(placement)}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  mark: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: -2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: spacing.xs,
  },
  handleTarget: { position: 'absolute', width: MINIMUM_TARGET_SIZE, height: MINIMUM_TARGET_SIZE },
  handle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
