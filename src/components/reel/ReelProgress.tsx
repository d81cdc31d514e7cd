import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Photo } from '../../types/entities';
import type { ReelOverlay } from '../../types/reelOverlay';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MediaImage } from '../common/MediaImage';
import { ProgressPanel } from '../common/ProgressPanel';
import { ScrollContent } from '../common/ScrollContent';
import { StoryFrame } from '../story/StoryFrame';
import { ReelOverlayCanvas } from './ReelOverlayCanvas';

interface ReelProgressProps {
  progress: number;
  coverPhoto: Photo | undefined;
  /** The overlay that is being captured. `overlayRef` receives its view. */
  overlay: ReelOverlay | undefined;
  overlayRef: Ref<View>;
  onCancel: () => void;
}

export function ReelProgress({ progress, coverPhoto, overlay, overlayRef, onCancel }: ReelProgressProps): ReactNode {
  const { colors } = useTheme();

  // iOS captures only a view that is in the window and not hidden, so the cover conceals the overlay instead.
  function renderCover(width: number): ReactNode {
    return (
      <View aria-hidden style={styles.fill}>
        {overlay && <ReelOverlayCanvas ref={overlayRef} overlay={overlay} displayWidth={width} />}
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.border }]}>
          {coverPhoto && <MediaImage mediaPath={coverPhoto.localUri} style={styles.fill} />}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollContent>
        <StoryFrame renderContent={renderCover} />
        <ProgressPanel label="Making your reel" progress={progress} />
        <AppText variant="caption" color="textMuted" isCentered>
          It’s made right here on your phone, so keep Fondly open.
        </AppText>
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
