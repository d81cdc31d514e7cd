import { Dimensions, type TextProps } from 'react-native';

import { devSettingsStore } from './devSettingsStore';
import './fontScale.css';

/** The elements that react-native-web renders for an outermost `Text` and for a `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"]';
const SCALED_CLASS_NAME = 'font-scaled';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/**
 * react-native-web drops the scaling props before the DOM, so they are read from React's private fiber tree.
 * This file can go once react-native-web implements `allowFontScaling` and `maxFontSizeMultiplier`.
 */
function getMaxFontScale(element: Element): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const maxFontScale =
      fiber.memoizedProps?.allowFontScaling === false ? 1 : fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
  return Infinity;
}

function scaleTextElements(): void {
  const { fontScale } = devSettingsStore.getState();
  // Without the class, `getComputedStyle` returns the unscaled sizes.
  document.body.classList.remove(SCALED_CLASS_NAME);
  if (fontScale === 1) {
    return;
  }
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`);
  }
  document.body.classList.add(SCALED_CLASS_NAME);
}

/** react-native-web resets `fontScale` to 1 on every resize. */
function overrideWindowFontScale(): void {
  Dimensions.get('window').fontScale = devSettingsStore.getState().fontScale;
}

/** Applies `DevSettings.fontScale` as a phone applies its text size. Call it before the first render. */
export function emulateFontScale(): void {
  overrideWindowFontScale();
  Dimensions.addEventListener('change', overrideWindowFontScale);
  new MutationObserver(scaleTextElements).observe(document.body, { childList: true, subtree: true });
  devSettingsStore.subscribe(() => {
    scaleTextElements();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
