import {createNativeInferenceRuntime} from './nativeInferenceRuntime';

const mockCreateSession = jest.fn();

jest.mock('../../../assets/models/clean-up.onnx', () => 1, {virtual: true});
jest.mock('onnxruntime-react-native', () => ({
  InferenceSession: {create: mockCreateSession},
  Tensor: jest.requireActual('onnxruntime-common').Tensor,
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({downloadAsync: async () => ({localUri: 'file:///My%20App/clean-up.onnx'})}),
  },
}));

const IMAGE = {pixels: new Uint8Array(64 * 32 * 4), width: 64, height: 32};
const MASK_PIXELS = new Uint8Array(64 * 32 * 4).fill(255);
const run = jest.fn();

beforeEach(() => {
  run.mockReset().mockResolvedValue({mask: {data: MASK_PIXELS}});
  mockCreateSession.mockReset().mockResolvedValue({run});
});

test('the model loads from its percent-decoded path', async () => {
  await createNativeInferenceRuntime().runCleanUpModel(IMAGE);
  expect(mockCreateSession).toHaveBeenCalledWith('/My App/clean-up.onnx');
});

test('the input tensor has the shape [1, height, width, 4]', async () => {
  await createNativeInferenceRuntime().runCleanUpModel(IMAGE);
  expect(run.mock.calls[0][0].image.dims).toEqual([1, 32, 64, 4]);
});

test('the result is the mask output', async () => {
  const mask = await createNativeInferenceRuntime().runCleanUpModel(IMAGE);
  expect(mask).toEqual({pixels: MASK_PIXELS, width: 64, height: 32});
});

test('concurrent runs load the model once', async () => {
  const runtime = createNativeInferenceRuntime();
  await Promise.all([runtime.runCleanUpModel(IMAGE), runtime.runCleanUpModel(IMAGE)]);
  expect(mockCreateSession).toHaveBeenCalledTimes(1);
});

test('a failed load is retried by the next run', async () => {
  const runtime = createNativeInferenceRuntime();
  mockCreateSession.mockRejectedValueOnce(new Error('out of memory'));
  await expect(runtime.runCleanUpModel(IMAGE)).rejects.toThrow('out of memory');
  await expect(runtime.runCleanUpModel(IMAGE)).resolves.toMatchObject({width: 64});
});

test('pixels at an offset in their buffer are refused', async () => {
  const pixels = new Uint8Array(IMAGE.pixels.length + 4).subarray(4);
  await expect(createNativeInferenceRuntime().runCleanUpModel({...IMAGE, pixels})).rejects.toThrow(
    'byteOffset must be 0',
  );
});
