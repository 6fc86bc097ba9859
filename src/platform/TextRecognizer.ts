import type {RecognitionScript} from '../types/settings';

export interface TextRecognizer {
  /** Returns the text of an upright image file of at least 32 px a side. */
  recognizeText(imagePath: string, script: RecognitionScript): Promise<string>;
}
