import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { HubRouteName, Navigation } from '../../types/navigation';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HUB_BUTTONS: { routeName: HubRouteName; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'Timeline', icon: 'calendar-clear-outline', selectedIcon: 'calendar-clear' },
  { routeName: 'People', icon: 'people-outline', selectedIcon: 'people' },
  { routeName: 'Reels', icon: 'play-circle-outline', selectedIcon: 'play-circle' },
  { routeName: 'Profile', icon: 'person-circle-outline', selectedIcon: 'person-circle' },
];

interface HubBarProps {
  /** Called when the selected button is pressed. */
  onScrollToTop: () => void;
}

/** The four bottom buttons. Each one replaces the root screen. */
export function HubBar({ onScrollToTop }: HubBarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<Navigation>();
  const currentRoute = useRoute();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="tablist" style={[styles.bar, colorStyle, { paddingBottom: insets.bottom }]}>
      {HUB_BUTTONS.map(({ routeName, icon, selectedIcon }) => {
        const isSelected = routeName === currentRoute.name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={routeName}
            aria-selected={isSelected}
            onPress={isSelected ? onScrollToTop : () => navigation.replace(routeName)}
            style={styles.button}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.accentTint : colors.surface }]}>
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={colors[color]} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {routeName}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.md, borderTopWidth: 1 },
  button: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: SPACING.sm },
  indicator: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
