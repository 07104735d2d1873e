// Run by benchmark.ts with the JIT off. The models are replaced by their recorded outputs.
import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { recognisePage } from '../../src/services/ocr/recognisePage';
import { compareDurations, type Recording } from './timing';

async function replayPage({ pixels, outputs, text }: Recording): Promise<void> {
  const remainingOutputs = [...outputs];
  const session = { run: async () => remainingOutputs.shift()! };
  const models = { detector: session, sampler: session, recogniser: session };
  if ((await recognisePage(models, pixels)) !== text)
    throw new Error('The replayed text differs from the recording');
}

/**
 * A lower bound for a pipeline that handles pixels in JavaScript. It converts the page to grey,
 * normalises the detector's input and interpolates each crop, with no shadow removal or labelling.
 */
function runPixelLoops({ pixels: { data, width, height }, outputs }: Recording): void {
  const grey = new Float32Array(width * height);
  for (let index = 0; index < grey.length; index += 1)
    grey[index] =
      0.299 * data[index * 4] + 0.587 * data[index * 4 + 1] + 0.114 * data[index * 4 + 2];

  const detectorInput = new Float32Array(3 * outputs[0].mask.data.length);
  for (let index = 0; index < detectorInput.length; index += 1)
    detectorInput[index] = (grey[index % grey.length] / 255 - 0.485) / 0.229;

  const crops = new Float32Array(outputs[2]?.ink.data.length ?? 0);
  for (let index = 0; index < crops.length; index += 1) {
    const position = (index * 0.9) % (grey.length - width - 1);
    const offset = Math.floor(position);
    const fraction = position - offset;
    const top = grey[offset] * (1 - fraction) + grey[offset + 1] * fraction;
    const bottom = grey[offset + width] * (1 - fraction) + grey[offset + width + 1] * fraction;
    crops[index] = top * (1 - fraction) + bottom * fraction;
  }
}

void compareDurations<Recording>(deserialize(readFileSync(process.argv[2])), {
  name: 'JavaScript with the JIT off',
  baselineName: 'Per-pixel loops',
  run: replayPage,
  runBaseline: runPixelLoops,
});
