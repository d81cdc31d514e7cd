import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { MOOD_COLORS, MOOD_FEATURE_COLOR } from '../../theme/colors';
import type { Mood } from '../../types/entities';

const MOUTH_PATHS: Record<Mood, string> = {
  1: 'M13 29Q20 20 27 29',
  2: 'M14 27.5Q20 23 26 27.5',
  3: 'M14 26H26',
  4: 'M13 24Q20 31 27 24',
  5: 'M12.5 23H27.5Q26.5 31.5 20 31.5T12.5 23Z',
};

interface MoodFaceProps {
  mood: Mood;
  size?: number;
}

export function MoodFace({ mood, size = 28 }: MoodFaceProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={MOOD_COLORS[mood]} />
      <Circle cx={14} cy={16} r={2} fill={MOOD_FEATURE_COLOR} />
      <Circle cx={26} cy={16} r={2} fill={MOOD_FEATURE_COLOR} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill={mood === 5 ? MOOD_FEATURE_COLOR : 'none'}
        stroke={MOOD_FEATURE_COLOR}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
