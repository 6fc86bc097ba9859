import type {Size} from '../types/geometry';

/** Returns the largest size of the aspect ratio of `content` that fits within `area`. */
export function fitSize(content: Size, area: Size): Size {
  'worklet';
  const scale = Math.min(area.width / content.width, area.height / content.height);
  return {width: content.width * scale, height: content.height * scale};
}
