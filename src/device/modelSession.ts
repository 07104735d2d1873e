import type * as Onnx from 'onnxruntime-common';
import type { ModelSession, Tensor } from './ocrTypes';

/** Adapts a session of any ONNX Runtime build. `TensorClass` must come from the same build. */
export function createModelSession(
  session: Onnx.InferenceSession,
  TensorClass: typeof Onnx.Tensor,
): ModelSession {
  return {
    async run(inputs) {
      const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
        name,
        new TensorClass(data as Float32Array, dims),
      ]);
      const outputs = Object.entries(await session.run(Object.fromEntries(feeds)));
      return Object.fromEntries(
        outputs.map(([name, { data, dims }]) => [name, { data, dims } as Tensor]),
      );
    },
  };
}
