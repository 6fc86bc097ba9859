import type {Page} from 'playwright-core';

/**
 * Multiplies the font size and line height of all text but icons, and returns the function that
 * undoes it. It ignores `maxFontSizeMultiplier`, and the app's `fontScale` stays 1.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle(factor => {
    const textStyles = [
      ...document.querySelectorAll<HTMLElement>('#root :is([dir], span, input, textarea)'),
    ]
      .map(element => {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontFamily, fontSize, lineHeight};
      })
      .filter(({fontFamily}) => !fontFamily.includes('MaterialIcons'));

    return textStyles.map(({element: {style}, fontSize, lineHeight}) => {
      const original = {fontSize: style.fontSize, lineHeight: style.lineHeight};
      style.fontSize = `calc(${fontSize} * ${factor})`;
      style.lineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`;
      return {style, original};
    });
  }, scale);

  return () =>
    originalStyles.evaluate(entries =>
      entries.forEach(({style, original}) => Object.assign(style, original)),
    );
}
