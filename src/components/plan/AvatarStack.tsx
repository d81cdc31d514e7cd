import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';

const MAX_AVATAR_COUNT = 3;

/** Decorative: the row that holds it names the people. */
export function AvatarStack({ people }: { people: readonly Person[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
        <View key={person.id} style={[styles.ring, { backgroundColor: colors.surface }, index > 0 && styles.overlap]}>
          <Avatar person={person} size={28} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: RADIUS.round },
  overlap: { marginLeft: -11 },
});
