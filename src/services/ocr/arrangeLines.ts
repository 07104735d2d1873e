import type { Run } from './findRegions';
import { fitTextLine, getMedian, hasReliableSlope, type TextLine } from './textLine';

interface Fragment {
  runs: Run[];
  line: TextLine;
}

const MINIMUM_REGION_HEIGHT = 2.5;
/** The slope of a region is compared with that of so many long lines around it. */
const NEIGHBOUR_COUNT = 3;
/** In line heights: the widest gap inside one crop, and the largest offset inside one row. */
const MAXIMUM_GAP = 3;
const MAXIMUM_ROW_OFFSET = 0.8;

/** Perspective makes the slope vary down the page, so it is taken from the nearest long lines. */
function getLocalSlope(longLines: TextLine[], y: number): number {
  const nearest = [...longLines].sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y));
  return getMedian(nearest.slice(0, NEIGHBOUR_COUNT).map(line => line.slope)) ?? 0;
}

function getRowOffset(first: TextLine, second: TextLine): number {
  const x = (first.right + second.left) / 2;
  const offset = first.y + first.slope * (x - first.x) - second.y - second.slope * (x - second.x);
  return Math.abs(offset) / Math.max(first.height, second.height);
}

/** Appends `fragment` to `row`, joining it to the last fragment if their crops would overlap. */
function appendFragment(row: Fragment[], fragment: Fragment): void {
  const last = row.at(-1);
  const { left, height } = fragment.line;
  if (!last || left - last.line.right > MAXIMUM_GAP * Math.max(height, last.line.height)) {
    row.push(fragment);
    return;
  }
  last.runs = [...last.runs, ...fragment.runs];
  last.line = fitTextLine(last.runs, last.line.slope);
}

/** Groups the detector's regions into rows, from top to bottom and each from left to right. */
export function arrangeLines(regions: Run[][]): TextLine[][] {
  const candidates = regions
    .map(runs => ({ runs, line: fitTextLine(runs, 0) }))
    .filter(({ line }) => line.height >= MINIMUM_REGION_HEIGHT);
  const longLines = candidates.map(({ line }) => line).filter(hasReliableSlope);
  const fragments = candidates
    .map(({ runs, line }) => ({
      runs,
      line: hasReliableSlope(line) ? line : { ...line, slope: getLocalSlope(longLines, line.y) },
    }))
    .sort((a, b) => a.line.left - b.line.left);

  const rows: Fragment[][] = [];
  for (const fragment of fragments) {
    const row = rows.find(
      other => getRowOffset(other.at(-1)!.line, fragment.line) < MAXIMUM_ROW_OFFSET,
    );
    if (row) appendFragment(row, fragment);
    else rows.push([fragment]);
  }

  const centreX = getMedian(fragments.map(({ line }) => line.x)) ?? 0;
  const getRowY = ([line]: TextLine[]): number => line!.y + line!.slope * (centreX - line!.x);
  return rows.map(row => row.map(({ line }) => line)).sort((a, b) => getRowY(a) - getRowY(b));
}
