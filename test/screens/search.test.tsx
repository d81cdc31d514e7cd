import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { INDEX_BATCH_SIZE } from '../../src/domain/search/search';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { buildMoment, buildPerson, type JournalContent } from '../support/builders';
import { advanceTime, enterText, launchApp, pressButton, pressControl } from '../support/renderApp';

const QUERY_LABEL = 'Search your journal';
const DINNER_LABEL = 'Dinner with Zoë, The best ramen in town, January 8, 2027';
const COFFEE_LABEL = 'Coffee with Inês, Café Graça, March 3, 2025';

const sampleContent = {
  people: [
    buildPerson({ id: 'zoe', name: 'Zoë' }),
    buildPerson({ id: 'ines', name: 'Inês' }),
    buildPerson({ id: 'lucja', name: 'Łucja' }),
  ],
  moments: [
    buildMoment({ personIds: ['zoe'], mood: 5, note: 'The best ramen in town' }),
    buildMoment({
      type: 'coffee',
      startAt: '2025-03-03T10:00:00Z',
      personIds: ['ines'],
      mood: 3,
      placeName: 'Café Graça',
    }),
  ],
};

async function openSearch(content: JournalContent = sampleContent) {
  await launchApp(content);
  await pressButton('Search');
}

async function selectFilter(filterName: string, optionName: string) {
  await pressButton(`${filterName} filter`);
  await pressControl('checkbox', optionName);
  await pressButton('Done');
}

function listResultLabels() {
  return screen.queryAllByRole('button', { name: / \d+, 20\d\d/ }).map((row) => row.props.accessibilityLabel);
}

describe('Search', () => {
  it('lists the matching moments with their year', async () => {
    await openSearch();

    await enterText(QUERY_LABEL, 'RAMEN');

    expect(listResultLabels()).toEqual([DINNER_LABEL]);
  });

  it('announces only the result of the finished query to a screen reader', async () => {
    await openSearch();
    const announceSpy = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterText(QUERY_LABEL, 'ra');
    await enterText(QUERY_LABEL, 'ramen');
    await advanceTime(600);

    expect(announceSpy.mock.calls).toEqual([['1 moment']]);
  });

  it('drops the filter of a person who is deleted', async () => {
    await openSearch();
    await selectFilter('Person', 'Zoë');
    await pressButton(DINNER_LABEL);
    await pressButton('Zoë');
    await pressButton('Edit');
    await pressButton('Delete person');
    await pressButton('Back');

    await enterText(QUERY_LABEL, 'graca');

    expect(listResultLabels()).toEqual([COFFEE_LABEL]);
  });

  it('highlights the match as it was written', async () => {
    await openSearch();

    await enterText(QUERY_LABEL, 'graca');

    expect(screen.getByText('Graça')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  });

  it('suggests recent places before anything is typed', async () => {
    await openSearch();

    await pressButton('Search for Café Graça');

    expect(listResultLabels()).toEqual([COFFEE_LABEL]);
  });

  it('leads to the profile of a person without moments', async () => {
    await openSearch();

    await enterText(QUERY_LABEL, 'lucja');
    await pressButton(/^Łucja/);

    expect(screen.getByRole('heading', { name: 'Łucja' })).toBeOnTheScreen();
  });

  it('shows an edit to a result after returning from it', async () => {
    await openSearch();
    await enterText(QUERY_LABEL, 'ramen');
    await pressButton(DINNER_LABEL);

    await pressButton('Edit');
    await enterText('Note', 'Cold ramen');
    await pressButton('Save');
    await pressButton('Back');

    expect(listResultLabels()).toEqual(['Dinner with Zoë, Cold ramen, January 8, 2027']);
  });

  it('says so when nothing matches', async () => {
    await openSearch();

    await enterText(QUERY_LABEL, 'sushi');

    expect(screen.getByRole('heading', { name: 'No moments found' })).toBeOnTheScreen();
  });
});

describe('Search filters', () => {
  it.each([
    ['Type', 'Coffee'],
    ['Person', 'Inês'],
    ['Mood', 'Okay'],
    ['Year', '2025'],
  ])('filter by %s without a query', async (filterName, optionName) => {
    await openSearch();

    await selectFilter(filterName, optionName);

    expect(listResultLabels()).toEqual([COFFEE_LABEL]);
  });

  it('can be cleared while the query stays', async () => {
    await openSearch();
    await enterText(QUERY_LABEL, 'ramen');
    await selectFilter('Year', '2025');

    await pressButton('Clear filters');

    expect(listResultLabels()).toEqual([DINNER_LABEL]);
  });
});

describe('Search while the index is incomplete', () => {
  async function searchBeforeTimersRun() {
    const recentMoments = Array.from({ length: INDEX_BATCH_SIZE }, () => buildMoment());
    await launchApp({ ...sampleContent, moments: [...sampleContent.moments, ...recentMoments] });
    fireEvent.press(screen.getByRole('button', { name: 'Search' }));
    fireEvent.changeText(screen.getByLabelText(QUERY_LABEL), 'graca');
  }

  it('shows progress instead of "No moments found"', async () => {
    await searchBeforeTimersRun();

    expect(screen.getByRole('heading', { name: 'Searching…' })).toBeOnTheScreen();
  });

  it('adds the older results without another keystroke', async () => {
    await searchBeforeTimersRun();

    await advanceTime();

    expect(listResultLabels()).toEqual([COFFEE_LABEL]);
  });
});
