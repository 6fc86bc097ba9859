import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Picture,
  type SkPicture,
} from '@shopify/react-native-skia';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

import {INK_COLORS, type PageElement} from '../../../domain/workbook/pageElements';
import {PAGE_SIZE} from '../../../domain/workbook/pageGeometry';
import type {Frame} from '../../../types/geometry';

const PAGE_WIDTH = PAGE_SIZE.width;

interface PageCanvasProps {
  elements: PageElement[];
  /** The images that have loaded so far. */
  pictures: SkPicture[];
  /** Where the zoomed page lies in the canvas. */
  pageFrame: DerivedValue<Frame>;
}

/** Draws everything but text. Zooming transforms the drawing, so the canvas never grows or blurs. */
export function PageCanvas({elements, pictures, pageFrame}: PageCanvasProps): ReactElement {
  const transform = useDerivedValue(() => {
    const {x, y, width} = pageFrame.get();
    return [{translateX: x}, {translateY: y}, {scale: width / PAGE_WIDTH}];
  });

  return (
    <Canvas style={styles.canvas}>
      <Group transform={transform}>
        {pictures.map((picture, index) => (
          <Picture key={index} picture={picture} />
        ))}
        {elements.map(renderShape)}
      </Group>
    </Canvas>
  );
}

function renderShape(element: PageElement, index: number): ReactNode {
  switch (element.kind) {
    case 'text':
    case 'image':
      return null;
    case 'line': {
      const {start, end, thickness, color, dashLength} = element;
      return (
        <Line key={index} p1={start} p2={end} strokeWidth={thickness} color={INK_COLORS[color]}>
          {dashLength !== undefined && <DashPathEffect intervals={[dashLength, dashLength]} />}
        </Line>
      );
    }
    case 'circle':
      return (
        <Circle
          key={index}
          c={element.center}
          r={element.radius}
          style="stroke"
          strokeWidth={element.thickness}
          color={INK_COLORS[element.color]}
        />
      );
  }
}

const styles = StyleSheet.create({canvas: {flex: 1}});
