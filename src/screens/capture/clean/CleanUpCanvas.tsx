import {Canvas, Group, Picture} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import {useZoomTransform} from '../../../components/zoom/useZoomTransform';
import type {CleanUpLayers} from '../../../imaging/analysis/analyzeCrop';
import {SPACING} from '../../../theme/tokens';
import type {ImageEdits, Stroke} from '../../../types/imageEdits';
import {StrokeOutline} from './StrokeOutline';
import type {Tool} from './strokes';
import {useCleanPicture} from './useCleanPicture';
import {useStrokeGesture} from './useStrokeGesture';

const MAX_ZOOM = 8;

/** With these, the shader reproduces the crop. */
const NO_EDITS: ImageEdits = {
  settings: {cleansBackground: false, threshold: 0.5, removesHandwriting: false, keepsColors: true},
  strokes: [],
};

interface CleanUpCanvasProps {
  layers: CleanUpLayers;
  edits: ImageEdits;
  /** The slider's live position, which overrides the committed one in `edits`. */
  threshold: SharedValue<number>;
  tool: Tool;
  brushSize: SharedValue<number>;
  showsOriginal: boolean;
  onStroke(stroke: Stroke): void;
}

/** The cleaned page. One finger draws with `tool`; two fingers zoom and pan. */
export function CleanUpCanvas({
  layers,
  edits: {settings, strokes},
  threshold,
  tool,
  brushSize,
  showsOriginal,
  onStroke,
}: CleanUpCanvasProps): ReactElement {
  const zoom = useZoomTransform(layers.size, {padding: SPACING.lg, maxScale: MAX_ZOOM});
  const {frame} = zoom;
  const {gesture, finishedStrokes, activeStroke} = useStrokeGesture({
    tool,
    brushSize,
    frame,
    strokes,
    onStroke,
  });

  const shownEdits = useDerivedValue(() => {
    const stroke = activeStroke.get();
    const liveEdits = {
      settings: {...settings, threshold: threshold.get()},
      strokes: stroke === null ? finishedStrokes.get() : [...finishedStrokes.get(), stroke],
    };
    return showsOriginal ? NO_EDITS : liveEdits;
  });
  const picture = useCleanPicture(layers, shownEdits);

  const pageWidth = layers.size.width;
  const transform = useDerivedValue(() => {
    const {x, y, width} = frame.get();
    return [{translateX: x}, {translateY: y}, {scale: width / pageWidth}];
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, gesture)}>
      <View
        accessible
        role="img"
        aria-label={showsOriginal ? 'Original photo' : 'Cleaned question'}
        testID="clean-up-canvas"
        collapsable={false}
        onLayout={zoom.onLayout}
        style={styles.viewport}
      >
        {zoom.isMeasured && (
          // In the default wide gamut, Skia would convert the mask's probabilities as colors.
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            <Group transform={transform}>
              <Picture picture={picture} />
            </Group>
          </Canvas>
        )}
        <StrokeOutline stroke={activeStroke} frame={frame} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, marginTop: SPACING.sm, overflow: 'hidden'},
});
