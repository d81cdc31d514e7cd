import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/layout';
import type { Film } from '../../types/entities';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { FilmCard } from './FilmCard';

interface FilmFieldProps {
  film: Film | undefined;
  onFind: () => void;
  onRemove: () => void;
}

/** The film of a movie night in the moment form. */
export function FilmField({ film, onFind, onRemove }: FilmFieldProps): ReactNode {
  const { momentColors } = useTheme();
  if (!film) {
    const badge = <IconBadge icon="film" colorPair={momentColors.movie_night} />;
    return (
      <RowGroup>
        <ListRow title="Find film" leading={badge} onPress={onFind} />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <FilmCard film={film} />
      <View style={styles.actions}>
        <Button
          label="Change"
          accessibilityLabel="Change film"
          icon="search"
          variant="text"
          isCompact
          onPress={onFind}
        />
        <Button
          label="Remove"
          accessibilityLabel="Remove film"
          icon="close"
          variant="text"
          isCompact
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
