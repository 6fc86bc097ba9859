import {useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {clampValue} from '../../../domain/clampValue';
import {
  createRange,
  formatStep,
  getAnchorStep,
  HIGHEST_STEP,
  selectStep,
  type CorrectCountRange,
} from '../../../domain/workbook/correctCountRange';
import {createStyleHook} from '../../../theme/createStyleHook';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../../theme/tokens';

const STEPS = Array.from({length: HIGHEST_STEP + 1}, (_, step) => step);
const DRAG_ACTIVATION_DISTANCE = 8;
const MAX_HANDLE_SIZE = 42;

interface CorrectCountFilterProps {
  range: CorrectCountRange;
  onChange(range: CorrectCountRange): void;
}

/** A range of steps with two handles. Dragging moves a handle; taps alone also reach every range. */
export function CorrectCountFilter({range, onChange}: CorrectCountFilterProps): ReactElement {
  const styles = useStyles();
  const [stepWidth, setStepWidth] = useState(MAX_HANDLE_SIZE);
  const anchorStep = useRef(0);
  const handleSize = Math.min(stepWidth, MAX_HANDLE_SIZE);

  const getStepAt = (x: number) => clampValue(Math.floor(x / stepWidth), 0, HIGHEST_STEP);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(({x}) => {
      anchorStep.current = getAnchorStep(range, getStepAt(x));
    })
    .onUpdate(({x}) => {
      const draggedRange = createRange(anchorStep.current, getStepAt(x));
      if (draggedRange.min !== range.min || draggedRange.max !== range.max) {
        onChange(draggedRange);
      }
    });

  const bandFrame = {
    left: (range.min + 0.5) * stepWidth,
    width: (range.max - range.min) * stepWidth,
    height: handleSize,
  };

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        collapsable={false}
        testID="correct-count-filter"
        onLayout={({nativeEvent}) => setStepWidth(nativeEvent.layout.width / STEPS.length)}
        style={styles.track}
      >
        <View style={[styles.band, bandFrame]} />
        {STEPS.map(step => {
          const isInRange = step >= range.min && step <= range.max;
          const isHandle = step === range.min || step === range.max;
          const color = isInRange ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={step}
              aria-label={`${formatStep(step)} correct`}
              aria-selected={isInRange}
              onPress={() => onChange(selectStep(range, step))}
              style={styles.step}
            >
              <View
                style={[
                  styles.circle,
                  {width: handleSize, height: handleSize},
                  isHandle && styles.handle,
                ]}
              >
                <Text
                  variant="label"
                  color={isHandle ? 'onPrimary' : color}
                  maxFontSizeMultiplier={1.3}
                >
                  {formatStep(step)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {flexDirection: 'row', alignItems: 'center'},
  band: {position: 'absolute', backgroundColor: colors.primaryContainer},
  step: {flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  handle: {backgroundColor: colors.primary},
}));
