import { useWindowDimensions } from 'react-native';

/** Below this scaled width, a picture beside a row's text would break its words in the middle. */
const MIN_WIDTH_FOR_DECORATION = 240;

/** The window's width in units of the text size: 320 pt at 200% text is 160. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether text needs the whole width, so that a component stacks its parts and omits decoration. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_WIDTH_FOR_DECORATION;
}
