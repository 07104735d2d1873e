import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Button, ButtonRow } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import {
  convertToPadPoint,
  extendStroke,
  formatStrokePath,
  PAD_HEIGHT,
  PAD_WIDTH,
  startStroke,
  type Point,
  type Strokes,
} from '../../services/signing/strokes';
import { colors, radii, shadows, spacing } from '../../theme';
import { INK_STYLE } from './SignatureDrawing';

const INK_WIDTH = 8;
const MAXIMUM_WIDTH = 520;

/** Only the stroke under the finger changes, so the others are not rendered again. */
const StrokePath = memo(function StrokePath({ stroke }: { stroke: Point[] }) {
  return <Path {...INK_STYLE} strokeWidth={INK_WIDTH} d={formatStrokePath(stroke)} />;
});

interface SignaturePadProps {
  strokes: Strokes;
  onChange: Dispatch<SetStateAction<Strokes>>;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const width = Math.min(MAXIMUM_WIDTH, useWindowDimensions().width - 2 * spacing.lg);
  const height = (width * PAD_HEIGHT) / PAD_WIDTH;
  const isEmpty = strokes.length === 0;
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => onChange(current => startStroke(current, convertToPadPoint(event, width))),
    onUpdate: event => onChange(current => extendStroke(current, convertToPadPoint(event, width))),
  });

  return (
    <Column gap="md">
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t('signing.pad')}
          style={[styles.pad, { width, height }]}
        >
          <View style={styles.baseline}>
            <Caption align="center" selectable={false}>
              {t('signing.padHint')}
            </Caption>
          </View>
          <Svg
            width={width}
            height={height}
            viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`}
            style={styles.ink}
          >
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <ButtonRow>
        <Button
          fill
          variant="outline"
          icon="undo"
          label={t('signing.undo')}
          disabled={isEmpty}
          onPress={() => onChange(current => current.slice(0, -1))}
        />
        <Button
          fill
          variant="outline"
          icon="eraser"
          label={t('common.clear')}
          disabled={isEmpty}
          onPress={() => onChange([])}
        />
      </ButtonRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  baseline: {
    position: 'absolute',
    top: '76%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  ink: { position: 'absolute', pointerEvents: 'none' },
});
