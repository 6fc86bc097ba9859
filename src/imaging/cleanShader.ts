import type {CleanUpSettings} from '../types/imageEdits';
import {INVERT_LIGHTNESS_FUNCTION} from './analysis/darkPage';
import type {Levels} from './analysis/measureLevels';
import {computeToneCurve} from './toneCurve';

/** What the shader paints: the whole page, the inside of an eraser stroke or of a restore stroke. */
export type PaintMode = 'page' | 'erase' | 'restore';

export interface ShaderConstants {
  levels: Levels;
  isInverted: boolean;
  hasMask: boolean;
  /** Tints the handwriting that will be removed, instead of removing it. */
  showsTint: boolean;
}

export const CLEAN_SHADER = `
uniform shader page;
uniform shader background;
uniform shader figures;
uniform shader mask;

uniform float blackPoint;
uniform float markWhitePoint;
uniform float paperWhitePoint;
// The rest are 0 or 1.
uniform float cleansBackground;
uniform float removesHandwriting;
uniform float keepsColors;
uniform float erasesAll;
uniform float isInverted;
uniform float showsTint;

// Ranges of the model's probabilities over which each decision fades in.
const vec2 PRINT_RANGE = vec2(0.2, 0.5);
const vec2 HANDWRITING_RANGE = vec2(0.2, 0.5);

const vec3 LUMINANCE_WEIGHTS = vec3(0.299, 0.587, 0.114);
const vec3 TINT = vec3(0.96, 0.55, 0.5);
const float FIGURE_WHITE_POINT = 0.94;
const float MAX_FIGURE_BLACK_POINT = 0.12;

${INVERT_LIGHTNESS_FUNCTION}

float fadeIn(vec2 range, float value) {
  return smoothstep(range.x, range.y, value);
}

// Maps a color relative to the paper to the output. Text gets a steep curve, figures a gentle one.
vec3 applyTone(vec3 ratio, float whitePoint, float figure) {
  float black = mix(blackPoint, min(blackPoint, MAX_FIGURE_BLACK_POINT), figure);
  float white = mix(whitePoint, FIGURE_WHITE_POINT, figure);
  float luminance = dot(ratio, LUMINANCE_WEIGHTS);
  float tone = saturate((luminance - black) / max(white - black, 0.05));
  tone = mix(tone * (0.6 + 0.4 * tone), tone, figure);

  // Slight chroma is sensor noise, and whatever the curve whitens loses its color too.
  vec3 chroma = ratio - luminance;
  float colorfulness = max(figure, smoothstep(0.04, 0.12, length(chroma)));
  float gain = keepsColors * colorfulness * saturate(8 * (1 - tone)) * mix(1.3, 1.1, figure);
  return saturate(mix(tone, max(tone, 0.8 * luminance), gain * (1 - figure) * 0.75) + gain * chroma);
}

vec4 main(vec2 position) {
  vec3 color = page.eval(position).rgb;
  vec3 backdrop = background.eval(position).rgb;
  vec4 figure = figures.eval(position);
  vec3 probabilities = mask.eval(position).rgb;

  vec3 paper = max(figure.rgb + backdrop * (1 - figure.a), 0.02);
  vec3 ratio = color / paper;

  float print = fadeIn(PRINT_RANGE, probabilities.g);
  float handwriting = fadeIn(HANDWRITING_RANGE, probabilities.r) * (1 - print);
  float removal = handwriting * removesHandwriting;
  float mark = max(print, handwriting - removal);

  // Handwriting on light shading gives way to the shading. A white gap would still be legible.
  vec3 shading = backdrop / paper;
  vec3 blank = mix(vec3(1), shading, smoothstep(0.4, 0.55, dot(shading, LUMINANCE_WEIGHTS)));
  vec3 keptRatio = mix(mix(ratio, blank, removal), vec3(1), erasesAll);

  vec3 result;
  if (cleansBackground == 1) {
    result = applyTone(keptRatio, mix(paperWhitePoint, markWhitePoint, mark), figure.a);
  } else {
    result = saturate(keptRatio * paper);
    result = mix(result, invertLightness(result), isInverted);
  }

  float inkCoverage = saturate(dot(blank - ratio, LUMINANCE_WEIGHTS) * 2.5 - 0.15);
  return vec4(mix(result, TINT, showsTint * removal * inkCoverage * (1 - erasesAll)), 1);
}`;

/** Returns the uniforms of `CLEAN_SHADER`, in the order of their declaration. */
export function getCleanUniforms(
  {levels, isInverted, hasMask, showsTint}: ShaderConstants,
  settings: CleanUpSettings,
  mode: PaintMode,
): number[] {
  'worklet';
  const curve = computeToneCurve(levels, settings.threshold);
  let whitePoints = [curve.whitePoint, curve.whitePoint];
  if (mode === 'restore') {
    const whitePoint = Math.max(curve.markWhitePoint, Math.min(levels.grain, 0.96));
    whitePoints = [whitePoint, whitePoint];
  } else if (hasMask) {
    whitePoints = [curve.markWhitePoint, curve.paperWhitePoint];
  }
  const flags = [
    settings.cleansBackground,
    settings.removesHandwriting && hasMask && mode === 'page',
    settings.keepsColors,
    mode === 'erase',
    isInverted,
    showsTint,
  ];
  return [curve.blackPoint, ...whitePoints, ...flags.map(flag => (flag ? 1 : 0))];
}
