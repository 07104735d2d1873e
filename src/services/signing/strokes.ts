import type { Schema } from '../../types/api';

export type Strokes = Schema<'Strokes'>;
export type Point = Strokes[number][number];

/** The coordinate space of a drawing, whatever the size of the pad on screen. */
export const PAD_WIDTH = 1000;
export const PAD_HEIGHT = 640;

/** The server refuses a drawing beyond these two limits. */
const MAXIMUM_POINT_COUNT = 5000;
const MINIMUM_EXTENT = 20;
/** A sample closer than this to the last one is jitter. */
const MINIMUM_POINT_DISTANCE = 5;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Converts a touch on a pad that is `padWidth` wide on screen. */
export function convertToPadPoint({ x, y }: Point, padWidth: number): Point {
  const scale = PAD_WIDTH / padWidth;
  return {
    x: Math.round(clampValue(x * scale, 0, PAD_WIDTH)),
    y: Math.round(clampValue(y * scale, 0, PAD_HEIGHT)),
  };
}

function isFull(strokes: Strokes): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAXIMUM_POINT_COUNT;
}

export function startStroke(strokes: Strokes, point: Point): Strokes {
  return isFull(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(strokes: Strokes, point: Point): Strokes {
  const stroke = strokes.at(-1);
  const lastPoint = stroke?.at(-1);
  if (!stroke || !lastPoint || isFull(strokes)) return strokes;
  if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MINIMUM_POINT_DISTANCE)
    return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

export function getBounds(strokes: Strokes): Point & { width: number; height: number } {
  const xValues = strokes.flat().map(point => point.x);
  const yValues = strokes.flat().map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isLargeEnough(strokes: Strokes): boolean {
  const { width, height } = getBounds(strokes);
  return Math.max(width, height) >= MINIMUM_EXTENT;
}

/** Returns a smooth SVG path through the midpoints between samples, as the server draws it. */
export function formatStrokePath([first, ...points]: Point[]): string {
  if (!first) return '';
  let path = `M${first.x} ${first.y}`;
  let control = first;
  for (const point of points) {
    path += `Q${control.x} ${control.y} ${(control.x + point.x) / 2} ${(control.y + point.y) / 2}`;
    control = point;
  }
  return `${path}L${control.x} ${control.y}`;
}
