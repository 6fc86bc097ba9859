import {create} from 'zustand';

import {EMPTY_ANSWER_DRAFT, mapOptionRects, type AnswerDraft} from '../domain/answerDraft';
import {getBoundingRect, getRectCorners, rotateQuad} from '../domain/quad';
import {suggestNextCrop} from '../domain/suggestRegion';
import {createCropMapping} from '../imaging/createCropMapping';
import {WHOLE_PHOTO, type Crop} from '../imaging/cropImage';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../imaging/defaultSettings';
import type {CleanUpJob} from '../imaging/startCleanUp';
import type {Quad} from '../types/geometry';
import type {CleanUpSettings, ImageEdits} from '../types/imageEdits';
import {createAnswerStore, type AnswerStore} from './answerStore';

export type CropMode = 'box' | 'corners';

/** A confirmed crop, with the work of the Clean and Answer steps. */
export interface QuestionDraft {
  crop: Crop;
  job: CleanUpJob;
  edits: ImageEdits;
  answerStore: AnswerStore;
}

/** The work on the current photo. */
interface PhotoDraft {
  crop: Crop;
  cropMode: CropMode;
  /** The crops saved from this photo, in the same rotation as `crop`. */
  savedRegions: Quad[];
  /** True from a save until `crop` next changes. */
  isCropSuggested: boolean;
  question: QuestionDraft | null;
}

export interface CaptureState extends PhotoDraft {
  /** The picked files, which are handled in order. */
  photoPaths: string[];
  photoIndex: number;
  /** What the next question starts from. */
  initialSettings: CleanUpSettings;
  initialAnswer: AnswerDraft;
  savedCount: number;
}

const NEW_PHOTO_DRAFT: PhotoDraft = {
  crop: WHOLE_PHOTO,
  cropMode: 'box',
  savedRegions: [],
  isCropSuggested: false,
  question: null,
};

export const useCaptureStore = create<CaptureState>(() => ({
  ...NEW_PHOTO_DRAFT,
  photoPaths: [],
  photoIndex: 0,
  initialSettings: DEFAULT_CLEAN_UP_SETTINGS,
  initialAnswer: EMPTY_ANSWER_DRAFT,
  savedCount: 0,
}));

const {getState, setState, getInitialState} = useCaptureStore;

/**
 * Only `keepsColors` carries over to another photo. A threshold or a switch that suited one page
 * would drop the faint print of the next, or leave its answer visible.
 */
function getSettingsForNewPhoto(lastSettings: CleanUpSettings | null): CleanUpSettings {
  const {keepsColors} = lastSettings ?? DEFAULT_CLEAN_UP_SETTINGS;
  return {...DEFAULT_CLEAN_UP_SETTINGS, keepsColors};
}

export function startCapture(
  photoPaths: string[],
  lastSettings: CleanUpSettings | null,
  initialAnswer: AnswerDraft,
): void {
  const initialSettings = getSettingsForNewPhoto(lastSettings);
  setState({...getInitialState(), photoPaths, initialSettings, initialAnswer});
}

export function resetCapture(): void {
  setState(getInitialState());
}

export function countWaitingPhotos({photoPaths, photoIndex}: CaptureState): number {
  return Math.max(0, photoPaths.length - photoIndex - 1);
}

export function goToNextPhoto(): void {
  setState(({photoPaths, photoIndex, initialSettings}) => ({
    ...NEW_PHOTO_DRAFT,
    photoIndex: Math.min(photoIndex + 1, photoPaths.length - 1),
    initialSettings: getSettingsForNewPhoto(initialSettings),
  }));
}

/** Puts `paths` in place of the current photo, ahead of the photos that are waiting. */
export function replacePhoto(paths: string[]): void {
  setState(({photoPaths, photoIndex, initialSettings}) => ({
    ...NEW_PHOTO_DRAFT,
    photoPaths: [...photoPaths.slice(0, photoIndex), ...paths, ...photoPaths.slice(photoIndex + 1)],
    initialSettings: getSettingsForNewPhoto(initialSettings),
  }));
}

export function setCropCorners(corners: Quad): void {
  setState(({crop}) => ({crop: {...crop, corners}, isCropSuggested: false}));
}

export function setCropMode(cropMode: CropMode): void {
  const {crop, cropMode: previousMode} = getState();
  setState({cropMode});
  if (cropMode === 'box' && previousMode === 'corners') {
    setCropCorners(getRectCorners(getBoundingRect(crop.corners)));
  }
}

export function rotatePhoto(): void {
  setState(({crop, savedRegions}) => ({
    crop: {corners: rotateQuad(crop.corners), quarterTurns: (crop.quarterTurns + 1) % 4},
    savedRegions: savedRegions.map(rotateQuad),
  }));
}

/** Calls `startJob` unless the crop is unchanged. Earlier strokes and boxes follow the new crop. */
export function confirmCrop(startJob: (crop: Crop) => CleanUpJob): void {
  const {crop, question, initialSettings, initialAnswer} = getState();
  if (question?.crop === crop) {
    return;
  }
  const job = startJob(crop);
  let edits: ImageEdits = {settings: initialSettings, strokes: []};
  let answer = initialAnswer;
  if (question !== null) {
    const mapping = createCropMapping(question.crop, crop, job.crop.width() / job.crop.height());
    edits = {...question.edits, strokes: mapping.mapStrokes(question.edits.strokes)};
    answer = mapOptionRects(question.answerStore.getState(), mapping.mapRect);
  }
  setState({question: {crop, job, edits, answerStore: createAnswerStore(answer)}});
}

export function setImageEdits(edits: ImageEdits): void {
  setState(({question}) => ({question: question && {...question, edits}}));
}

/** Records `question` as saved, and suggests the region below it with the same clean-up settings. */
export function finishQuestion({crop, edits}: QuestionDraft): void {
  setState(({savedRegions, savedCount}) => ({
    crop: {...crop, corners: suggestNextCrop(crop.corners)},
    savedRegions: [...savedRegions, crop.corners],
    isCropSuggested: true,
    question: null,
    initialSettings: edits.settings,
    savedCount: savedCount + 1,
  }));
}

/** False only straight after a question of the current photo was saved. */
export function hasUnsavedCrop({isCropSuggested, question}: CaptureState): boolean {
  return !isCropSuggested || question !== null;
}
