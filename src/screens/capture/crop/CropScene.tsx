import {FilterMode, Group, Image, MipmapMode, Path, type SkImage} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

import type {Frame} from '../../../components/zoom/zoomGeometry';
import {WHOLE_IMAGE} from '../../../domain/suggestRegion';
import {PAPER_COLORS} from '../../../theme/tokens';
import type {Quad} from '../../../types/geometry';
import {formatOutlines, toViewportQuad} from './cropPaths';

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

export interface CropSceneProps {
  photo: SkImage;
  quarterTurns: number;
  /** Where the rotated photo is drawn. */
  frame: DerivedValue<Frame>;
  corners: DerivedValue<Quad>;
}

/** The photo, dimmed outside the crop's outline. */
export function CropScene({photo, quarterTurns, frame, corners}: CropSceneProps): ReactElement {
  const width = photo.width();
  const height = photo.height();
  const rotatedWidth = quarterTurns % 2 === 0 ? width : height;

  const photoTransform = useDerivedValue(() => {
    const photoFrame = frame.get();
    return [
      {translateX: photoFrame.x + photoFrame.width / 2},
      {translateY: photoFrame.y + photoFrame.height / 2},
      {rotate: (quarterTurns * Math.PI) / 2},
      {scale: photoFrame.width / rotatedWidth},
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
        <Image
          image={photo}
          x={-width / 2}
          y={-height / 2}
          width={width}
          height={height}
          sampling={SAMPLING}
        />
      </Group>
      <Path path={surroundings} fillType="evenOdd" color={PAPER_COLORS.scrim} />
      <Path path={outline} style="stroke" strokeWidth={3.5} color={PAPER_COLORS.scrim} />
      <Path path={outline} style="stroke" strokeWidth={2} color={PAPER_COLORS.card} />
    </>
  );
}
