import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPTION_SIZE, TITLE_SIZE } from '../../constants/storyFormat';
import type { TextBox } from '../../domain/textFitting';
import { REEL_COLORS } from '../../theme/posterThemes';
import type { PixelSize } from '../../types/adapters/media';
import type { ReelOverlay } from '../../types/reelOverlay';
import { CanvasText } from '../story/CanvasText';
import { CaptureCanvas } from '../story/CaptureCanvas';

const TITLE_BOX: TextBox = { width: 460, height: 150, minFontSize: 20, maxFontSize: 68 };
const PERIOD_BOX: TextBox = { width: 460, height: 30, minFontSize: 14, maxFontSize: 21 };
const HEADLINE_BOX: TextBox = { width: 460, height: 72, minFontSize: 18, maxFontSize: 32 };
const DETAIL_BOX: TextBox = { width: 460, height: 26, minFontSize: 14, maxFontSize: 18 };

export function getOverlaySize({ kind }: ReelOverlay): PixelSize {
  return kind === 'title' ? TITLE_SIZE : CAPTION_SIZE;
}

interface ReelOverlayCanvasProps {
  ref: Ref<View>;
  overlay: ReelOverlay;
  displayWidth: number;
}

export function ReelOverlayCanvas({ ref, overlay, displayWidth }: ReelOverlayCanvasProps): ReactNode {
  return (
    <CaptureCanvas ref={ref} pixelSize={getOverlaySize(overlay)} displayWidth={displayWidth}>
      <OverlayContent overlay={overlay} />
    </CaptureCanvas>
  );
}

function OverlayContent({ overlay }: { overlay: ReelOverlay }): ReactNode {
  const textProps = { color: REEL_COLORS.text, style: styles.text };
  switch (overlay.kind) {
    case 'scrim':
      return <LinearGradient colors={REEL_COLORS.scrim} style={styles.scrim} />;
    case 'title':
      return (
        <LinearGradient colors={REEL_COLORS.scrim} start={{ x: 0, y: 1 }} end={{ x: 0, y: 0 }} style={styles.title}>
          <CanvasText {...textProps} text={overlay.title} box={TITLE_BOX} font="serif" />
          {overlay.period !== undefined && (
            <CanvasText {...textProps} text={overlay.period} box={PERIOD_BOX} font="semibold" />
          )}
        </LinearGradient>
      );
    case 'caption':
      return (
        <View style={styles.caption}>
          <CanvasText {...textProps} text={overlay.placeName || overlay.date} box={HEADLINE_BOX} font="serif" />
          {Boolean(overlay.placeName) && (
            <CanvasText {...textProps} text={overlay.date} box={DETAIL_BOX} font="semibold" />
          )}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  title: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingBottom: 100 },
  // The padding keeps the text above the reply field that story viewers draw at the bottom.
  caption: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4, paddingBottom: 104 },
  text: {
    textShadowColor: REEL_COLORS.textShadow,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});
