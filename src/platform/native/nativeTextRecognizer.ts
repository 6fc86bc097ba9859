import MlKit, {TextRecognitionScript} from '@react-native-ml-kit/text-recognition';
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import type {RecognitionScript} from '../../types/settings';
import type {TextRecognizer} from '../TextRecognizer';
import {convertPathToUri} from './filePaths';

/** Implemented in modules/vision-text-recognizer. */
interface VisionModule {
  recognizeText(imagePath: string, languages: string[]): Promise<string>;
}

/** Vision selects its model by the first language. English covers Latin text in the same image. */
const VISION_LANGUAGES: Record<RecognitionScript, string[]> = {
  latin: ['en-US'],
  korean: ['ko-KR', 'en-US'],
  chinese: ['zh-Hans', 'zh-Hant', 'en-US'],
  japanese: ['ja-JP', 'en-US'],
};

const ML_KIT_SCRIPTS: Record<RecognitionScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  korean: TextRecognitionScript.KOREAN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
};

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeText(imagePath, script) {
    if (Platform.OS === 'ios') {
      const vision = requireNativeModule<VisionModule>('VisionTextRecognizer');
      return vision.recognizeText(imagePath, VISION_LANGUAGES[script]);
    }
    const {text} = await MlKit.recognize(convertPathToUri(imagePath), ML_KIT_SCRIPTS[script]);
    return text;
  },
};
