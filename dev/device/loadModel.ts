import type * as Onnx from 'onnxruntime-web';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import runtimeUrl from 'onnxruntime-web/wasm?url';
import detector from '../../assets/models/detector.onnx?url';
import recogniser from '../../assets/models/recogniser.onnx?url';
import sampler from '../../assets/models/sampler.onnx?url&no-inline';
import { createModelSession } from '../../src/device/modelSession';
import type { LoadModel } from '../../src/device/ocrTypes';

const modelUrls = { detector, sampler, recogniser };

const toAbsoluteUrl = (url: string): string => new URL(url, location.href).href;

/** Runs a model in a worker, as the phone runs it on a native thread. */
export const loadModel: LoadModel = async name => {
  // The runtime starts its worker from its own file, so it stays out of the app's bundle.
  const runtime: typeof Onnx = await import(/* @vite-ignore */ toAbsoluteUrl(runtimeUrl));
  Object.assign(runtime.env.wasm, {
    proxy: true,
    numThreads: 1,
    wasmPaths: { wasm: toAbsoluteUrl(wasmUrl) },
  });
  const session = createModelSession(
    await runtime.InferenceSession.create(toAbsoluteUrl(modelUrls[name])),
    runtime.Tensor,
  );
  // The worker takes ownership of its inputs, which the pipeline reuses.
  return { run: inputs => session.run(structuredClone(inputs)) };
};
