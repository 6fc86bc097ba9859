import fc from 'fast-check';

import {
  matchApproximately,
  isInsideImage,
  PROPERTY_OPTIONS,
  quadArbitrary,
} from '../../test/support/geometryArbitraries';
import {addOption, EMPTY_ANSWER_DRAFT} from '../domain/answerDraft';
import {getRectCorners, isConvex} from '../domain/quad';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../imaging/defaultSettings';
import type {CleanUpJob} from '../imaging/startCleanUp';
import * as capture from './captureStore';

const {getState} = capture.useCaptureStore;
const TOP_HALF = getRectCorners({x: 0, y: 0, w: 1, h: 0.5});
const CHANGED_SETTINGS = {
  cleansBackground: false,
  threshold: 0.1,
  removesHandwriting: false,
  keepsColors: true,
};

function confirmCrop() {
  capture.confirmCrop(() => ({crop: {width: () => 100, height: () => 100}}) as CleanUpJob);
  return getState().question!;
}

function saveWithChangedSettings() {
  confirmCrop();
  capture.setImageEdits({settings: CHANGED_SETTINGS, strokes: []});
  capture.finishQuestion(getState().question!);
}

beforeEach(() => capture.startCapture(['first', 'second'], null, EMPTY_ANSWER_DRAFT));

test('confirming an unchanged crop keeps its analysis', () => {
  const {job} = confirmCrop();

  expect(confirmCrop().job).toBe(job);
});

test('erased areas and option boxes follow a changed crop', () => {
  const rect = {x: 0.1, y: 0.1, w: 0.4, h: 0.2};
  confirmCrop().answerStore.setState(draft => addOption(draft, rect));
  capture.setImageEdits({settings: CHANGED_SETTINGS, strokes: [{tool: 'eraseArea', rect}]});

  capture.setCropCorners(TOP_HALF);
  const {edits, answerStore} = confirmCrop();

  const expected = [{rect: matchApproximately({x: 0.1, y: 0.2, w: 0.4, h: 0.4})}];
  expect(edits).toMatchObject({settings: CHANGED_SETTINGS, strokes: expected});
  expect(answerStore.getState().options).toMatchObject(expected);
});

test('the next question starts with an empty answer', () => {
  const question = confirmCrop();
  question.answerStore.setState({shortAnswer: '42'});

  capture.finishQuestion(question);

  expect(confirmCrop().answerStore.getState()).toEqual(EMPTY_ANSWER_DRAFT);
});

test('the next question of the same photo keeps every clean-up setting', () => {
  saveWithChangedSettings();

  expect(confirmCrop().edits.settings).toEqual(CHANGED_SETTINGS);
});

test.each([
  ['the next photo', () => capture.goToNextPhoto()],
  ['a replacement photo', () => capture.replacePhoto(['third'])],
  ['a later capture', () => capture.startCapture(['third'], CHANGED_SETTINGS, EMPTY_ANSWER_DRAFT)],
])('%s keeps only the color setting', (_, changePhoto) => {
  saveWithChangedSettings();

  changePhoto();

  expect(confirmCrop().edits.settings).toEqual({...DEFAULT_CLEAN_UP_SETTINGS, keepsColors: true});
});

test('saved regions turn with the photo', () => {
  capture.setCropCorners(TOP_HALF);
  capture.finishQuestion(confirmCrop());

  capture.rotatePhoto();

  expect(getState().savedRegions).toEqual([getRectCorners({x: 0.5, y: 0, w: 0.5, h: 1})]);
});

test('a repeated skip stops at the last photo', () => {
  capture.goToNextPhoto();
  capture.goToNextPhoto();

  expect(getState().photoIndex).toBe(1);
});

test('a replacement photo comes before the waiting ones', () => {
  capture.replacePhoto(['retaken']);

  expect(getState()).toMatchObject({photoPaths: ['retaken', 'second'], photoIndex: 0});
});

test('any sequence of actions leaves a convex crop inside the photo', () => {
  const actionArbitrary = fc.oneof(
    quadArbitrary.map(quad => () => capture.setCropCorners(quad)),
    fc.constantFrom(
      capture.rotatePhoto,
      () => capture.setCropMode('box'),
      () => capture.setCropMode('corners'),
      () => capture.finishQuestion(confirmCrop()),
    ),
  );

  fc.assert(
    fc.property(fc.array(actionArbitrary, {maxLength: 20}), actions => {
      capture.startCapture(['photo'], null, EMPTY_ANSWER_DRAFT);
      actions.forEach(action => action());

      const {corners} = getState().crop;
      expect(isConvex(corners, 0.005) && corners.every(isInsideImage)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
