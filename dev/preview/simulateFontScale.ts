import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[style*="font-size"], input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops these props, so they are read from the element's React ancestors. */
function getMaxScale(element: Element): number {
  const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
  for (let fiber: Fiber | null = elementFiber; fiber !== null; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Enlarges text as a phone's text size setting does: fonts and line heights, and nothing else. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        scaleText(element, fontScale);
      }
    }
  }).observe(document.body, { subtree: true, childList: true });
}
