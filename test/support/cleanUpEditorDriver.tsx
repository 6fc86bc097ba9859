import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler, useState} from 'react';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import {startCleanUp} from '../../src/imaging/startCleanUp';
import type {RgbaImage} from '../../src/platform/InferenceRuntime';
import {CleanUpEditor} from '../../src/screens/capture/clean/CleanUpEditor';
import type {ImageEdits, Stroke} from '../../src/types/imageEdits';
import {createTestImaging} from './createTestImaging';
import {drawPage} from './drawPage';

const Stack = createNativeStackNavigator();

// With the padding of 16, the page spans 16–216 by 16–116.
const VIEWPORT_SIZE = {width: 232, height: 132};
const PAGE_SIZE = {width: 200, height: 100};

export async function renderEditor({
  runCleanUpModel = async (image: RgbaImage) => image,
  strokes = [] as Stroke[],
} = {}) {
  const imaging = {...createTestImaging(), inferenceRuntime: {runCleanUpModel}};
  const job = startCleanUp(imaging, drawPage([], {size: PAGE_SIZE}));
  const editor = {edits: {settings: DEFAULT_CLEAN_UP_SETTINGS, strokes}, renderCount: 0};

  function EditorScreen() {
    const [edits, setEdits] = useState<ImageEdits>(editor.edits);
    editor.edits = edits;
    return (
      <Profiler id="editor" onRender={() => (editor.renderCount += 1)}>
        <CleanUpEditor
          job={job}
          edits={edits}
          onEditsChange={setEdits}
          onBack={() => {}}
          footer={null}
        />
      </Profiler>
    );
  }

  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Clean" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('clean-up-canvas'), 'layout', {
    nativeEvent: {layout: VIEWPORT_SIZE},
  });
  await waitForFrames();
  return editor;
}

/** Shared values and gesture callbacks update on the next animation frames. */
export function waitForFrames() {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, 100)));
}

export function fireDrag(moveCount = 2, finalState: State = State.END) {
  const moves = Array.from({length: moveCount + 1}, (_, index) => ({
    state: State.ACTIVE,
    x: 66 + (100 * index) / moveCount,
    y: 41 + (50 * index) / moveCount,
  }));
  fireGestureHandler(getByGestureTestId('clean-up-stroke'), [
    {state: State.BEGAN, x: 66, y: 41},
    ...moves,
    {state: finalState, x: 166, y: 91},
  ]);
}

export async function dragAcrossPage(...options: Parameters<typeof fireDrag>) {
  act(() => fireDrag(...options));
  await waitForFrames();
}

export async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, {name}));
  await waitForFrames();
}
