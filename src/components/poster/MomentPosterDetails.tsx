import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MomentPosterContent } from '../../domain/poster/posterContent';
import type { TextBox } from '../../domain/textFitting';
import { joinDetails } from '../../domain/wording';
import type { PosterTheme } from '../../theme/posterThemes';
import { Icon } from '../common/Icon';
import { CanvasText } from '../story/CanvasText';

const SUMMARY_BOX: TextBox = { width: 440, height: 54, minFontSize: 14, maxFontSize: 22 };
const NOTE_BOX: TextBox = { width: 440, height: 88, minFontSize: 17, maxFontSize: 26 };

interface MomentPosterDetailsProps {
  content: MomentPosterContent;
  theme: PosterTheme;
}

export function MomentPosterDetails({ content, theme }: MomentPosterDetailsProps): ReactNode {
  const { note, filmTitle, placeName } = content;
  const summary = joinDetails(filmTitle, placeName);
  return (
    <View style={styles.details}>
      {note ? <CanvasText text={note} box={NOTE_BOX} font="serif" color={theme.text} /> : null}
      {summary !== '' && (
        <View style={styles.summary}>
          <Icon name={filmTitle ? 'film' : 'location'} size={22} color={theme.accent} />
          <CanvasText text={summary} box={SUMMARY_BOX} font="regular" color={theme.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', alignItems: 'center', gap: 14 },
  summary: { alignSelf: 'stretch', alignItems: 'center', gap: 4 },
});
