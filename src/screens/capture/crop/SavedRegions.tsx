import {Group, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

import {COLORS, PAPER_COLORS} from '../../../theme/tokens';
import type {Frame, Quad} from '../../../types/geometry';
import {
  formatCheckMarks,
  formatDots,
  formatOutlines,
  getQuadCenter,
  toViewportQuad,
} from './cropPaths';

interface SavedRegionsProps {
  regions: Quad[];
  frame: DerivedValue<Frame>;
}

/** Outlines and ticks the parts of the photo that are already saved as questions. */
export function SavedRegions({regions, frame}: SavedRegionsProps): ReactElement {
  const quads = useDerivedValue(() => regions.map(region => toViewportQuad(frame.get(), region)));
  const outlines = useDerivedValue(() => formatOutlines(quads.get()));
  const dots = useDerivedValue(() => formatDots(quads.get().map(getQuadCenter)));
  const checkMarks = useDerivedValue(() => formatCheckMarks(quads.get().map(getQuadCenter)));
  return (
    <>
      <Path path={outlines} color={COLORS.dark.success} opacity={0.16} />
      <Group style="stroke" strokeCap="round" strokeJoin="round">
        <Path path={outlines} strokeWidth={2} color={COLORS.dark.success} />
        <Path path={dots} strokeWidth={22} color={PAPER_COLORS.success} />
        <Path path={checkMarks} strokeWidth={2} color={PAPER_COLORS.card} />
      </Group>
    </>
  );
}
