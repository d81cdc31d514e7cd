import type { Person } from '../../types/entities';
import type { MomentDetails } from '../../types/journal';
import { formatMomentTitle } from '../moment/momentWording';
import { formatPeople } from '../person/personNames';
import { joinDetails } from '../wording';
import { getSearchableTypeTitle } from './search';
import { buildExcerpt, containsAnyTerm } from './textHighlights';

interface ResultWording {
  title: string;
  subtitle: string;
}

/** Returns the two texts of a result row. Between them they show each field that one of `terms` matched. */
export function formatSearchResult(details: MomentDetails, terms: readonly string[]): ResultWording {
  const title = formatResultTitle(details, terms);
  // The title has only short names, so a match on a surname needs the full name.
  const remainingTerms = terms.filter((term) => !containsAnyTerm(title, [term]));
  const fullNames = details.people.map(({ name }) => name).filter((name) => containsAnyTerm(name, remainingTerms));
  return { title, subtitle: joinDetails(...fullNames, formatResultDetails(details, terms)) };
}

/** Returns "Priya Nair · Pri". */
export function formatNameAndNickname({ name, nickname }: Person): string {
  return joinDetails(name, nickname);
}

/** Names the matching people first, because a long list ends in "and 3 more". */
function formatResultTitle(details: MomentDetails, terms: readonly string[]): string {
  const { moment, people, allPeople } = details;
  const matchingPeople = people.filter((person) => containsAnyTerm(formatNameAndNickname(person), terms));
  const orderedPeople = [...new Set([...matchingPeople, ...people])];
  const isTypeShown = people.length === 0 || containsAnyTerm(getSearchableTypeTitle(moment.type), terms);
  return isTypeShown
    ? formatMomentTitle({ ...details, people: orderedPeople })
    : formatPeople(orderedPeople, allPeople);
}

/** Returns those of the film, place and note that match, or else the first one that the moment has. */
function formatResultDetails({ moment, film }: MomentDetails, terms: readonly string[]): string | undefined {
  const excerpt = moment.note && buildExcerpt(moment.note, terms);
  const texts = [film?.title, moment.placeName, excerpt].filter((text) => text !== undefined);
  const matchingTexts = texts.filter((text) => containsAnyTerm(text, terms));
  return matchingTexts.length > 0 ? joinDetails(...matchingTexts) : texts[0];
}
