import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { HeaderArtwork } from './HeaderArtwork';
import { HeaderTextButton } from './HeaderTextButton';
import { IconButton } from './IconButton';
import { TopBar } from './TopBar';

/** Before iOS 26, the status bar above a sheet has a black background in both themes. */
const HAS_BLACK_SHEET_BACKDROP = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 26;

type ExitButtonKind = 'back' | 'close' | 'cancel';

interface ScreenProps {
  title?: string;
  /** `back` on a pushed screen, `cancel` on a modal form and `close` on any other modal. */
  exitButton?: ExitButtonKind;
  /** The header's leading content on a screen without `exitButton`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasArtwork?: boolean;
  /** A `ScrollContent` or `ScreenList`, optionally followed by an `ActionBar` or `HubBar`. */
  children?: ReactNode;
}

/** Owns the background, the top safe area and the header. */
export function Screen({ title, exitButton, leading, trailing, hasArtwork, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // iOS presents a modal as a sheet that already starts below the status bar.
  const isSheet = Platform.OS === 'ios' && (exitButton === 'close' || exitButton === 'cancel');
  const topInset = isSheet ? 0 : insets.top;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: topInset }]}>
      {isSheet && HAS_BLACK_SHEET_BACKDROP && <StatusBar style="light" />}
      {hasArtwork && <HeaderArtwork topInset={topInset} />}
      <TopBar
        title={title}
        leading={exitButton ? <ExitButton kind={exitButton} /> : leading}
        trailing={trailing}
        hasNarrowSides={exitButton !== 'cancel'}
      />
      {children}
    </View>
  );
}

function ExitButton({ kind }: { kind: ExitButtonKind }): ReactNode {
  const { goBack } = useNavigation();
  switch (kind) {
    case 'back':
      return <IconButton icon="chevron-back" label="Back" onPress={goBack} />;
    case 'close':
      return <IconButton icon="close" label="Close" onPress={goBack} />;
    case 'cancel':
      return <HeaderTextButton label="Cancel" onPress={goBack} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
