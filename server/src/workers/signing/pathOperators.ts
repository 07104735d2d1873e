import type { Point } from './types.ts';

export function formatNumber(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** Paths are drawn in units small enough for whole numbers, which keeps the stream short. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Returns the operator that scales by `scaleX` and `scaleY` about `origin`. */
export function formatTransform(origin: Point, scaleX: number, scaleY = scaleX): string {
  return `${formatNumber(scaleX)} 0 0 ${formatNumber(scaleY)} ${formatNumber(origin.x)} ${formatNumber(origin.y)} cm`;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** PDF has only cubic curves, so the quadratic one is raised by a degree. */
export function formatQuadraticCurve(start: Point, control: Point, end: Point): string {
  const firstControl = interpolatePoint(start, control, 2 / 3);
  const secondControl = interpolatePoint(end, control, 2 / 3);
  return `${formatPoint(firstControl)} ${formatPoint(secondControl)} ${formatPoint(end)} c`;
}
