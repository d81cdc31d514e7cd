import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const AVATAR_SIZE = 88;

interface AvatarFieldProps {
  person: Pick<Person, 'id' | 'name' | 'photoUri'>;
  isPicking: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function AvatarField({ person, isPicking, onPick, onRemove }: AvatarFieldProps): ReactNode {
  const { colors } = useTheme();
  const hasPhoto = person.photoUri !== undefined;
  return (
    <View style={styles.field}>
      <Touchable label={hasPhoto ? 'Change photo' : 'Add photo'} aria-busy={isPicking} onPress={onPick}>
        {hasPhoto || person.name.trim() !== '' ? (
          <Avatar person={person} size={AVATAR_SIZE} />
        ) : (
          <View style={[styles.disc, styles.placeholder, { backgroundColor: colors.accentTint }]}>
            <Icon name="person" size={40} color={colors.accentSoft} />
          </View>
        )}
        <View style={[styles.disc, styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]}>
          {isPicking ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="camera" size={16} color={colors.onAccent} />
          )}
        </View>
      </Touchable>
      {hasPhoto && <Button variant="text" isCompact label="Remove photo" isDisabled={isPicking} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  placeholder: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  badge: { position: 'absolute', right: -4, bottom: -2, width: 36, height: 36, borderWidth: 3 },
});
