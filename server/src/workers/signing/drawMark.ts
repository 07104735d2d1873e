import { encode as encodeQrCode } from 'uqr';
import {
  formatNumber,
  formatPoint,
  formatQuadraticCurve,
  formatTransform,
  interpolatePoint,
} from './pathOperators.ts';
import { drawGlyph, shapeDigits, shapeText, UNITS_PER_EM, type ShapedText } from './shapeText.ts';
import type { Mark, Point, Strokes } from './types.ts';

/** The mark's own units, with y upward. The app's `SignatureMark` previews the same layout. */
export const markLayout = {
  width: 200,
  height: 100,
  drawing: { x: 4, y: 40, width: 142, height: 56 },
  name: { baseline: 21, fontSize: 12 },
  date: { baseline: 5, fontSize: 9 },
  qrCode: { x: 148, y: 2, size: 52 },
} as const;

const INK_COLOR = '0.1 0.2 0.65';
const INK_WIDTH = 1.4;
const QR_QUIET_ZONE_MODULES = 2;
/** A reader accepts any of the eight masks. Scoring them all takes ten times as long as encoding. */
const QR_MASK_PATTERN = 2;

/** The curve passes through the midpoints between samples, as it does in the app. */
function drawStroke([first, ...points]: Point[]): string {
  if (!first) return '';
  const operators = [`${formatPoint(first)} m`];
  let start = first;
  let control = first;
  for (const point of points) {
    const end = interpolatePoint(control, point, 0.5);
    operators.push(formatQuadraticCurve(start, control, end));
    start = end;
    control = point;
  }
  return `${operators.join(' ')} ${formatPoint(control)} l S`;
}

/** Centres the drawing in its box at the largest size that fits. */
function drawStrokes(strokes: Strokes): string {
  const { x, y, width, height } = markLayout.drawing;
  const xValues = strokes.flat().map(point => point.x);
  const yValues = strokes.flat().map(point => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(width / Math.max(1, right - left), height / Math.max(1, bottom - top));
  const origin = {
    x: x + width / 2 - (scale * (left + right)) / 2,
    y: y + height / 2 + (scale * (top + bottom)) / 2,
  };
  const style = `${INK_COLOR} RG ${formatNumber(INK_WIDTH / scale)} w 1 J 1 j`;
  return `q ${formatTransform(origin, scale, -scale)} ${style} ${strokes.map(drawStroke).join('\n')} Q`;
}

/** Centres the text under the drawing, and shrinks it if it is wider. */
function drawTextLine(
  { glyphs, width }: ShapedText,
  line: { baseline: number; fontSize: number },
): string {
  const { x, width: maximumWidth } = markLayout.drawing;
  const scale = Math.min(line.fontSize / UNITS_PER_EM, maximumWidth / width);
  const origin = { x: x + (maximumWidth - width * scale) / 2, y: line.baseline };
  return `q 0 g ${formatTransform(origin, scale)} ${glyphs.map(drawGlyph).join('\n')} Q`;
}

function drawQrCode(url: string): string {
  const { x, y, size } = markLayout.qrCode;
  const qrCode = encodeQrCode(url, {
    ecc: 'M',
    border: QR_QUIET_ZONE_MODULES,
    maskPattern: QR_MASK_PATTERN,
  });
  const rectangles: string[] = [];
  for (const [rowIndex, row] of qrCode.data.entries()) {
    for (let start = row.indexOf(true); start !== -1;) {
      // The quiet zone ends every run of dark modules.
      const end = row.indexOf(false, start);
      rectangles.push(`${start} ${rowIndex} ${end - start} 1 re`);
      start = row.indexOf(true, end);
    }
  }
  const scale = size / qrCode.size;
  const background = `1 g 0 0 ${qrCode.size} ${qrCode.size} re f`;
  return `q ${formatTransform({ x, y: y + size }, scale, -scale)} ${background} 0 g ${rectangles.join(' ')} f Q`;
}

/** Returns a content stream that centres the mark in a box of `width` by `height` points. */
export function drawMark(mark: Mark, width: number, height: number): string {
  const scale = Math.min(width / markLayout.width, height / markLayout.height);
  const origin = {
    x: (width - markLayout.width * scale) / 2,
    y: (height - markLayout.height * scale) / 2,
  };
  return [
    formatTransform(origin, scale),
    drawStrokes(mark.strokes),
    drawTextLine(shapeText(mark.signerName), markLayout.name),
    drawTextLine(shapeDigits(mark.dateText), markLayout.date),
    drawQrCode(mark.verificationUrl),
  ].join('\n');
}
