import type { ModelSession, Tensor } from '../../device/ocrTypes';
import { getCentreY, getMedian, type TextLine } from './textLine';

/** A crop is this many samples high, and the consonants fill its middle third. */
export const CROP_HEIGHT = 48;
const BAND_HEIGHT = CROP_HEIGHT / 3;
const MINIMUM_CROP_WIDTH = 16;
const MAXIMUM_CROP_WIDTH = 4096;
const PROFILE_COLUMN_COUNT = 160;
/** The detector shrinks each line. A crop extends it by this many heights at both ends. */
const END_MARGIN = 1.3;
/** A row belongs to the consonants if it has this share of the ink of the darkest rows. */
const BAND_THRESHOLD = 0.5;

export interface PageSampler {
  session: ModelSession;
  page: Tensor;
  /** The size of the detector's mask, in whose pixels lines are given. */
  maskWidth: number;
  maskHeight: number;
}

/** Returns each line's ink as columns of CROP_HEIGHT samples, which span three times its height. */
async function sampleLines(
  { session, page, maskWidth, maskHeight }: PageSampler,
  lines: TextLine[],
  getColumnCount: (line: TextLine) => number,
): Promise<Float32Array[]> {
  const columnCounts = lines.map(getColumnCount);
  const columns = new Float32Array(4 * columnCounts.reduce((sum, count) => sum + count, 0));
  let offset = 0;
  lines.forEach((line, lineIndex) => {
    const columnCount = columnCounts[lineIndex]!;
    const columnWidth = (line.right - line.left) / columnCount;
    const stepY = line.height / BAND_HEIGHT / (1 + line.slope ** 2);
    for (let index = 0; index < columnCount; index += 1) {
      const x = line.left + (index + 0.5) * columnWidth;
      columns[offset] = (2 * x) / maskWidth - 1;
      columns[offset + 1] = (2 * getCentreY(line, x)) / maskHeight - 1;
      columns[offset + 2] = (-2 * line.slope * stepY) / maskWidth;
      columns[offset + 3] = (2 * stepY) / maskHeight;
      offset += 4;
    }
  });

  const { ink } = await session.run({ page, columns: { data: columns, dims: [offset / 4, 4] } });
  let end = 0;
  return columnCounts.map(columnCount => {
    end += columnCount * CROP_HEIGHT;
    // A copy, because the native runtime ignores the byteOffset of a view.
    return (ink!.data as Float32Array).slice(end - columnCount * CROP_HEIGHT, end);
  });
}

function sumRows(ink: Float32Array): number[] {
  return Array.from({ length: CROP_HEIGHT }, (_, row) => {
    let sum = 0;
    for (let index = row; index < ink.length; index += CROP_HEIGHT) sum += ink[index]!;
    return sum;
  });
}

/** Returns the rows around the middle of `profile` that hold the most ink above the threshold. */
function findBand(profile: number[]): { top: number; bottom: number } {
  const paperLevel = Math.min(...profile);
  const middleRows = profile.slice(BAND_HEIGHT, 2 * BAND_HEIGHT).sort((a, b) => b - a);
  const threshold = paperLevel + (middleRows[BAND_HEIGHT / 4]! - paperLevel) * BAND_THRESHOLD;
  let best = { top: BAND_HEIGHT, bottom: 2 * BAND_HEIGHT, score: 0 };
  for (let top = BAND_HEIGHT / 2; top < CROP_HEIGHT / 2; top += 1) {
    let score = 0;
    for (let row = top; row < CROP_HEIGHT - BAND_HEIGHT / 2; row += 1) {
      score += profile[row]! - threshold;
      if (score > best.score && row - top >= BAND_HEIGHT / 3)
        best = { top, bottom: row + 1, score };
    }
  }
  return best;
}

/** Centres each line on its consonants, so that the marks above and below fall inside its crop. */
async function measureBands(sampler: PageSampler, lines: TextLine[]): Promise<TextLine[]> {
  const samples = await sampleLines(sampler, lines, () => PROFILE_COLUMN_COUNT);
  const bands = samples.map(ink => findBand(sumRows(ink)));
  const typicalRowCount = getMedian(bands.map(({ top, bottom }) => bottom - top))!;
  return lines.map((line, index) => {
    const { top, bottom } = bands[index]!;
    const rowHeight = line.height / BAND_HEIGHT;
    // The profile of a few characters can peak at a single stroke.
    const rowCount = Math.max(bottom - top, typicalRowCount * 0.75);
    return {
      ...line,
      left: line.left - END_MARGIN * line.height,
      right: line.right + END_MARGIN * line.height,
      y: line.y + ((top + bottom - CROP_HEIGHT) / 2) * rowHeight,
      height: rowCount * rowHeight,
    };
  });
}

function getCropWidth({ left, right, slope, height }: TextLine): number {
  const width = Math.round((((right - left) * (1 + slope ** 2)) / height) * BAND_HEIGHT);
  return Math.min(MAXIMUM_CROP_WIDTH, Math.max(MINIMUM_CROP_WIDTH, width));
}

/** Returns the recogniser's input for each line. */
export async function cropLines(sampler: PageSampler, lines: TextLine[]): Promise<Float32Array[]> {
  return sampleLines(sampler, await measureBands(sampler, lines), getCropWidth);
}
