import type {SkImage} from '@shopify/react-native-skia';
import {analyzeCrop, applyMask, listLayerImages, type CleanUpLayers} from './analysis/analyzeCrop';
import {segmentHandwriting} from './analysis/segmentHandwriting';
import type {ImagingContext} from './ImagingContext';

export interface CleanUpState {
  /** After `failed`, the layers still clean the background; they have no mask. */
  status: 'segmenting' | 'ready' | 'failed';
  layers: CleanUpLayers;
  /** The cause of `failed`. */
  error?: unknown;
}

/** The analysis of one crop. It owns the crop and every image computed from it. */
export interface CleanUpJob {
  crop: SkImage;
  getState(): CleanUpState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Resolves once the model has finished or failed. Rejects if the job is disposed by then. */
  waitForLayers(): Promise<CleanUpLayers>;
  /** May be called while the model runs, and more than once. */
  dispose(): void;
}

/**
 * Analyzes `crop` at once, then runs the model in the background unless `savedMask` stands in for
 * it. The job takes ownership of both images.
 */
export function startCleanUp(
  imaging: ImagingContext,
  crop: SkImage,
  savedMask: SkImage | null = null,
): CleanUpJob {
  const firstLayers = analyzeCrop(imaging, crop);
  const ownedImages = new Set(listLayerImages(firstLayers));
  const listeners = new Set<() => void>();
  let state: CleanUpState = {status: 'segmenting', layers: firstLayers};
  let isDisposed = false;

  function acceptMask(mask: SkImage): void {
    if (isDisposed) {
      mask.dispose();
      return;
    }
    ownedImages.add(mask);
    const layers = applyMask(imaging, firstLayers, mask);
    listLayerImages(layers).forEach(image => ownedImages.add(image));
    state = {status: 'ready', layers};
  }

  async function runModel(): Promise<void> {
    try {
      acceptMask(await segmentHandwriting(imaging, firstLayers.page));
    } catch (error) {
      state = {status: 'failed', layers: firstLayers, error};
    }
    listeners.forEach(listener => listener());
  }

  const completion = savedMask === null ? runModel() : acceptMask(savedMask);

  return {
    crop,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async waitForLayers() {
      await completion;
      if (isDisposed) {
        throw new Error('The clean-up job was disposed before its layers were read');
      }
      return state.layers;
    },
    dispose() {
      isDisposed = true;
      listeners.clear();
      ownedImages.forEach(image => image.dispose());
      ownedImages.clear();
    },
  };
}
