import { createFakeFilmSource } from '../../dev/fakes/fakeFilmSource';
import { searchFilms, storeSearchResult, storeTypedFilm } from '../../src/services/films';
import { buildFilm } from '../support/builders';
import { createTestDependencies, readStoredJournal } from '../support/device';

const ALIEN = { id: '348', title: 'Alien', year: 1979, posterUrl: `data:image/jpeg;base64,${btoa('poster bytes')}` };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
});

describe('searchFilms', () => {
  it.each([
    { elapsedMs: 7999, isAborted: false },
    { elapsedMs: 8000, isAborted: true },
  ])('has aborted a hanging request after $elapsedMs ms: $isAborted', async ({ elapsedMs, isAborted }) => {
    const filmSource = createFakeFilmSource();
    filmSource.mode = 'timeout';
    const searchSpy = jest.spyOn(filmSource, 'search');

    void searchFilms(filmSource, 'Alien', new AbortController().signal);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(searchSpy.mock.lastCall?.[1].aborted).toBe(isAborted);
  });
});

describe('storeSearchResult', () => {
  it('stores the film', async () => {
    const dependencies = await createTestDependencies();

    await storeSearchResult(dependencies, ALIEN);

    expect((await readStoredJournal(dependencies)).films).toEqual([
      {
        id: '348',
        title: 'Alien',
        year: 1979,
        posterLocalUri: 'film-posters/id-1.jpg',
        fetchedAt: '2027-01-09T12:00:00Z',
      },
    ]);
  });

  it('writes the poster into the media directory', async () => {
    const dependencies = await createTestDependencies();

    await storeSearchResult(dependencies, ALIEN);

    expect(await dependencies.files.readText('data/media/film-posters/id-1.jpg')).toBe('poster bytes');
  });

  it('reuses a stored film by id without a request', async () => {
    const storedFilm = buildFilm({ id: '348', posterLocalUri: 'film-posters/stored.jpg' });
    const dependencies = await createTestDependencies({ films: [storedFilm] });
    const fetchPosterSpy = jest.spyOn(dependencies.filmSource, 'fetchPoster');

    expect(await storeSearchResult(dependencies, ALIEN)).toEqual(storedFilm);
    expect(fetchPosterSpy).not.toHaveBeenCalled();
  });

  it('downloads the poster of a stored film that has none', async () => {
    const dependencies = await createTestDependencies({ films: [buildFilm({ id: '348' })] });

    await storeSearchResult(dependencies, ALIEN);

    expect((await readStoredJournal(dependencies)).films).toMatchObject([{ posterLocalUri: 'film-posters/id-2.jpg' }]);
  });

  it.each(['offline', 'refused', 'timeout'] as const)('stores the film without a poster in %s mode', async (mode) => {
    const dependencies = await createTestDependencies();
    dependencies.filmSource.mode = mode;

    const film = storeSearchResult(dependencies, ALIEN);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await film).toMatchObject({ title: 'Alien', posterLocalUri: undefined });
  });

  it('stores the film without a poster when the file cannot be written', async () => {
    const dependencies = await createTestDependencies();
    jest.spyOn(dependencies.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    expect(await storeSearchResult(dependencies, ALIEN)).toMatchObject({ title: 'Alien', posterLocalUri: undefined });
  });

  it('deletes the poster when the commit fails', async () => {
    const dependencies = await createTestDependencies();
    jest.spyOn(dependencies.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(storeSearchResult(dependencies, ALIEN)).rejects.toThrow('SQLITE_FULL');

    expect(await dependencies.files.listFiles('data')).toEqual([]);
  });

  it('ends a title over 200 characters with an ellipsis', async () => {
    const dependencies = await createTestDependencies();

    const film = await storeSearchResult(dependencies, { id: '1', title: 'a'.repeat(201) });

    expect(film.title).toBe(`${'a'.repeat(199)}…`);
  });
});

describe('storeTypedFilm', () => {
  it('stores the trimmed title under a generated id', async () => {
    const dependencies = await createTestDependencies();

    await storeTypedFilm(dependencies, ' Home movies ');

    expect((await readStoredJournal(dependencies)).films).toEqual([
      { id: 'id-1', title: 'Home movies', fetchedAt: '2027-01-09T12:00:00Z' },
    ]);
  });

  it('reuses a film that was typed before', async () => {
    const dependencies = await createTestDependencies({ films: [buildFilm({ id: 'typed', year: undefined })] });

    expect(await storeTypedFilm(dependencies, 'Alien ')).toMatchObject({ id: 'typed' });
  });

  it('does not reuse a downloaded film of the same title', async () => {
    const dependencies = await createTestDependencies({ films: [buildFilm({ title: 'Dune', year: 1984 })] });

    await storeTypedFilm(dependencies, 'Dune');

    expect((await readStoredJournal(dependencies)).films.map((film) => film.year)).toEqual([1984, undefined]);
  });

  it('rejects a blank title', async () => {
    await expect(storeTypedFilm(await createTestDependencies(), '  ')).rejects.toThrow('Add a title');
  });
});
