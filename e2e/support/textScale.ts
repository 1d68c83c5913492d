/**
 * Imitates the phone's text size setting, which the browser preview lacks: scales every text and
 * input by `scale`, up to its own `maxFontSizeMultiplier`. A scale of 1 restores the page.
 */
export function setTextScale(page, scale) {
  return page.locator('[dir=auto], [dir=auto] span').evaluateAll((elements, requestedScale) => {
    function getMaximumScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    for (const element of elements) {
      const style = getComputedStyle(element);
      const { fontSize, lineHeight } = (element.unscaledStyle ??= {
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      });
      const factor = Math.min(requestedScale, getMaximumScale(element));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}
