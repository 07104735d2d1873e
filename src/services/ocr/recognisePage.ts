import type { LoadModel, ModelName, ModelSession, Pixels } from '../../device/ocrTypes';
import { arrangeLines } from './arrangeLines';
import { cropLines, type PageSampler } from './cropLines';
import { findRegions } from './findRegions';
import { recogniseLine, type RecognisedLine } from './recogniseLine';
import type { TextLine } from './textLine';

export type OcrModels = Record<ModelName, ModelSession>;

export interface ReadingControls {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** At this size, 12-point Lao on an A4 page has about the recogniser's own resolution. */
export const MAXIMUM_PAGE_SIDE = 2000;
const DETECTOR_LONG_SIDE = 960;
const DETECTOR_STRIDE = 32;
const LUMINANCE_WEIGHTS: Record<string, number> = { R: 0.299, G: 0.587, B: 0.114 };
/** The detector's approximate share of a page's time. */
const DETECTION_PROGRESS = 0.4;
/** Seals, emblems and signatures fall below the first. A sideways or blurred page, below the second. */
const MINIMUM_LINE_CONFIDENCE = 0.8;
const MINIMUM_PAGE_CONFIDENCE = 0.88;
const MINIMUM_PAGE_LENGTH = 4;

export async function loadOcrModels(loadModel: LoadModel): Promise<OcrModels> {
  return {
    detector: await loadModel('detector'),
    sampler: await loadModel('sampler'),
    recogniser: await loadModel('recogniser'),
  };
}

async function detectLines(
  models: OcrModels,
  { data, width, height, format }: Pixels,
): Promise<{ rows: TextLine[][]; sampler: PageSampler }> {
  const scaleSide = (side: number): number =>
    DETECTOR_STRIDE *
    Math.ceil((side * DETECTOR_LONG_SIDE) / Math.max(width, height) / DETECTOR_STRIDE);
  const [maskWidth, maskHeight] = [scaleSide(width), scaleSide(height)];
  const weights = Float32Array.from([...format], channel => LUMINANCE_WEIGHTS[channel] ?? 0);
  const { page, mask } = await models.detector.run({
    pixels: { data, dims: [height, width, 4] },
    channel_weights: { data: weights, dims: [4] },
    detector_shape: { data: Int32Array.of(1, 1, maskHeight, maskWidth), dims: [4] },
  });
  return {
    rows: arrangeLines(findRegions(mask!.data as Uint8Array, maskWidth)),
    sampler: { session: models.sampler, page: page!, maskWidth, maskHeight },
  };
}

function isReadablePage(lines: RecognisedLine[]): boolean {
  const length = lines.reduce((sum, { text }) => sum + text.length, 0);
  const confidenceSum = lines.reduce((sum, line) => sum + line.confidence * line.text.length, 0);
  return length >= MINIMUM_PAGE_LENGTH && confidenceSum / length >= MINIMUM_PAGE_CONFIDENCE;
}

/** A tab separates the columns of a row. */
function joinRow(lines: RecognisedLine[]): string {
  return lines
    .filter(({ text, confidence }) => text !== '' && confidence >= MINIMUM_LINE_CONFIDENCE)
    .map(({ text }) => text)
    .join('\t');
}

/** Resolves to the page's text, or to an empty string if it is blank or unreadable. */
export async function recognisePage(
  models: OcrModels,
  pixels: Pixels,
  { signal, onProgress }: ReadingControls = {},
): Promise<string> {
  const { rows, sampler } = await detectLines(models, pixels);
  if (rows.length === 0) return '';

  const crops = await cropLines(sampler, rows.flat());
  const lines: RecognisedLine[] = [];
  for (const crop of crops) {
    if (signal?.aborted) throw new Error('recognisePage was aborted');
    onProgress?.(DETECTION_PROGRESS + ((1 - DETECTION_PROGRESS) * lines.length) / crops.length);
    lines.push(await recogniseLine(models.recogniser, crop));
  }
  if (!isReadablePage(lines)) return '';
  return rows
    .map(row => joinRow(lines.splice(0, row.length)))
    .filter(Boolean)
    .join('\n');
}
