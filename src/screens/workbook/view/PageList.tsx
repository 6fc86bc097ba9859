import type {ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '../../../components/Text';
import type {WorkbookPage} from '../../../domain/workbook/pageElements';
import {PAGE_SIZE} from '../../../domain/workbook/pageGeometry';
import {createStyleHook} from '../../../theme/createStyleHook';
import {SPACING} from '../../../theme/tokens';
import {PagePreview} from './PagePreview';

const MAX_PAGE_WIDTH = 640;
const HINT_HEIGHT = 34;
const PAGE_GAP = SPACING.md;

/** In viewport heights: the visible pages, and half a viewport on either side. */
const MOUNTED_WINDOW_SIZE = 2;

/** Mounts only the pages in or next to the viewport, so memory does not grow with the page count. */
export function PageList({pages}: {pages: WorkbookPage[]}): ReactElement {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - left - right - 2 * SPACING.lg;
  const width = Math.min(availableWidth, MAX_PAGE_WIDTH);
  const height = Math.round((width * PAGE_SIZE.height) / PAGE_SIZE.width);
  const rowHeight = height + PAGE_GAP;

  return (
    <FlatList
      testID="workbook-pages"
      data={pages}
      style={styles.list}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={MOUNTED_WINDOW_SIZE}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: HINT_HEIGHT + index * rowHeight,
      })}
      ListHeaderComponent={
        <View style={styles.hint}>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            Pinch or double-tap a page to zoom
          </Text>
        </View>
      }
      renderItem={({item, index}) => (
        <View style={styles.row}>
          <PagePreview page={item} pageNumber={index + 1} width={width} height={height} />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  list: {backgroundColor: colors.border},
  hint: {height: HINT_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  row: {alignItems: 'center', paddingBottom: PAGE_GAP},
}));
