import type { Pixels, Tensor } from '../../src/device/ocrTypes';
import { getMedian } from '../../src/services/ocr/textLine';

/** One page with the outputs of its model calls, in order. */
export interface Recording {
  pixels: Pixels;
  outputs: Record<string, Tensor>[];
  text: string;
}

interface Comparison<Page> {
  name: string;
  baselineName: string;
  run(page: Page): unknown;
  runBaseline(page: Page): unknown;
}

const ROUND_COUNT = 2;

async function measureSeconds(run: () => unknown): Promise<number> {
  const startTime = performance.now();
  await run();
  return (performance.now() - startTime) / 1000;
}

/** Alternates the two on each page, so that other load affects both, and prints their medians. */
export async function compareDurations<Page>(
  pages: Page[],
  { name, baselineName, run, runBaseline }: Comparison<Page>,
): Promise<void> {
  const durations: number[] = [];
  const baselineDurations: number[] = [];
  for (const page of Array<Page[]>(ROUND_COUNT).fill(pages).flat()) {
    durations.push(await measureSeconds(() => run(page)));
    baselineDurations.push(await measureSeconds(() => runBaseline(page)));
  }
  const [seconds, baselineSeconds] = [getMedian(durations)!, getMedian(baselineDurations)!];
  console.log(
    `${name}: ${seconds.toFixed(2)} s a page. ${baselineName}: ${baselineSeconds.toFixed(2)} s. ` +
      `Speed-up: ${(baselineSeconds / seconds).toFixed(1)}x.`,
  );
}
