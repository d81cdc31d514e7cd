import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorPair } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { Card } from './Card';
import { Icon } from './Icon';

/** Left, centre and right. */
export type FannedIcons = readonly [IconName, IconName, IconName];

/** The app's illustration: three overlapping cards, each with an icon. Renders nothing at a large text size. */
export function FannedCards({ icons: [leftIcon, centerIcon, rightIcon] }: { icons: FannedIcons }): ReactNode {
  const { momentColors } = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return null;
  }
  return (
    <View aria-hidden style={styles.illustration}>
      <IconCard icon={leftIcon} colorPair={momentColors.coffee} style={styles.left} />
      <IconCard icon={rightIcon} colorPair={momentColors.trip} style={styles.right} />
      <IconCard icon={centerIcon} colorPair={momentColors.dinner} style={styles.center} />
    </View>
  );
}

interface IconCardProps {
  icon: IconName;
  colorPair: ColorPair;
  style: StyleProp<ViewStyle>;
}

function IconCard({ icon, colorPair, style }: IconCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, style]}>
      <View style={[styles.picture, { backgroundColor: colorPair.tint }]}>
        <Icon name={icon} size={38} color={colorPair.foreground} />
      </View>
      <View style={[styles.captionLine, { backgroundColor: colors.border }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 268, height: 160, alignSelf: 'center' },
  card: { position: 'absolute', width: 98, height: 126, gap: 10, padding: SPACING.sm, borderRadius: RADIUS.control },
  left: { left: 12, top: 22, transform: [{ rotate: '-12deg' }] },
  right: { right: 12, top: 18, transform: [{ rotate: '11deg' }] },
  center: { left: 85, top: 0, transform: [{ rotate: '-1deg' }] },
  picture: { height: 86, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.small },
  captionLine: { width: 52, height: 6, borderRadius: 3 },
});
