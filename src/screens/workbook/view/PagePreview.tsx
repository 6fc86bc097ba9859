import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';

import {IconButton} from '../../../components/IconButton';
import {useViewerZoom} from '../../../components/zoom/useViewerZoom';
import {IDENTITY_TRANSFORM} from '../../../components/zoom/zoomGeometry';
import type {WorkbookPage} from '../../../domain/workbook/pageElements';
import {PAGE_SIZE} from '../../../domain/workbook/pageGeometry';
import {
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  PAPER_COLORS,
  PAPER_SHADOW,
  RADIUS,
  SPACING,
} from '../../../theme/tokens';
import {createStyleHook} from '../../../theme/createStyleHook';
import type {Size} from '../../../types/geometry';
import {PageCanvas} from './PageCanvas';
import {PageTextLayer} from './PageTextLayer';
import {usePageImages} from './usePageImages';

const MAX_SCALE = 4;

interface PagePreviewProps extends Size {
  page: WorkbookPage;
  pageNumber: number;
}

/** One sheet of paper. A pinch or a double tap zooms its content within its own bounds. */
export const PagePreview = memo(function PagePreview({
  page,
  pageNumber,
  width,
  height,
}: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const {pictures, failedImages} = usePageImages(page);
  const {frame, gesture, isZoomed, onLayout, transform} = useViewerZoom(PAGE_SIZE, {
    maxScale: MAX_SCALE,
    zoomsOnDoubleTap: true,
  });

  function resetZoom() {
    transform.set(withTiming({...IDENTITY_TRANSFORM}, {duration: MOTION_DURATION_MS}));
  }

  return (
    <View style={[styles.paper, {width, height}]}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          testID={`workbook-page-${pageNumber}`}
          onLayout={onLayout}
          style={styles.viewport}
        >
          <PageCanvas elements={page.elements} pictures={pictures} pageFrame={frame} />
          <PageTextLayer elements={page.elements} failedImages={failedImages} pageFrame={frame} />
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          color="inverseText"
          onPress={resetZoom}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({colors}) => ({
  paper: {backgroundColor: PAPER_COLORS.card, boxShadow: PAPER_SHADOW},
  viewport: {flex: 1, overflow: 'hidden'},
  zoomButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
}));
