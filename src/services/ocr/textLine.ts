import type { Run } from './findRegions';

/** A line of text in the detector's pixels. Its centre follows a parabola around `x`, `y`. */
export interface TextLine {
  left: number;
  right: number;
  x: number;
  y: number;
  slope: number;
  curvature: number;
  /** That of the detected region or, once measured, of the consonants. */
  height: number;
}

interface Point {
  x: number;
  y: number;
  weight: number;
}

const SLICE_WIDTH = 8;
/** Length in line heights from which a region's own slope and curvature are reliable. */
const MINIMUM_LENGTH_FOR_SLOPE = 10;
const MINIMUM_LENGTH_FOR_CURVATURE = 25;

export function getCentreY({ x, y, slope, curvature }: TextLine, atX: number): number {
  return y + slope * (atX - x) + curvature * (atX - x) ** 2;
}

export function hasReliableSlope({ left, right, height }: TextLine): boolean {
  return right - left >= MINIMUM_LENGTH_FOR_SLOPE * height;
}

export function getMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Returns the centroid of each vertical slice of a region, weighted by its area. */
function listSliceCentroids(runs: Run[]): Point[] {
  const sums = new Map<number, Point>();
  for (const { y, start, end } of runs) {
    for (let index = Math.floor(start / SLICE_WIDTH); index * SLICE_WIDTH < end; index += 1) {
      const left = Math.max(start, index * SLICE_WIDTH);
      const length = Math.min(end, (index + 1) * SLICE_WIDTH) - left;
      const sum = sums.get(index) ?? { x: 0, y: 0, weight: 0 };
      sum.x += (left + length / 2) * length;
      sum.y += (y + 0.5) * length;
      sum.weight += length;
      sums.set(index, sum);
    }
  }
  return [...sums.values()].map(({ x, y, weight }) => ({ x: x / weight, y: y / weight, weight }));
}

function getWeightedMean(points: Point[], getValue: (point: Point) => number): number {
  let total = 0;
  let totalWeight = 0;
  for (const point of points) {
    total += getValue(point) * point.weight;
    totalWeight += point.weight;
  }
  return total / totalWeight;
}

/** Fits a line to a region by least squares. A short region takes `defaultSlope`. */
export function fitTextLine(runs: Run[], defaultSlope: number): TextLine {
  const points = listSliceCentroids(runs);
  const x = getWeightedMean(points, point => point.x);
  const y = getWeightedMean(points, point => point.y);
  const left = runs.reduce((minimum, run) => Math.min(minimum, run.start), Infinity);
  const right = runs.reduce((maximum, run) => Math.max(maximum, run.end), 0);
  const height =
    getWeightedMean(points, point => point.weight) / Math.min(SLICE_WIDTH, right - left);
  const line = { left, right, x, y, height, slope: defaultSlope, curvature: 0 };
  if (!hasReliableSlope(line) || points.length < 2) return line;

  const variance = getWeightedMean(points, point => (point.x - x) ** 2);
  const slope = getWeightedMean(points, point => (point.x - x) * (point.y - y)) / variance;
  if (right - left < MINIMUM_LENGTH_FOR_CURVATURE * height || points.length < 3)
    return { ...line, slope };

  const getSquareTerm = (point: Point): number => (point.x - x) ** 2 - variance;
  const getResidual = (point: Point): number => point.y - y - slope * (point.x - x);
  const curvature =
    getWeightedMean(points, point => getSquareTerm(point) * getResidual(point)) /
    getWeightedMean(points, point => getSquareTerm(point) ** 2);
  return { ...line, slope, curvature, y: y - curvature * variance };
}
