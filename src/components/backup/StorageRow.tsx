import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { LIST_ROW_STYLE } from '../common/ListRow';

interface StorageRowProps {
  icon: IconName;
  colorPair?: ColorPair;
  title: string;
  sizeText: string | undefined;
  /** Shown below the title. */
  children: ReactNode;
}

/** A row whose size moves below its title when the text is large. */
export function StorageRow({ icon, colorPair, title, sizeText, children }: StorageRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge icon={icon} colorPair={colorPair} />}
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" color="textMuted">
            {sizeText}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
