import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TITLE_CARD_GRADIENT } from '../../theme/filmColors';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../common/AppText';

export const POSTER_FRAME = { width: 56, height: 84, borderRadius: 6 } as const;

/** The longest title that fits one line of the title card at its larger font size. */
const MAX_SHORT_TITLE_LENGTH = 6;

interface FilmPosterProps {
  title: string;
  uri: string | undefined;
}

/** Shows a title card when there is no `uri` or the image fails to load. */
export function FilmPoster({ title, uri }: FilmPosterProps): ReactNode {
  const { colors } = useTheme();
  // The failure is tied to its URI, because a list recycles this component for other films.
  const [failedUri, setFailedUri] = useState<string>();

  if (uri === undefined || uri === failedUri) {
    return <TitleCard title={title} />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.border }]}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        // A disk cache would keep a record of every search.
        cachePolicy="memory"
        accessibilityLabel={`Poster of ${title}`}
        onError={() => setFailedUri(uri)}
        style={styles.image}
      />
    </View>
  );
}

function TitleCard({ title }: { title: string }): ReactNode {
  return (
    <View aria-hidden>
      <LinearGradient colors={TITLE_CARD_GRADIENT} style={[styles.frame, styles.titleCard]}>
        <AppText
          color="onMedia"
          isCentered
          numberOfLines={6}
          allowFontScaling={false}
          style={title.length <= MAX_SHORT_TITLE_LENGTH ? styles.shortTitle : styles.longTitle}
        >
          {title}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...POSTER_FRAME, overflow: 'hidden' },
  image: { flex: 1 },
  titleCard: { justifyContent: 'center', padding: 3 },
  shortTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 13, lineHeight: 17 },
  longTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 8.5, lineHeight: 12 },
});
