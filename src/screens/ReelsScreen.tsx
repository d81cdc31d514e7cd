import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { HubBar } from '../components/common/HubBar';
import { ListHeading } from '../components/common/ListHeading';
import { Screen } from '../components/common/Screen';
import { ScreenList } from '../components/common/ScreenList';
import { ScrollContent } from '../components/common/ScrollContent';
import { PosterCard } from '../components/poster/PosterCard';
import { ReelCard } from '../components/reel/ReelCard';
import { findCoverPhoto } from '../domain/reel/reelScopes';
import { countVideoPhotos, getReelTitle } from '../domain/reel/reelWording';
import { useJournal } from '../hooks/useJournal';
import { SPACING } from '../theme/layout';
import type { Reel, StoryPoster } from '../types/entities';
import type { ScreenProps } from '../types/navigation';

const COLUMN_COUNT = 2;
const CELL_PADDING = 6;

type GridItem =
  | { kind: 'reel'; id: string; reel: Reel }
  | { kind: 'heading'; id: string }
  | { kind: 'poster'; id: string; poster: StoryPoster };

/** Records are stored oldest first, and listed newest first. */
function listGridItems(reels: readonly Reel[], posters: readonly StoryPoster[]): GridItem[] {
  const reelItems = reels.map((reel): GridItem => ({ kind: 'reel', id: reel.id, reel })).reverse();
  const posterItems = posters.map((poster): GridItem => ({ kind: 'poster', id: poster.id, poster })).reverse();
  return posters.length === 0 ? reelItems : [...reelItems, { kind: 'heading', id: 'posters' }, ...posterItems];
}

export function ReelsScreen({ navigation }: ScreenProps<'Reels'>): ReactNode {
  const { months, people, reels, storyPosters } = useJournal();
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const items = listGridItems(reels, storyPosters);
  const openReelForm = (): void => navigation.navigate('ReelCreate', {});

  function renderGridItem(item: GridItem): ReactElement {
    switch (item.kind) {
      case 'reel':
        return (
          <ReelCard
            title={getReelTitle(item.reel, people)}
            photoCount={countVideoPhotos(item.reel)}
            coverPhoto={findCoverPhoto(months, item.reel)}
            onPress={() => navigation.navigate('ReelDetail', { reelId: item.id })}
          />
        );
      case 'heading':
        return <ListHeading title="Story posters" />;
      case 'poster':
        return (
          <PosterCard poster={item.poster} onPress={() => navigation.navigate('PosterDetail', { posterId: item.id })} />
        );
    }
  }

  return (
    <Screen title="Reels">
      {items.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icons={['images', 'play', 'heart']}
            title="No reels yet"
            message="Turn your photos into a short film of a friend, a few weeks or a year."
          >
            <Button label="New reel" onPress={openReelForm} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ScreenList
          ref={listRef}
          data={items}
          numColumns={COLUMN_COUNT}
          horizontalPadding={SPACING.gutter - CELL_PADDING}
          keyExtractor={({ kind, id }) => `${kind}/${id}`}
          getItemType={({ kind }) => kind}
          overrideItemLayout={(layout, { kind }) => {
            layout.span = kind === 'heading' ? COLUMN_COUNT : 1;
          }}
          ListHeaderComponent={<Button variant="secondary" icon="add" label="New reel" onPress={openReelForm} />}
          ListHeaderComponentStyle={styles.cell}
          renderItem={({ item }) => <View style={styles.cell}>{renderGridItem(item)}</View>}
        />
      )}
      <HubBar onScrollToTop={() => listRef.current?.scrollToTop({ animated: true })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
});
