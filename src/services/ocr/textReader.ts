import pLimit from 'p-limit';
import type { DeviceImages, LoadModel } from '../../device/ocrTypes';
import {
  loadOcrModels,
  MAXIMUM_PAGE_SIDE,
  recognisePage,
  type OcrModels,
  type ReadingControls,
} from './recognisePage';

export interface TextReader {
  /** Resolves to the text of the image file `key`, which is empty if nothing is readable. */
  readText(key: string, controls?: ReadingControls): Promise<string>;
}

/** Loads the models on first use, and again after a failure. It reads one page at a time. */
export function createTextReader(device: {
  images: Pick<DeviceImages, 'readPixels'>;
  loadModel: LoadModel;
}): TextReader {
  let models: OcrModels | undefined;
  const runInOrder = pLimit(1);

  async function readPage(key: string, controls?: ReadingControls): Promise<string> {
    if (controls?.signal?.aborted) throw new Error(`Reading ${key} was aborted`);
    models ??= await loadOcrModels(device.loadModel);
    return recognisePage(models, await device.images.readPixels(key, MAXIMUM_PAGE_SIDE), controls);
  }

  return { readText: (key, controls) => runInOrder(() => readPage(key, controls)) };
}
