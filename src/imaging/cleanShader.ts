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

/** The Restore brush shows every mark that is darker than the paper's grain, up to this. */
const MAX_RESTORE_WHITE_POINT = 0.96;

export const CLEAN_SHADER = `
uniform shader page;
uniform shader background;
uniform shader paper;
uniform shader figures;
uniform shader mask;

uniform float blackPoint;
uniform float paperWhitePoint;
uniform float markWhitePoint;
uniform float printWhitePoint;
// The rest are 0 or 1.
uniform float cleansBackground;
uniform float removesHandwriting;
uniform float keepsColors;
uniform float erasesAll;
uniform float isInverted;
uniform float showsTint;

// Ranges of the model's probabilities over which each decision fades in.
const vec2 PRINT_RANGE = vec2(0.17, 0.45);
const vec2 CERTAIN_PRINT_RANGE = vec2(0.7, 0.95);
const vec2 HANDWRITING_RANGE = vec2(0.2, 0.5);

const vec3 LUMINANCE_WEIGHTS = vec3(0.299, 0.587, 0.114);
const vec3 TINT = vec3(0.96, 0.55, 0.5);
// Added to both sides of a division, so that noise is not amplified where the paper is near black.
const float NOISE_FLOOR = 0.03;
const vec2 WRITABLE_RANGE = vec2(0.4, 0.55);
const float FIGURE_WHITE_POINT = 0.94;
const float MAX_FIGURE_BLACK_POINT = 0.08;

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
  if (keepsColors == 0) {
    return vec3(tone);
  }

  // Slight chroma in text is sensor noise, and whatever the curve whitens loses its color too.
  vec3 chroma = ratio - luminance;
  float colorfulness = max(figure, smoothstep(0.06, 0.16, length(chroma)));
  vec3 color = max(tone, 0.7 * luminance) + chroma * mix(1.3, 1, figure);
  return saturate(mix(vec3(tone), color, colorfulness * saturate(8 * (1 - tone))));
}

vec3 shadePixel(vec2 position, vec3 ratio, vec3 paperColor, vec3 probabilities) {
  float figure = figures.eval(position).r;
  // What lies under a mark: shading in a figure, where a white gap would still be legible.
  vec3 blank = mix(vec3(1), (background.eval(position).rgb + NOISE_FLOOR) / paperColor, figure);

  // Nobody writes on a dark fill, and a photograph's texture can pass for handwriting.
  float isWritable = fadeIn(WRITABLE_RANGE, dot(blank, LUMINANCE_WEIGHTS));
  float print = fadeIn(PRINT_RANGE, probabilities.g);
  float handwriting = fadeIn(HANDWRITING_RANGE, probabilities.r) * (1 - print) * isWritable;
  float removal = handwriting * removesHandwriting;
  float mark = max(print, handwriting - removal);
  vec3 keptRatio = mix(ratio, blank, removal);

  vec3 result;
  if (cleansBackground == 1) {
    float whitePoint = mix(paperWhitePoint, markWhitePoint, mark);
    whitePoint = mix(whitePoint, printWhitePoint, fadeIn(CERTAIN_PRINT_RANGE, probabilities.g));
    result = applyTone(keptRatio, whitePoint, figure);
  } else {
    result = saturate(keptRatio * paperColor - NOISE_FLOOR);
    result = mix(result, invertLightness(result), isInverted);
  }
  if (showsTint == 1) {
    float inkCoverage = saturate(dot(blank - ratio, LUMINANCE_WEIGHTS) * 3 - 0.2);
    result = mix(result, TINT, removal * inkCoverage);
  }
  return result;
}

vec4 main(vec2 position) {
  vec3 paperColor = paper.eval(position).rgb + NOISE_FLOOR;
  vec3 ratio = erasesAll == 1 ? vec3(1) : (page.eval(position).rgb + NOISE_FLOOR) / paperColor;
  vec3 probabilities = erasesAll == 1 ? vec3(0) : mask.eval(position).rgb;

  // Most of a page is blank, and skipping it there makes a CPU surface three times as fast.
  float blankLevel = max(printWhitePoint, FIGURE_WHITE_POINT);
  bool isBlank = cleansBackground == 1 && dot(ratio, LUMINANCE_WEIGHTS) >= blankLevel;
  return vec4(isBlank ? vec3(1) : shadePixel(position, ratio, paperColor, probabilities), 1);
}`;

/** Returns the uniforms of `CLEAN_SHADER`, in the order of their declaration. */
export function getCleanUniforms(
  {levels, isInverted, hasMask, showsTint}: ShaderConstants,
  settings: CleanUpSettings,
  mode: PaintMode,
): number[] {
  'worklet';
  const curve = computeToneCurve(levels, settings.threshold);
  let whitePoints = [curve.whitePoint, curve.whitePoint, curve.whitePoint];
  if (mode === 'restore') {
    const whitePoint = Math.max(
      curve.printWhitePoint,
      Math.min(levels.grain, MAX_RESTORE_WHITE_POINT),
    );
    whitePoints = [whitePoint, whitePoint, whitePoint];
  } else if (hasMask) {
    whitePoints = [curve.paperWhitePoint, curve.whitePoint, curve.printWhitePoint];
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
