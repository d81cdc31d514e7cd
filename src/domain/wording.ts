/** Returns "1 moment" or "3 moments". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "today", "yesterday", "3 days ago", "tomorrow" or "in 3 days". A past day has a negative `dayOffset`. */
export function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) {
    return 'today';
  }
  if (dayOffset < 0) {
    return dayOffset === -1 ? 'yesterday' : `${-dayOffset} days ago`;
  }
  return dayOffset === 1 ? 'tomorrow' : `in ${dayOffset} days`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
