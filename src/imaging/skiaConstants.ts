// The Skia package does not load under plain Node, where the tools run this directory, so its
// enums cannot be imported as values. The compiler checks each value against its enum member.
import type {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

export const ALPHA_TYPE_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_TYPE_RGBA: ColorType.RGBA_8888 = 4;
export const FILTER_NEAREST: FilterMode.Nearest = 0;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const FORMAT_PNG: ImageFormat.PNG = 4;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
