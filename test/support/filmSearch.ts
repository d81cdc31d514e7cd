import { advanceTime, enterText, pressButton, pressControl } from './renderApp';

/** Opens Film Search from a new movie night. The journal must have no moments. */
export async function openFilmSearch(): Promise<void> {
  await pressButton('Log your first');
  await pressControl('radio', 'Movie night');
  await pressButton('Find film');
}

/** Types `query` and lets the debounce delay pass. */
export async function searchForFilm(query: string): Promise<void> {
  await enterText('Film title', query);
  await advanceTime(400);
}
