import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppLocked } from '../../contexts/AppLockContext';

/** Skips the intermediate values while the user types, and lets the screen reader finish echoing a tap. */
const ANNOUNCEMENT_DELAY_MS = 600;

/**
 * Makes a screen reader speak `message` when it appears or changes. `aria-live` cannot do this: VoiceOver has no
 * live regions, and on Android neither a `Text` nor a flattened `View` becomes one.
 */
export function useAnnouncement(message: string | undefined): void {
  const isAppLocked = useIsAppLocked();
  useEffect(() => {
    if (!message || isAppLocked) {
      return undefined;
    }
    const timeoutId = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [message, isAppLocked]);
}
