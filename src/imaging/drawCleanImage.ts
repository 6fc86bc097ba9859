import type {SkCanvas, SkPaint, SkRuntimeEffect, SkShader} from '@shopify/react-native-skia';
import type {Size} from '../types/geometry';
import type {BrushStroke, CleanUpSettings, ImageEdits} from '../types/imageEdits';
import type {CleanUpLayers} from './analysis/analyzeCrop';
import {CLEAN_SHADER, getCleanUniforms, type PaintMode, type ShaderConstants} from './cleanShader';
import type {SkiaApi} from './ImagingContext';
import {compileEffect, createImageShader} from './shaders';
import {CLIP_INTERSECT, PAINT_STYLE_STROKE, STROKE_CAP_ROUND} from './skiaConstants';
import {STROKE_JOIN_ROUND} from './skiaConstants';

/** The layers of one crop, prepared for drawing on any thread. */
export interface CleanScene extends ShaderConstants {
  size: Size;
  effect: SkRuntimeEffect;
  /** The children of `effect`. They keep their images alive until `disposeCleanScene`. */
  layerShaders: SkShader[];
}

/** The screen shows the page at any zoom, with the tint; a file holds it pixel for pixel. */
export function createCleanScene(
  skia: SkiaApi,
  layers: CleanUpLayers,
  target: 'screen' | 'file',
): CleanScene {
  const {size, page, background, paper, figures, mask, levels, isInverted} = layers;
  const showsTint = target === 'screen';
  const layerShaders = [
    createImageShader(skia, page, size, showsTint ? 'mipmap' : 'nearest'),
    createImageShader(skia, background, size, 'linear'),
    createImageShader(skia, paper, size, 'linear'),
    createImageShader(skia, figures, size, 'linear'),
    mask === null
      ? skia.Shader.MakeColor(skia.Color('black'))
      : createImageShader(skia, mask, size, showsTint ? 'mipmap' : 'linear'),
  ];
  const effect = compileEffect(skia, CLEAN_SHADER);
  return {size, effect, layerShaders, levels, isInverted, hasMask: mask !== null, showsTint};
}

export function disposeCleanScene(scene: CleanScene): void {
  'worklet';
  scene.layerShaders.forEach(shader => shader.dispose());
}

// A worklet captures the functions that it calls when it is defined, so callees come first.

function createPaint(
  skia: SkiaApi,
  scene: CleanScene,
  settings: CleanUpSettings,
  mode: PaintMode,
): SkPaint {
  'worklet';
  const uniforms = getCleanUniforms(scene, settings, mode);
  const shader = scene.effect.makeShaderWithChildren(uniforms, scene.layerShaders);
  const paint = skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

function drawBrushStroke(
  skia: SkiaApi,
  canvas: SkCanvas,
  size: Size,
  stroke: BrushStroke,
  paint: SkPaint,
): void {
  'worklet';
  const builder = skia.PathBuilder.Make();
  stroke.points.forEach(({x, y}, index) => {
    if (index === 0) {
      builder.moveTo(x * size.width, y * size.height);
    }
    // For the first point this is a segment of length 0, whose round caps make a tap a dot.
    builder.lineTo(x * size.width, y * size.height);
  });
  const path = builder.detach();
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeJoin(STROKE_JOIN_ROUND);
  paint.setStrokeWidth(stroke.width * size.width);
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

/** Draws the cleaned page in pixels of the crop. It serves both the editor and the saved file. */
export function drawCleanImage(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: CleanScene,
  {settings, strokes}: ImageEdits,
): void {
  'worklet';
  const {width, height} = scene.size;
  canvas.save();
  canvas.clipRect({x: 0, y: 0, width, height}, CLIP_INTERSECT, false);

  const pagePaint = createPaint(skia, scene, settings, 'page');
  canvas.drawRect({x: 0, y: 0, width, height}, pagePaint);
  pagePaint.dispose();

  for (const stroke of strokes) {
    const paint = createPaint(
      skia,
      scene,
      settings,
      stroke.tool === 'restore' ? 'restore' : 'erase',
    );
    if (stroke.tool === 'eraseArea') {
      const {x, y, w, h} = stroke.rect;
      canvas.drawRect({x: x * width, y: y * height, width: w * width, height: h * height}, paint);
    } else {
      drawBrushStroke(skia, canvas, scene.size, stroke, paint);
    }
    paint.dispose();
  }
  canvas.restore();
}
