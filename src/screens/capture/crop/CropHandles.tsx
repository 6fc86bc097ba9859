import {Group, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue} from 'react-native-reanimated';

import {PAPER_COLORS} from '../../../theme/tokens';
import {formatDots, formatEdgeHandles, toViewportQuad} from './cropPaths';
import type {CropSceneProps} from './CropScene';

export function CropHandles({
  frame,
  corners,
}: Pick<CropSceneProps, 'frame' | 'corners'>): ReactElement {
  const bars = useDerivedValue(() => formatEdgeHandles(toViewportQuad(frame.get(), corners.get())));
  const dots = useDerivedValue(() => formatDots(toViewportQuad(frame.get(), corners.get())));
  return (
    <Group style="stroke" strokeCap="round">
      <Path path={bars} strokeWidth={7.5} color={PAPER_COLORS.scrim} />
      <Path path={bars} strokeWidth={6} color={PAPER_COLORS.card} />
      <Path path={dots} strokeWidth={20} color={PAPER_COLORS.primary} />
      <Path path={dots} strokeWidth={12} color={PAPER_COLORS.card} />
    </Group>
  );
}
