import {Circle, Fill, Group, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

import {toViewportPoint} from '../../../components/zoom/zoomGeometry';
import {getDistance} from '../../../domain/quad';
import {COLORS, PAPER_COLORS, SPACING} from '../../../theme/tokens';
import type {Point} from '../../../types/geometry';
import {CropScene, type CropSceneProps} from './CropScene';

const RADIUS = 56;
const MAGNIFICATION = 2.5;
const INSET = RADIUS + SPACING.sm;
/** The lens changes sides when the magnified point comes this close to its center. */
const CLEARANCE = 2.2 * RADIUS;

const LENS = {
  rect: {x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS},
  rx: RADIUS,
  ry: RADIUS,
};
const CROSSHAIR = 'M-8 0H8M0 -8V8';

interface MagnifierProps extends CropSceneProps {
  /** In fractions of the photo. Null hides the magnifier. */
  point: DerivedValue<Point | null>;
  viewportWidth: number;
}

/** A lens in a top corner of the viewport that shows what the finger covers. */
export function Magnifier({point, viewportWidth, ...sceneProps}: MagnifierProps): ReactElement {
  const {frame} = sceneProps;

  const lensTransform = useDerivedValue(() => {
    const target = point.get();
    if (target === null) {
      // Outside the canvas, the clip is empty and Skia skips the lens's drawing.
      return [{translateY: -2 * RADIUS}];
    }
    const distance = getDistance(toViewportPoint(frame.get(), target), {x: INSET, y: INSET});
    return [
      {translateX: distance < CLEARANCE ? viewportWidth - INSET : INSET},
      {translateY: INSET},
    ];
  });

  const magnifiedFrame = useDerivedValue(() => {
    const {x, y} = point.get() ?? {x: 0, y: 0};
    const width = frame.get().width * MAGNIFICATION;
    const height = frame.get().height * MAGNIFICATION;
    return {x: -x * width, y: -y * height, width, height};
  });

  return (
    <Group transform={lensTransform}>
      <Group clip={LENS}>
        <Fill color={COLORS.dark.background} />
        <CropScene {...sceneProps} frame={magnifiedFrame} />
        <Path path={CROSSHAIR} style="stroke" strokeWidth={2} color={PAPER_COLORS.primary} />
      </Group>
      <Circle cx={0} cy={0} r={RADIUS} style="stroke" strokeWidth={5} color={PAPER_COLORS.scrim} />
      <Circle cx={0} cy={0} r={RADIUS} style="stroke" strokeWidth={3} color={PAPER_COLORS.card} />
    </Group>
  );
}
