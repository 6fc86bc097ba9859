import {Group, Path, Picture, type SkPicture} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

import {WHOLE_IMAGE} from '../../../domain/quad';
import {PAPER_COLORS} from '../../../theme/tokens';
import type {Frame, Quad} from '../../../types/geometry';
import {formatOutlines, toViewportQuad} from './cropPaths';

export interface CropSceneProps {
  /** The photo, over the unit square. */
  picture: SkPicture;
  quarterTurns: number;
  /** Where the rotated photo is drawn. */
  frame: DerivedValue<Frame>;
  corners: DerivedValue<Quad>;
}

/** The photo, dimmed outside the crop's outline. */
export function CropScene({picture, quarterTurns, frame, corners}: CropSceneProps): ReactElement {
  const photoTransform = useDerivedValue(() => {
    const {x, y, width, height} = frame.get();
    return [
      {translateX: x + width / 2},
      {translateY: y + height / 2},
      {scaleX: width},
      {scaleY: height},
      {rotate: (quarterTurns * Math.PI) / 2},
      {translateX: -0.5},
      {translateY: -0.5},
    ];
  });
  const outline = useDerivedValue(() =>
    formatOutlines([toViewportQuad(frame.get(), corners.get())]),
  );
  const surroundings = useDerivedValue(() =>
    formatOutlines([WHOLE_IMAGE, corners.get()].map(quad => toViewportQuad(frame.get(), quad))),
  );

  return (
    <>
      <Group transform={photoTransform}>
        <Picture picture={picture} />
      </Group>
      <Path path={surroundings} fillType="evenOdd" color={PAPER_COLORS.scrim} />
      <Path path={outline} style="stroke" strokeWidth={3.5} color={PAPER_COLORS.scrim} />
      <Path path={outline} style="stroke" strokeWidth={2} color={PAPER_COLORS.card} />
    </>
  );
}
