import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { LockOverlay } from './LockOverlay';

interface LockScreenProps {
  /** When `false`, the screen only hides the journal from the app switcher. */
  requiresAuthentication: boolean;
  onUnlock: () => void;
}

export function LockScreen({ requiresAuthentication, onUnlock }: LockScreenProps): ReactNode {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // The keyboard stays above every overlay, and would type into the hidden form.
    if (requiresAuthentication) {
      Keyboard.dismiss();
    }
  }, [requiresAuthentication]);

  return (
    <LockOverlay>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Screen hasArtwork>
        <ScrollContent>
          <EmptyState
            icons={['book', 'lock-closed', 'heart']}
            title={requiresAuthentication ? 'Fondly is locked' : 'Fondly'}
            message="Your moments are just for you."
          />
        </ScrollContent>
        {requiresAuthentication && (
          <Button
            label="Unlock"
            icon="lock-open-outline"
            onPress={onUnlock}
            style={{ marginHorizontal: SPACING.gutter, marginBottom: insets.bottom + SPACING.xl }}
          />
        )}
      </Screen>
    </LockOverlay>
  );
}
