import type {ReactElement, ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {Zoom} from './useZoomTransform';
import {getFittedFrame} from './zoomGeometry';

interface ZoomedContentProps {
  zoom: Pick<Zoom, 'layout' | 'isMeasured' | 'transform'>;
  children: ReactNode;
}

/** A box of the fitted content's size that follows the zoom. Its parent is the viewport. */
export function ZoomedContent({zoom, children}: ZoomedContentProps): ReactElement {
  const {layout, isMeasured, transform} = zoom;
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const {x: left, y: top, width, height} = getFittedFrame(layout);
  const overflow = isMeasured ? 'visible' : 'hidden';
  return (
    <Animated.View style={[{position: 'absolute', left, top, width, height, overflow}, zoomStyle]}>
      {children}
    </Animated.View>
  );
}
