import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createModelSession } from '../modelSession';
import type { LoadModel } from '../ocrTypes';
import { removePath } from './fileDirectory';

const { fs } = ReactNativeBlobUtil;

/** An Android asset has no file path, so it is copied. An earlier copy may predate an update. */
async function getModelPath(fileName: string): Promise<string> {
  if (Platform.OS === 'ios') return `${fs.dirs.MainBundleDir}/${fileName}`;
  const path = `${fs.dirs.CacheDir}/${fileName}`;
  await removePath(path);
  await fs.cp(fs.asset(`models/${fileName}`), path);
  return path;
}

export const loadModel: LoadModel = async name => {
  const session = await InferenceSession.create(await getModelPath(`${name}.onnx`));
  return createModelSession(session, Tensor);
};
