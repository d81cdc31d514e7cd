import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TmdbLogo } from '../components/film/TmdbLogo';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING } from '../theme/layout';

const TMDB_WEBSITE_URL = 'https://www.themoviedb.org';

/** TMDB's terms of use require this exact wording. */
const TMDB_NOTICE =
  'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.';

export function AttributionScreen(): ReactNode {
  const [openWebsite] = useAsyncAction('Couldn’t open the website', () => Linking.openURL(TMDB_WEBSITE_URL));
  return (
    <Screen title="Film database" exitButton="back">
      <ScrollContent>
        <Card style={styles.card}>
          <TmdbLogo />
          <AppText role="heading" variant="heading" isCentered>
            The Movie Database
          </AppText>
          <AppText color="textMuted" isCentered>
            {TMDB_NOTICE}
          </AppText>
          <Button label="Visit TMDB" icon="open-outline" variant="secondary" isCompact onPress={openWebsite} />
        </Card>
        <RowGroup>
          <ListRow
            icon="film-outline"
            title="Titles, years and posters"
            subtitle="They come from TMDB, a film database built by its community."
          />
          <ListRow
            icon="download-outline"
            title="Kept for offline"
            subtitle="A film you choose is saved on this phone with its poster."
          />
        </RowGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          Logo artwork from Simple Icons (CC0).
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
});
