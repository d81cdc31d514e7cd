import type { Person, Photo } from '../../types/entities';
import type { Journal, MomentDetails } from '../../types/journal';
import type { YearMonth, Timestamp } from '../../types/time';
import type { Checkpoint } from '../batches';
import { getMomentDetails } from '../moment/momentQueries';
import { MOMENT_TYPE_TITLES, MOOD_LABELS } from '../moment/momentWording';
import { formatBirthday } from '../person/personWording';
import { getYear } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate, getClockTime } from '../time/timestamps';
import { joinDetails } from '../wording';
import { escapeHtml, renderPage, renderParagraph } from './htmlLayout';

const INDEX_FILE_NAME = 'index.html';

interface HtmlPage {
  fileName: string;
  html: string;
}

/** Returns an index page that lists the people, and one page for each year that has moments. */
export async function buildHtmlPages(
  journal: Journal,
  formatter: DateFormatter,
  checkpoint: Checkpoint,
): Promise<HtmlPage[]> {
  const yearMonths = Object.keys(journal.months).sort();
  const years = [...new Set(yearMonths.map(getYear))];
  const yearLinks = years.map((year) => `<a href="${year}.html">${year}</a>`);
  const navigation = `<nav><a href="${INDEX_FILE_NAME}">People</a>${yearLinks.join('')}</nav>`;

  const people = journal.people.map((person) => renderPerson(person, formatter));
  const indexHtml = renderPage('Your journal', [navigation, '<h2>People</h2>', ...people].join('\n'));
  const pages = [{ fileName: INDEX_FILE_NAME, html: indexHtml }];
  for (const year of years) {
    const months: string[] = [];
    for (const yearMonth of yearMonths.filter((key) => getYear(key) === year)) {
      await checkpoint();
      months.push(renderMonth(journal, yearMonth, formatter));
    }
    pages.push({ fileName: `${year}.html`, html: renderPage(String(year), [navigation, ...months].join('\n')) });
  }
  return pages;
}

function renderPerson({ name, nickname, birthday, notes }: Person, formatter: DateFormatter): string {
  return renderArticle(name, [
    renderParagraph('details', joinDetails(nickname, birthday && `Birthday: ${formatBirthday(birthday, formatter)}`)),
    renderParagraph('note', notes),
  ]);
}

function renderMonth(journal: Journal, yearMonth: YearMonth, formatter: DateFormatter): string {
  const monthName = formatter.formatDateWithoutYear(`${yearMonth}-01`, 'longMonth');
  const moments = [...(journal.months[yearMonth]?.moments ?? [])].reverse();
  const articles = moments.map((moment) => renderMoment(getMomentDetails(journal, moment), formatter));
  return [`<h2>${escapeHtml(monthName)}</h2>`, ...articles].join('\n');
}

function renderMoment({ moment, people, photos, film }: MomentDetails, formatter: DateFormatter): string {
  const { type, startAt, endAt, placeName, mood, note } = moment;
  const period = (endAt ? [startAt, endAt] : [startAt]).map((time) => formatTimestamp(time, formatter)).join(' – ');
  const names = people.map((person) => person.name).join(', ');
  return renderArticle(joinDetails(MOMENT_TYPE_TITLES[type], placeName), [
    renderParagraph('details', joinDetails(period, mood && `Mood: ${MOOD_LABELS[mood]}`)),
    renderParagraph('details', names && `With ${names}`),
    renderParagraph('details', film && joinDetails(`Film: ${film.title}`, film.year?.toString())),
    renderParagraph('note', note),
    photos.length > 0 ? `<div class="photos">${photos.map(renderPhoto).join('')}</div>` : '',
  ]);
}

function renderPhoto(photo: Photo, photoIndex: number): string {
  const url = escapeHtml(photo.localUri);
  return `<a href="${url}"><img src="${url}" alt="Photo ${photoIndex + 1}" loading="lazy"></a>`;
}

function renderArticle(title: string, partsHtml: readonly string[]): string {
  return `<article><h3 dir="auto">${escapeHtml(title)}</h3>${partsHtml.join('')}</article>`;
}

function formatTimestamp(timestamp: Timestamp, formatter: DateFormatter): string {
  const date = formatter.formatDateWithoutYear(getCalendarDate(timestamp), 'long');
  return `${date}, ${formatter.formatTime(getClockTime(timestamp))}`;
}
