import {useEffect} from 'react';
import type {PanGesture} from 'react-native-gesture-handler';
import {useSharedValue, type DerivedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Frame} from '../../../types/geometry';
import type {Stroke} from '../../../types/imageEdits';
import {useDragGesture} from '../useDragGesture';
import {beginStroke, extendStroke, touchesPage, type Tool} from './strokes';

interface StrokeGestureOptions {
  tool: Tool;
  brushSize: SharedValue<number>;
  frame: DerivedValue<Frame>;
  strokes: Stroke[];
  onStroke(stroke: Stroke): void;
}

export interface StrokeGesture {
  gesture: PanGesture;
  /** `strokes`, plus any that React has yet to receive, so that a lifted stroke never blinks. */
  finishedStrokes: SharedValue<Stroke[]>;
  /** The stroke under the finger. */
  activeStroke: SharedValue<Stroke | null>;
}

/** Draws on the UI thread, and calls `onStroke` once when the finger lifts. */
export function useStrokeGesture({
  tool,
  brushSize,
  frame,
  strokes,
  onStroke,
}: StrokeGestureOptions): StrokeGesture {
  const finishedStrokes = useSharedValue(strokes);
  const activeStroke = useSharedValue<Stroke | null>(null);
  useEffect(() => finishedStrokes.set(strokes), [finishedStrokes, strokes]);

  const gesture = useDragGesture({
    onBegin: start => {
      'worklet';
      activeStroke.set(beginStroke(tool, brushSize.get(), frame.get(), start));
    },
    onMove: (start, position) => {
      'worklet';
      const stroke = activeStroke.get();
      activeStroke.set(stroke && extendStroke(stroke, frame.get(), start, position));
    },
    onFinish: outcome => {
      'worklet';
      const stroke = activeStroke.get();
      activeStroke.set(null);
      if (outcome !== 'cancelled' && stroke !== null && touchesPage(stroke, frame.get())) {
        finishedStrokes.set([...finishedStrokes.get(), stroke]);
        scheduleOnRN(onStroke, stroke);
      }
    },
  }).withTestId('clean-up-stroke');

  return {gesture, finishedStrokes, activeStroke};
}
