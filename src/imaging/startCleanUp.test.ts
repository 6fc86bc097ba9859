import type {SkImage} from '@shopify/react-native-skia';

import {createTestImaging} from '../../test/support/createTestImaging';
import {drawPage, printQuestion} from '../../test/support/drawPage';
import {measureRegion} from '../../test/support/measureImage';
import type {RgbaImage} from '../platform/InferenceRuntime';
import {listLayerImages} from './analysis/analyzeCrop';
import {getModelInputSize} from './analysis/segmentHandwriting';
import {createImageFromPixels} from './pixels';
import {startCleanUp} from './startCleanUp';

function setUpImaging() {
  const runCleanUpModel = jest.fn(async (image: RgbaImage) => image);
  return {imaging: {...createTestImaging(), inferenceRuntime: {runCleanUpModel}}, runCleanUpModel};
}

function isDisposed(image: SkImage) {
  try {
    return image.width() === 0;
  } catch {
    return true;
  }
}

describe('startCleanUp', () => {
  test('offers layers without a mask at once', () => {
    const job = startCleanUp(setUpImaging().imaging, drawPage([]));

    expect(job.getState()).toMatchObject({status: 'segmenting', layers: {mask: null}});
  });

  test('notifies subscribers when the mask arrives', async () => {
    const job = startCleanUp(setUpImaging().imaging, drawPage([]));
    const statuses: string[] = [];
    job.subscribe(() => statuses.push(job.getState().status));

    const {mask} = await job.waitForLayers();

    expect(mask).not.toBeNull();
    expect(statuses).toEqual(['ready']);
  });

  test('still resolves with layers when the model fails', async () => {
    const {imaging, runCleanUpModel} = setUpImaging();
    const error = new Error('Out of memory');
    runCleanUpModel.mockRejectedValue(error);

    const job = startCleanUp(imaging, drawPage([]));

    expect((await job.waitForLayers()).mask).toBeNull();
    expect(job.getState()).toMatchObject({status: 'failed', error});
  });

  test('does not run the model when a mask is saved', () => {
    const {imaging, runCleanUpModel} = setUpImaging();

    const job = startCleanUp(imaging, drawPage([]), drawPage([], {paperColor: 'black'}));

    expect(job.getState().status).toBe('ready');
    expect(runCleanUpModel).not.toHaveBeenCalled();
  });

  test('inverts a dark screenshot before the model', () => {
    const {imaging, runCleanUpModel} = setUpImaging();

    startCleanUp(imaging, drawPage([printQuestion('white')], {paperColor: 'black'}));

    const modelInput = createImageFromPixels(imaging, runCleanUpModel.mock.calls[0]![0]);
    expect(measureRegion(modelInput).mean).toBeGreaterThan(230);
  });

  test('disposes of the images of both the first and the final layers', async () => {
    const job = startCleanUp(setUpImaging().imaging, drawPage([]));
    const images = [job.getState().layers, await job.waitForLayers()].flatMap(listLayerImages);

    job.dispose();

    expect(images.filter(image => !isDisposed(image))).toHaveLength(0);
  });

  test('rejects a waiting caller when disposed while the model runs', async () => {
    const job = startCleanUp(setUpImaging().imaging, drawPage([]));
    const layers = job.waitForLayers();

    job.dispose();

    await expect(layers).rejects.toThrow(/disposed/);
  });
});

describe('getModelInputSize', () => {
  test.each([
    [
      {width: 1000, height: 310},
      {width: 992, height: 320},
    ],
    [
      {width: 2000, height: 3},
      {width: 2016, height: 32},
    ],
    [
      {width: 2000, height: 2000},
      {width: 1728, height: 1728},
    ],
  ])('fits %j to the stride and the pixel budget', (pageSize, expected) => {
    expect(getModelInputSize(pageSize)).toEqual(expected);
  });
});
