import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';

import {getDistance} from '../../domain/quad';
import type {Point} from '../../types/geometry';

const DEFAULT_TAP_DISTANCE = 4;

/** Every callback is a worklet, and every point is in the viewport's coordinates. */
interface DragCallbacks {
  onBegin(start: Point): void;
  onMove(start: Point, position: Point): void;
  /** Exactly one call follows each `onBegin`. A second finger, which starts a zoom, cancels. */
  onFinish(outcome: 'dragged' | 'tapped' | 'cancelled', start: Point): void;
}

/**
 * A one-finger drag, for use simultaneously with the two-finger zoom. A touch that stays within
 * `tapDistance` viewport points of its start is a tap.
 */
export function useDragGesture(
  {onBegin, onMove, onFinish}: DragCallbacks,
  tapDistance = DEFAULT_TAP_DISTANCE,
): PanGesture {
  const touch = useSharedValue<{start: Point; hasMoved: boolean} | null>(null);

  function finishDrag(isCancelled: boolean) {
    'worklet';
    const current = touch.get();
    if (current !== null) {
      touch.set(null);
      const outcome = current.hasMoved ? 'dragged' : 'tapped';
      onFinish(isCancelled ? 'cancelled' : outcome, current.start);
    }
  }

  // `maxPointers(1)` would not do: iOS then ignores the second finger instead of cancelling.
  return Gesture.Pan()
    .minDistance(0)
    .onBegin(({x, y, numberOfPointers}) => {
      'worklet';
      // iOS reports two fingers that land together to `onTouchesDown` before the pan begins.
      if (numberOfPointers > 1) {
        return;
      }
      touch.set({start: {x, y}, hasMoved: false});
      onBegin({x, y});
    })
    .onTouchesDown(({numberOfTouches}) => {
      'worklet';
      if (numberOfTouches > 1) {
        finishDrag(true);
      }
    })
    .onUpdate(({x, y}) => {
      'worklet';
      const current = touch.get();
      if (current && (current.hasMoved || getDistance(current.start, {x, y}) > tapDistance)) {
        touch.set({start: current.start, hasMoved: true});
        onMove(current.start, {x, y});
      }
    })
    .onFinalize((_, isSuccessful) => {
      'worklet';
      // A tap never activates the pan on iOS, so only an unsuccessful drag is a cancellation.
      finishDrag(!isSuccessful && touch.get()?.hasMoved === true);
    });
}
