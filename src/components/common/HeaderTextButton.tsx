import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { AppText } from './AppText';
import { HEADER_FONT_SCALE } from './TopBar';
import { Touchable } from './Touchable';

interface HeaderTextButtonProps {
  label: string;
  onPress: () => void;
}

export function HeaderTextButton({ label, onPress }: HeaderTextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 10 },
});
