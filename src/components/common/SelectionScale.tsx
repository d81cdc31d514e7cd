import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 250, dampingRatio: 0.6 };

interface SelectionScaleProps {
  isSelected: boolean | undefined;
  selectedScale: number;
  children: ReactNode;
}

/** Enlarges `children` with a spring while `isSelected`. Reanimated skips the spring under Reduce Motion. */
export function SelectionScale({ isSelected, selectedScale, children }: SelectionScaleProps): ReactNode {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? selectedScale : 1, SPRING_CONFIG) }],
  }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
