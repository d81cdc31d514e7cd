import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** Also for rows with their own content, so that they align with a `ListRow`. */
export const LIST_ROW_STYLE: ViewStyle = {
  minHeight: 60,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingVertical: 10,
};

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in an `IconBadge`. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** A row with `onPress` defaults to a chevron. It must not hold a control then. */
  trailing?: ReactNode;
  isChevronHidden?: boolean;
  /** Lets `trailing` move below large text. */
  canTrailingWrap?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isChevronHidden,
  canTrailingWrap,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isWrapping = isLargeText && canTrailingWrap;
  const hasChevron = onPress !== undefined && !isChevronHidden;
  const content = (
    <>
      {!isLargeText && (icon ? <IconBadge icon={icon} /> : leading)}
      <View style={isWrapping ? styles.intrinsicTexts : styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />)}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, isWrapping && styles.wrappingRow]}>{content}</View>;
  }
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  texts: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  intrinsicTexts: { flexGrow: 1, maxWidth: '100%' },
});
