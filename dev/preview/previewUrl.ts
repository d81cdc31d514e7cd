import type { JournalName } from '../journals/seedJournal';

const JOURNAL_PARAMETER = 'journal';
const FRAMED_PARAMETER = 'framed';
const JOURNAL_NAMES: JournalName[] = ['empty', 'sample', 'large'];

/** Reads `?journal=` and removes it from the address, so that a reload keeps later changes. */
export function takeJournalParameter(): JournalName | undefined {
  const url = new URL(location.href);
  const value = url.searchParams.get(JOURNAL_PARAMETER);
  url.searchParams.delete(JOURNAL_PARAMETER);
  history.replaceState(null, '', url);
  return JOURNAL_NAMES.find((journalName) => journalName === value);
}

export function buildFramedAppUrl(journalName: JournalName | undefined): string {
  return journalName ? `?${FRAMED_PARAMETER}&${JOURNAL_PARAMETER}=${journalName}` : `?${FRAMED_PARAMETER}`;
}

export function isFramedApp(): boolean {
  return new URLSearchParams(location.search).has(FRAMED_PARAMETER);
}
