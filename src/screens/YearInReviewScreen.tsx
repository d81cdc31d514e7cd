import { Fragment, useState, type ReactNode } from 'react';

import { ActionBar } from '../components/common/ActionBar';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { YearChips } from '../components/common/YearChips';
import { FilmsCard } from '../components/review/FilmsCard';
import { MonthChartCard } from '../components/review/MonthChartCard';
import { MoodGridCard } from '../components/review/MoodGridCard';
import { NewFriendsCard } from '../components/review/NewFriendsCard';
import { ReviewCover } from '../components/review/ReviewCover';
import { TopPeopleCard } from '../components/review/TopPeopleCard';
import { TopPlacesCard } from '../components/review/TopPlacesCard';
import { TypeChartCard } from '../components/review/TypeChartCard';
import { MIN_REEL_PHOTO_COUNT } from '../constants/limits';
import { useNow } from '../contexts/ClockContext';
import { chooseDefaultYear } from '../domain/moment/yearCounts';
import { buildYearReview, countStartedMomentsByYear, findYearReel } from '../domain/review/yearReview';
import { useJournal } from '../hooks/useJournal';
import type { ScreenProps } from '../types/navigation';

const MIN_MOMENT_COUNT = 1;

export function YearInReviewScreen({ navigation }: ScreenProps<'YearInReview'>): ReactNode {
  const journal = useJournal();
  const now = useNow();
  const [selectedYear, setSelectedYear] = useState<number>();
  const yearCounts = countStartedMomentsByYear(journal.months, now);
  const year = selectedYear ?? chooseDefaultYear(yearCounts, MIN_MOMENT_COUNT, now);
  const years = yearCounts.map((yearCount) => yearCount.year);
  const hasOtherYears = years.some((otherYear) => otherYear !== year);
  const review = buildYearReview(journal, year, now);
  const reel = findYearReel(journal.reels, year);
  const canCreateReel = review.photoCount >= MIN_REEL_PHOTO_COUNT;

  const openPerson = (personId: string): void => navigation.navigate('PersonProfile', { personId });
  const openMoment = (momentId: string): void => navigation.navigate('MomentDetail', { momentId });
  const searchPlace = (query: string): void => navigation.navigate('Search', { query, year });
  const createReel = (): void => navigation.navigate('ReelCreate', { scope: 'year', scopeRef: String(year) });

  return (
    <Screen title="Year in review" exitButton="back">
      <ScrollContent>
        {hasOtherYears && <YearChips years={years} selectedYear={year} onChange={setSelectedYear} />}
        {review.momentCount === 0 ? (
          <EmptyState
            icons={['people', 'sparkles', 'calendar']}
            title="Your year starts here"
            message="Log a moment and watch your days, people and places fill this page."
          >
            <Button label="Log a moment" onPress={() => navigation.navigate('MomentEdit', {})} />
          </EmptyState>
        ) : (
          <Fragment key={year}>
            <ReviewCover year={year} review={review} />
            <MoodGridCard months={review.months} onOpenDay={(date) => navigation.navigate('Day', { date })} />
            <TopPeopleCard people={review.people} onOpenPerson={openPerson} />
            <TypeChartCard types={review.types} />
            <MonthChartCard months={review.months} />
            <TopPlacesCard places={review.places} onOpenPlace={searchPlace} />
            <FilmsCard films={review.films} onOpenMoment={openMoment} />
            <NewFriendsCard newFriends={review.newFriends} onOpenPerson={openPerson} />
            {!canCreateReel && (
              <AppText variant="label" color="textMuted" isCentered>
                With {MIN_REEL_PHOTO_COUNT} photos or more, you can turn {year} into a reel.
              </AppText>
            )}
          </Fragment>
        )}
      </ScrollContent>
      {canCreateReel && (
        <ActionBar>
          <Button
            label={reel ? 'New reel' : `Make your ${year} reel`}
            icon={reel ? 'add' : 'play-circle-outline'}
            variant={reel ? 'secondary' : 'primary'}
            onPress={createReel}
          />
          {reel && (
            <Button
              label="Watch reel"
              icon="play"
              onPress={() => navigation.navigate('ReelDetail', { reelId: reel.id })}
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}
