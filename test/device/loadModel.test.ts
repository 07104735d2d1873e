import { InferenceSession } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { loadModel } from '../../src/device/native/loadModel';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../support/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('onnxruntime-react-native', () => ({ InferenceSession: { create: jest.fn() } }));

it('opens the model in the app bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await loadModel('detector');

  expect(InferenceSession.create).toHaveBeenLastCalledWith('/bundle/detector.onnx');
});

it("opens a copy of the current version's asset on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  blobUtil.contents.set('bundle-assets://models/detector.onnx', 'current model');
  blobUtil.contents.set('/cache/detector.onnx', 'earlier model');

  await loadModel('detector');

  const [path] = InferenceSession.create.mock.lastCall;
  expect(blobUtil.contents.get(path)).toBe('current model');
});
