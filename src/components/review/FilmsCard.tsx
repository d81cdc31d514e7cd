import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { useMedia } from '../../contexts/MediaContext';
import type { WatchedFilm } from '../../domain/review/yearReview';
import { getCalendarDate } from '../../domain/time/timestamps';
import { formatCount } from '../../domain/wording';
import { FilmPoster } from '../film/FilmPoster';
import { ReviewCard } from './ReviewCard';
import { TileList } from './TileList';

interface FilmsCardProps {
  films: readonly WatchedFilm[];
  onOpenMoment: (momentId: string) => void;
}

export function FilmsCard({ films, onOpenMoment }: FilmsCardProps): ReactNode {
  const locale = useLocale();
  const { getMediaUri } = useMedia();
  if (films.length === 0) {
    return null;
  }
  const tiles = films.map(({ film: { title, posterLocalUri }, latestMoment }) => ({
    id: latestMoment.id,
    label: `${title}, watched on ${locale.formatDateWithoutYear(getCalendarDate(latestMoment.startAt), 'longMonthDay')}`,
    image: <FilmPoster title={title} uri={posterLocalUri && getMediaUri(posterLocalUri)} />,
    title,
  }));
  return (
    <ReviewCard title="Films watched" summary={`The lights went down for ${formatCount(films.length, 'film')}.`}>
      <TileList tiles={tiles} onPress={onOpenMoment} />
    </ReviewCard>
  );
}
