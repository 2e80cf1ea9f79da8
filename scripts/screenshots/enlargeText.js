/**
 * Runs in the page. A browser has no system text size, so this scales each text as a phone does:
 * by fontScale, up to the maxFontSizeMultiplier prop of its component.
 */
export function enlargeText(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return 1;
  }

  const measurements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
