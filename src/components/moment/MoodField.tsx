import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOOD_LABELS } from '../../domain/moment/momentWording';
import { MOODS, type Mood } from '../../types/entities';
import { ROUND_OPTION_SIZE, RoundOption } from '../common/RoundOption';
import { Section } from '../common/Section';
import { MoodFace } from './MoodFace';

interface MoodFieldProps {
  value: Mood | undefined;
  /** Pressing the selected mood clears it. */
  onChange: (mood: Mood | undefined) => void;
}

export function MoodField({ value, onChange }: MoodFieldProps): ReactNode {
  return (
    <Section title="How was it?">
      <View role="radiogroup" aria-label="Mood" style={styles.options}>
        {MOODS.map((mood) => (
          <RoundOption
            key={mood}
            role="radio"
            label={MOOD_LABELS[mood]}
            caption={MOOD_LABELS[mood]}
            isSelected={mood === value}
            onPress={() => onChange(mood === value ? undefined : mood)}
          >
            <MoodFace mood={mood} size={ROUND_OPTION_SIZE} />
          </RoundOption>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
});
