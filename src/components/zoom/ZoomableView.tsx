import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {Size} from '../../types/geometry';
import {useViewerZoom} from './useViewerZoom';
import {ZoomedContent} from './ZoomedContent';

interface ZoomableViewProps {
  /** Only its aspect ratio matters. */
  contentSize: Size;
  /** Laid out in a box of the fitted content's size. */
  children: ReactNode;
  zoomsOnDoubleTap?: boolean;
  padding?: number;
  /** The viewport's style. It fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Fits and centers its children. Two fingers zoom them, and one finger pans while zoomed. */
export function ZoomableView({
  contentSize,
  children,
  style,
  testID,
  ...zoomOptions
}: ZoomableViewProps): ReactElement {
  const zoom = useViewerZoom(contentSize, zoomOptions);
  return (
    <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
      <View
        collapsable={false}
        testID={testID}
        onLayout={zoom.onLayout}
        style={[styles.viewport, style]}
      >
        <ZoomedContent zoom={zoom}>{children}</ZoomedContent>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flexGrow: 1, overflow: 'hidden'}});
