import type { Strokes } from '../../src/workers/signing/types.ts';

const SAMPLE_COUNT = 140;

/** Returns a looping line with an underline. Each `loopCount` gives a different signature. */
export function createSampleStrokes(loopCount = 5): Strokes {
  const loops = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const progress = index / (SAMPLE_COUNT - 1);
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = 150 * (1 - progress) ** 2 + 30;
    return {
      x: Math.round(
        120 + progress * 720 + 55 * Math.sin(angle) - 0.3 * amplitude * Math.cos(angle),
      ),
      y: Math.round(240 + amplitude * Math.cos(angle)),
    };
  });
  return [
    loops,
    [
      { x: 260, y: 400 },
      { x: 560, y: 350 },
      { x: 900, y: 340 },
    ],
  ];
}
