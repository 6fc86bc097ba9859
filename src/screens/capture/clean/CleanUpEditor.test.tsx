import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {
  dragAcrossPage,
  fireDrag,
  pressControl,
  renderEditor,
  waitForFrames,
} from '../../../../test/support/cleanUpEditorDriver';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../../../imaging/defaultSettings';
import type {Stroke} from '../../../types/imageEdits';

describe('drawing', () => {
  test('stores a drag as an erase stroke in fractions of the page', async () => {
    const editor = await renderEditor();

    await dragAcrossPage();

    const points = [0.25, 0.5, 0.75].map(fraction => ({x: fraction, y: fraction}));
    expect(editor.edits.strokes).toMatchObject([{tool: 'erase', points}]);
  });

  test('stores a box with Erase area', async () => {
    const editor = await renderEditor();

    await pressControl('radio', 'Erase area');
    await dragAcrossPage();

    const rect = {x: 0.25, y: 0.25, w: 0.5, h: 0.5};
    expect(editor.edits.strokes).toEqual([{tool: 'eraseArea', rect}]);
  });

  test('stores a restore stroke with Restore', async () => {
    const editor = await renderEditor();

    await pressControl('radio', 'Restore');
    await dragAcrossPage();

    expect(editor.edits.strokes).toMatchObject([{tool: 'restore'}]);
  });

  test('drops a cancelled drag', async () => {
    const editor = await renderEditor();

    await dragAcrossPage(2, State.CANCELLED);

    expect(editor.edits.strokes).toEqual([]);
  });

  test('draws nothing when two fingers land together', async () => {
    const editor = await renderEditor();

    act(() =>
      fireGestureHandler(getByGestureTestId('clean-up-stroke'), [
        {state: State.BEGAN, x: 66, y: 41, numberOfPointers: 2},
        {state: State.END, x: 166, y: 91},
      ]),
    );
    await waitForFrames();

    expect(editor.edits.strokes).toEqual([]);
  });

  test('keeps both of two strokes that finish between renders', async () => {
    const editor = await renderEditor();

    act(() => {
      fireDrag();
      fireDrag();
    });
    await waitForFrames();

    expect(editor.edits.strokes).toHaveLength(2);
  });

  test('renders once for a stroke of 50 moves', async () => {
    const editor = await renderEditor();
    editor.renderCount = 0;

    await dragAcrossPage(50);

    expect(editor.renderCount).toBe(1);
  });
});

describe('history', () => {
  const savedStroke: Stroke = {tool: 'eraseArea', rect: {x: 0, y: 0, w: 0.1, h: 0.1}};

  test('disables Undo and Redo at first', async () => {
    await renderEditor();

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
  });

  test('undoes the last stroke only', async () => {
    const editor = await renderEditor({strokes: [savedStroke]});
    await dragAcrossPage();

    await pressControl('button', 'Undo');

    expect(editor.edits.strokes).toEqual([savedStroke]);
  });

  test('redoes an undone stroke', async () => {
    const editor = await renderEditor({strokes: [savedStroke]});
    await pressControl('button', 'Undo');

    await pressControl('button', 'Redo');

    expect(editor.edits.strokes).toEqual([savedStroke]);
  });

  test('clears the redo stack on a new stroke', async () => {
    await renderEditor({strokes: [savedStroke]});
    await pressControl('button', 'Undo');

    await dragAcrossPage();

    expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
  });
});

describe('controls', () => {
  test.each([
    ['switch', 'Clean background', {cleansBackground: false}],
    ['checkbox', 'Remove handwriting', {removesHandwriting: false}],
    ['checkbox', 'Keep colours', {keepsColors: true}],
  ])('toggles the %s %s', async (role, name, expected) => {
    const editor = await renderEditor();

    await pressControl(role, name);

    expect(editor.edits.settings).toEqual({...DEFAULT_CLEAN_UP_SETTINGS, ...expected});
  });

  test('shows the original only while Compare is held', async () => {
    await renderEditor();
    const button = screen.getByRole('button', {name: 'Hold to compare'});

    fireEvent(button, 'pressIn');
    expect(screen.getByRole('img', {name: 'Original photo'})).toBeOnTheScreen();
    fireEvent(button, 'pressOut');

    expect(screen.getByRole('img', {name: 'Cleaned question'})).toBeOnTheScreen();
  });

  test('folds the settings behind Adjust on a short phone', async () => {
    const window = {width: 320, height: 568, scale: 2, fontScale: 1};
    const spy = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
    await renderEditor();
    expect(screen.queryByRole('switch')).toBeNull();

    await pressControl('radio', 'Adjust');

    expect(screen.getByRole('switch', {name: 'Clean background'})).toBeOnTheScreen();
    spy.mockRestore();
  });
});

describe('the model', () => {
  test('shows progress until the mask arrives', async () => {
    let finishModel = () => {};
    await renderEditor({
      runCleanUpModel: image => new Promise(resolve => (finishModel = () => resolve(image))),
    });
    expect(screen.getByText('Finding handwriting…')).toBeOnTheScreen();

    await act(async () => finishModel());

    expect(screen.getByText(/^Tinted marks will be removed/)).toBeOnTheScreen();
  });

  const rejectModelRun = () => Promise.reject(new Error('No runtime'));

  test('reports a failure', async () => {
    await renderEditor({runCleanUpModel: rejectModelRun});

    expect(screen.getByText(/Use Erase instead/)).toBeOnTheScreen();
  });

  test('leaves the eraser working after a failure', async () => {
    const editor = await renderEditor({runCleanUpModel: rejectModelRun});

    await dragAcrossPage();

    expect(editor.edits.strokes).toHaveLength(1);
  });
});
