import {analyzeCrop, applyMask, listLayerImages} from '../../src/imaging/analysis/analyzeCrop';
import {segmentHandwriting} from '../../src/imaging/analysis/segmentHandwriting';
import {decodeImage, encodeJpeg} from '../../src/imaging/codec';
import {cropImage, WHOLE_PHOTO} from '../../src/imaging/cropImage';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import type {ImagingContext} from '../../src/imaging/ImagingContext';
import {renderCleanImage} from '../../src/imaging/renderCleanImage';
import {consumeImage} from '../../src/imaging/renderImage';

export const STAGES = [
  'decode',
  'crop',
  'analyze',
  'segment',
  'refine',
  'render',
  'encode',
] as const;
export type Stage = (typeof STAGES)[number];

export interface CleanedPhoto {
  jpegBase64: string;
  durationsMs: Partial<Record<Stage, number>>;
}

/** Runs the app's pipeline on a whole photo at default settings, and times each stage. */
export async function cleanPhoto(
  imaging: ImagingContext,
  base64: string,
  {usesModel}: {usesModel: boolean},
): Promise<CleanedPhoto> {
  const durationsMs: CleanedPhoto['durationsMs'] = {};

  async function timeStage<Result>(stage: Stage, run: () => Result): Promise<Awaited<Result>> {
    const startTime = performance.now();
    const result = await run();
    durationsMs[stage] = performance.now() - startTime;
    return result;
  }

  const photo = await timeStage('decode', () => decodeImage(imaging, base64));
  const crop = await timeStage('crop', () =>
    consumeImage(photo, () => cropImage(imaging, photo, WHOLE_PHOTO)),
  );
  const firstLayers = await timeStage('analyze', () => analyzeCrop(imaging, crop));
  let layers = firstLayers;
  try {
    if (usesModel) {
      const mask = await timeStage('segment', () => segmentHandwriting(imaging, firstLayers.page));
      layers = await timeStage('refine', () => applyMask(imaging, firstLayers, mask));
    }
    const edits = {settings: DEFAULT_CLEAN_UP_SETTINGS, strokes: []};
    const image = await timeStage('render', () => renderCleanImage(imaging, layers, edits));
    const jpegBase64 = await timeStage('encode', () => consumeImage(image, encodeJpeg));
    return {jpegBase64, durationsMs};
  } finally {
    new Set([firstLayers, layers].flatMap(listLayerImages)).forEach(image => image.dispose());
  }
}
