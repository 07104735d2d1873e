import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { formatStrokePath, getBounds, type Strokes } from '../../services/signing/strokes';
import { tones } from '../../theme';

export const INK_STYLE = {
  fill: 'none',
  stroke: tones.info.text,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SignatureDrawingProps {
  strokes: Strokes;
  width: number;
  height: number;
  inkWidth?: number;
}

/** A drawing, centred at the largest size that fits. */
export const SignatureDrawing = memo(function SignatureDrawing({
  strokes,
  width,
  height,
  inkWidth = 2,
}: SignatureDrawingProps) {
  const bounds = getBounds(strokes);
  const padding = inkWidth * Math.max(bounds.width / width, bounds.height / height);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${bounds.x - padding} ${bounds.y - padding} ${bounds.width + 2 * padding} ${bounds.height + 2 * padding}`}
    >
      <Path {...INK_STYLE} strokeWidth={padding} d={strokes.map(formatStrokePath).join('')} />
    </Svg>
  );
});
