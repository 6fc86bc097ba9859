import MlKit from '@react-native-ml-kit/text-recognition';
import {setAndroidPlatform} from '../../../test/native/setPlatform';
import {nativeTextRecognizer} from './nativeTextRecognizer';

const mockVision = {recognizeText: jest.fn()};

jest.mock('expo', () => ({requireNativeModule: () => mockVision}));

afterEach(() => jest.restoreAllMocks());

test("iOS passes Vision the path, with the script's language first", async () => {
  mockVision.recognizeText.mockResolvedValue('정답');
  expect(await nativeTextRecognizer.recognizeText('/cache/a b.jpg', 'korean')).toBe('정답');
  expect(mockVision.recognizeText).toHaveBeenCalledWith('/cache/a b.jpg', ['ko-KR', 'en-US']);
});

test('Android passes ML Kit a file URI and the script', async () => {
  setAndroidPlatform();
  const recognize = jest.spyOn(MlKit, 'recognize').mockResolvedValue({text: '答え', blocks: []});
  expect(await nativeTextRecognizer.recognizeText('/cache/a b.jpg', 'japanese')).toBe('答え');
  expect(recognize).toHaveBeenCalledWith('file:///cache/a%20b.jpg', 'Japanese');
});

test('a failed recognition rejects', async () => {
  setAndroidPlatform();
  jest.spyOn(MlKit, 'recognize').mockRejectedValue(new Error('Text recognition failed'));
  await expect(nativeTextRecognizer.recognizeText('/cache/a.jpg', 'latin')).rejects.toThrow(
    'Text recognition failed',
  );
});
