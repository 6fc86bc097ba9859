import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';

import {Slider} from '../../../components/Slider';
import {createStyleHook} from '../../../theme/createStyleHook';
import {RADIUS} from '../../../theme/tokens';
import {ControlRow, SliderCaption} from './ControlRow';
import {getBrushDiameter, MAX_BRUSH_DIAMETER} from './strokes';

interface BrushSizeControlProps {
  /** 0 to 1. */
  brushSize: SharedValue<number>;
  disabled: boolean;
}

/** The size slider, with a ring that shows the brush at its true size. */
export function BrushSizeControl({brushSize, disabled}: BrushSizeControlProps): ReactElement {
  const styles = useStyles();
  const [committedSize, setCommittedSize] = useState(() => brushSize.get());
  const ringSize = useAnimatedStyle(() => {
    const diameter = getBrushDiameter(brushSize.get());
    return {width: diameter, height: diameter};
  });
  return (
    <ControlRow>
      <SliderCaption>Size</SliderCaption>
      <Slider
        label="Brush size"
        position={brushSize}
        value={committedSize}
        disabled={disabled}
        onCommit={setCommittedSize}
      />
      <View style={styles.ringBox}>
        <Animated.View style={[styles.ring, disabled && styles.disabledRing, ringSize]} />
      </View>
    </ControlRow>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  ringBox: {width: MAX_BRUSH_DIAMETER, alignItems: 'center'},
  ring: {borderWidth: 2, borderColor: colors.text, borderRadius: RADIUS.pill},
  disabledRing: {borderColor: colors.border},
}));
