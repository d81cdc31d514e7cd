import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../theme/layout';

const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_DURATION_MS,
};

/** Fades in when it mounts, except under Reduce Motion. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && FADE_IN_STYLE]} />;
}
