import { Dimensions, type TextProps } from "react-native";

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; stateNode: unknown };

/** In react-native-web: each `TextInput` and outermost `Text`, and each nested `Text`. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";

/** The scaling props do not reach the DOM, so this reads them from the components of `element`. */
const findMaximumScale = (element: HTMLElement): number => {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.includes("reactFiber")) ?? [];
  for (let fiber: Fiber | null = hostFiber?.return; fiber; fiber = fiber.return) {
    if (fiber.stateNode instanceof HTMLElement) break;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
};

const scaleText = (element: HTMLElement, fontScale: number): void => {
  const scale = Math.min(fontScale, findMaximumScale(element));
  if (scale === 1) return;

  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
};

/** Emulates a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export const emulateFontScale = (fontScale: number): void => {
  Dimensions.get("window").fontScale = fontScale;

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleText(element, fontScale);
      scaledElements.add(element);
    }
  }).observe(document, { subtree: true, childList: true });
};
