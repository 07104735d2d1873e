import { readFile } from 'node:fs/promises';
import * as webRuntime from 'onnxruntime-web';
import sharp from 'sharp';
import { createModelSession } from '../../src/device/modelSession';
import type { LoadModel, Pixels } from '../../src/device/ocrTypes';

export async function readPixels(path: string, maximumSide: number): Promise<Pixels> {
  const { data, info } = await sharp(path, { autoOrient: true })
    .resize(maximumSide, maximumSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height, format: 'RGBA' };
}

/** Runs the bundled models on one thread, by default in WebAssembly. */
export function createModelLoader(runtime = webRuntime): LoadModel {
  runtime.env.wasm.numThreads = 1;
  return async name => {
    const model = await readFile(`assets/models/${name}.onnx`);
    const session = await runtime.InferenceSession.create(model, { intraOpNumThreads: 1 });
    return createModelSession(session, runtime.Tensor);
  };
}
