import {useEffect, useReducer, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useZoomTransform} from '../../../components/zoom/useZoomTransform';
import {ZoomedContent} from '../../../components/zoom/ZoomedContent';
import type {OptionDraft} from '../../../domain/answerDraft';
import {useDragGesture} from '../useDragGesture';
import {CleanedImage, IMAGE_PADDING, type AnswerImage} from './ImageCard';
import {
  computeDraggedRect,
  findDragTarget,
  findTouchedBox,
  type OptionDragTarget,
} from './optionDrag';
import {OptionOutline, type DraggedBox} from './OptionOutline';

interface OptionBoxEditorProps {
  image: AnswerImage;
  options: OptionDraft[];
  selectedKey: number | null;
  onSelect(key: number | null): void;
  onDragEnd(box: DraggedBox): void;
}

/** The zoomable image, on which a drag draws, moves or resizes an option's box and a tap selects one. */
export function OptionBoxEditor({
  image,
  options,
  selectedKey,
  onSelect,
  onDragEnd,
}: OptionBoxEditorProps): ReactElement {
  const zoom = useZoomTransform(image, {padding: IMAGE_PADDING});
  const {frame} = zoom;
  const boxes = options.flatMap(({key, rect}) => (rect ? {key, rect} : []));
  const dragTarget = useSharedValue<OptionDragTarget>(null);
  const draggedBox = useSharedValue<DraggedBox | null>(null);

  // The dragged box stays until a render shows its result, so that it does not flicker.
  const [finishedDragCount, countFinishedDrag] = useReducer((count: number) => count + 1, 0);
  useEffect(() => draggedBox.set(null), [draggedBox, finishedDragCount]);

  function finishDrag(box: DraggedBox) {
    onDragEnd(box);
    countFinishedDrag();
  }

  const dragGesture = useDragGesture({
    onBegin(start) {
      'worklet';
      dragTarget.set(findDragTarget(boxes, selectedKey, frame.get(), start));
    },
    onMove(start, position) {
      'worklet';
      const rect = computeDraggedRect(dragTarget.get(), frame.get(), start, position);
      draggedBox.set(rect && {key: dragTarget.get()?.key ?? null, rect});
    },
    onFinish(outcome, start) {
      'worklet';
      const box = draggedBox.get();
      if (outcome === 'tapped') {
        scheduleOnRN(onSelect, findTouchedBox(boxes, frame.get(), start)?.key ?? null);
      } else if (outcome === 'dragged' && box !== null) {
        scheduleOnRN(finishDrag, box);
      } else {
        draggedBox.set(null);
      }
    },
  }).withTestId('option-drag');

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, dragGesture)}>
      <View
        accessible
        role="img"
        aria-label="Question with option boxes"
        onLayout={zoom.onLayout}
        style={styles.viewport}
      >
        {zoom.isMeasured && (
          <View aria-hidden style={styles.layers}>
            <ZoomedContent zoom={zoom}>
              <CleanedImage image={image} />
            </ZoomedContent>
            {options.map(({key, rect, isCorrect}, index) => (
              <OptionOutline
                key={key}
                optionKey={key}
                rect={rect}
                draggedBox={draggedBox}
                frame={frame}
                number={index + 1}
                isCorrect={isCorrect}
                isSelected={key === selectedKey}
              />
            ))}
            <OptionOutline optionKey={null} rect={null} draggedBox={draggedBox} frame={frame} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
  layers: {flex: 1, pointerEvents: 'none'},
});
