import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MOMENT_TYPES, type Person } from '../../types/entities';
import { AppText } from './AppText';
import { MediaImage } from './MediaImage';

interface AvatarProps {
  person: Pick<Person, 'id' | 'name' | 'photoUri'>;
  size?: number;
}

/** The person's photo, or their initial on a colour that depends only on their id. */
export function Avatar({ person, size = 44 }: AvatarProps): ReactNode {
  const { momentColors } = useTheme();
  const idChecksum = [...person.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const colorPair = momentColors[MOMENT_TYPES[idChecksum % MOMENT_TYPES.length] ?? 'other'];
  const [firstCharacter = ''] = person.name.trim().toUpperCase();
  const textStyle = {
    color: colorPair.foreground,
    fontSize: Math.round(size * 0.42),
    lineHeight: Math.round(size * 0.6),
  };
  const initial = (
    <View style={[styles.fill, styles.centered, { backgroundColor: colorPair.tint }]}>
      <AppText variant="bodyStrong" allowFontScaling={false} style={textStyle}>
        {firstCharacter}
      </AppText>
    </View>
  );
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 2 }]}>
      {person.photoUri ? <MediaImage mediaPath={person.photoUri} fallback={initial} style={styles.fill} /> : initial}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
