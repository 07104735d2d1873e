/** Four bytes a pixel, row by row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
  /** The byte order, such as `RGBA` or `BGRX`. */
  format: string;
}

export interface DeviceImages {
  /** Decodes the file `key` upright, scaled down so that no side exceeds `maximumSide`. */
  readPixels(key: string, maximumSide: number): Promise<Pixels>;
  /** Writes the file `key`, turned 90° clockwise, as the JPEG `targetKey`. Resolves to its size in bytes. */
  rotate(key: string, targetKey: string): Promise<number>;
  /** Writes the file `key` upright and on white, within `maximumSide`, as the JPEG `targetKey`. Resolves to its size in bytes. */
  compress(key: string, targetKey: string, maximumSide: number): Promise<number>;
}

export interface Tensor {
  data: Uint8Array | Int32Array | Float32Array;
  dims: readonly number[];
}

/** Each is `assets/models/<name>.onnx`. */
export type ModelName = 'detector' | 'sampler' | 'recogniser';

/** An ONNX session. It runs off the JavaScript thread and accepts one call at a time. */
export interface ModelSession {
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

export type LoadModel = (name: ModelName) => Promise<ModelSession>;
