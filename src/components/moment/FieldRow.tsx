import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';

interface FieldRowProps {
  icon: IconName;
  error?: string;
  children: ReactNode;
}

/** One field of the moment form's card: an icon, the control, and its error below. */
export function FieldRow({ icon, error, children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
      <View style={styles.content}>
        {children}
        <FieldError message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { flex: 1 },
});
