import type {Page} from 'playwright-core';

/** The part of React's internal node that holds a component's props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps?: {allowFontScaling?: boolean; maxFontSizeMultiplier?: number} | null;
}

/** Runs in the page. Returns the original inline styles. */
function scaleTextElements(fontScale: number) {
  // react-native-web ignores the scaling props, so they are read from the element's ancestors.
  function findMaxScale(fiber: Fiber | null | undefined): number {
    if (!fiber) {
      return Infinity;
    }
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? findMaxScale(fiber.return));
  }

  // All sizes are read before any is written, because nested text inherits them.
  const elements = document.querySelectorAll<HTMLElement>(
    '#root :is([dir], span, input, textarea)',
  );
  const measurements = [...elements].map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    const scale = Math.min(fontScale, findMaxScale(fiber));
    return {style: element.style, fontSize, lineHeight, scale};
  });

  return measurements.map(({style, fontSize, lineHeight, scale}) => {
    const original = {fontSize: style.fontSize, lineHeight: style.lineHeight};
    style.fontSize = `calc(${fontSize} * ${scale})`;
    style.lineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    return {style, original};
  });
}

/**
 * Enlarges the text now on screen as the system's font size setting does, and returns the function
 * that undoes it.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
  const originalStyles = await page.evaluateHandle(scaleTextElements, fontScale);

  return () =>
    originalStyles.evaluate(entries => {
      entries.forEach(({style, original}) => Object.assign(style, original));
      window.preview.setFontScale(1);
    });
}
