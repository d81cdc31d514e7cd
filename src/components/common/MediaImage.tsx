import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from 'react-native-reanimated';
import { useMedia } from '../../contexts/MediaContext';
import { useTheme } from '../../contexts/ThemeContext';
import { TRANSITION_DURATION_MS } from '../../theme/layout';
import { Icon } from './Icon';

interface MediaImageProps {
  /** A path that a record stores, such as `Photo.localUri`. */
  mediaPath: string;
  contentFit?: ImageContentFit;
  /** Shown when the file is missing or unreadable. Defaults to a "Photo unavailable" placeholder. */
  fallback?: ReactNode;
  /** Fades the image in. Suits a full-size photo, which takes several frames to decode. */
  hasFade?: boolean;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control carries the label. */
export function MediaImage({
  mediaPath,
  contentFit = 'cover',
  fallback,
  hasFade,
  onError,
  style,
}: MediaImageProps): ReactNode {
  const uri = useMedia().getMediaUri(mediaPath);
  const isMotionReduced = useReducedMotion();
  // The failure is tied to its URI, because a list recycles this component for other images.
  const [failedUri, setFailedUri] = useState<string>();

  function handleError(): void {
    setFailedUri(uri);
    onError?.();
  }

  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        (fallback ?? <MissingPhoto />)
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The default policy would copy private photos into a disk cache that outlives them.
          cachePolicy="memory"
          contentFit={contentFit}
          transition={hasFade && !isMotionReduced ? TRANSITION_DURATION_MS : undefined}
          accessibilityLabel=""
          onError={handleError}
          style={styles.fill}
        />
      )}
    </View>
  );
}

function MissingPhoto(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Photo unavailable"
      style={[styles.fill, styles.centered, { backgroundColor: colors.border }]}
    >
      <Icon name="image-outline" size={24} color={colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
