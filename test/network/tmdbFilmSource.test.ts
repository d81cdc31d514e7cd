import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createTmdbFilmSource } from '../../src/adapters/tmdbFilmSource';
import { searchFilms, storeSearchResult } from '../../src/services/films';
import type { FilmSource } from '../../src/types/adapters/filmSource';
import { buildMoment, buildPerson } from '../support/builders';
import { createTestDependencies } from '../support/device';

const ALIEN = { id: 348, title: 'Alien', release_date: '1979-05-25', poster_path: '/alien.jpg', vote_count: 1 };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

let server: Server;
let origin: string;
let requests: IncomingMessage[];
let filmSource: FilmSource;

beforeEach(async () => {
  requests = [];
  server = createServer((request) => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  filmSource = createTmdbFilmSource({
    token: 'test-token',
    apiBaseUrl: `${origin}/3`,
    posterBaseUrl: `${origin}/w342`,
  });
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

function respondWith(status: number, contentType: string, body: string | Uint8Array) {
  server.on('request', (_request, response) => response.writeHead(status, { 'Content-Type': contentType }).end(body));
}

function respondWithMovies(results: object[]) {
  respondWith(200, 'application/json', JSON.stringify({ page: 1, results }));
}

function runSearch(query = 'Alien', signal = new AbortController().signal) {
  return searchFilms(filmSource, query, signal);
}

async function waitForPendingResponse(): Promise<ServerResponse> {
  const [, response] = await once(server, 'request');
  return response;
}

describe('search', () => {
  it('returns the id, title, year and poster URL of each film', async () => {
    respondWithMovies([ALIEN]);

    expect(await runSearch()).toEqual({
      status: 'success',
      results: [{ id: '348', title: 'Alien', year: 1979, posterUrl: `${origin}/w342/alien.jpg` }],
    });
  });

  it('returns no results for an empty page', async () => {
    respondWithMovies([]);

    expect(await runSearch()).toEqual({ status: 'success', results: [] });
  });

  it.each(['', undefined])('has no year when release_date is %p', async (releaseDate) => {
    respondWithMovies([{ ...ALIEN, release_date: releaseDate }]);

    expect(await runSearch()).toMatchObject({ results: [{ title: 'Alien', year: undefined }] });
  });

  it('has no poster URL when poster_path is null', async () => {
    respondWithMovies([{ ...ALIEN, poster_path: null }]);

    expect(await runSearch()).toMatchObject({ results: [{ title: 'Alien', posterUrl: undefined }] });
  });

  it.each([401, 429, 500])('reports HTTP %i as refused', async (status) => {
    respondWith(status, 'application/json', '{"success":false}');

    expect(await runSearch()).toEqual({ status: 'refused' });
  });

  it('reports HTML from a captive portal as offline', async () => {
    respondWith(200, 'text/html', '<h1>Sign in to Wi-Fi</h1>');

    expect(await runSearch()).toEqual({ status: 'offline' });
  });

  it('reports a dropped connection as offline', async () => {
    server.on('request', (request) => request.socket.destroy());

    expect(await runSearch()).toEqual({ status: 'offline' });
  });

  it('reports a server that hangs for 8 seconds as a timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const outcome = runSearch();
    await waitForPendingResponse();

    jest.advanceTimersByTime(8000);

    expect(await outcome).toEqual({ status: 'timeout' });
  });

  it('closes the connection when the signal aborts', async () => {
    const controller = new AbortController();
    void runSearch('Alien', controller.signal);
    const response = await waitForPendingResponse();

    controller.abort();

    await expect(once(response, 'close')).resolves.toEqual([]);
  });

  it.each(['Thelma & Louise', '#Alive', 'Romeo + Juliet?page=2', '千と千尋の神隠し'])(
    'sends %p as the only parameter',
    async (query) => {
      respondWithMovies([]);

      await runSearch(query);

      expect([...new URL(requests[0]?.url ?? '', origin).searchParams]).toEqual([['query', query]]);
    },
  );

  it('sends one GET request with the token as a bearer header', async () => {
    respondWithMovies([]);

    await runSearch();

    expect(requests.map(({ method, url, headers }) => [method, url, headers.authorization])).toEqual([
      ['GET', '/3/search/movie?query=Alien', 'Bearer test-token'],
    ]);
  });

  it('asks the HTTP client not to cache the search', async () => {
    respondWithMovies([]);

    await runSearch();

    expect(requests[0]?.headers['cache-control']).toBe('no-store');
  });
});

describe('fetchPoster', () => {
  it('returns the bytes of an image that arrives in several chunks', async () => {
    const imageBytes = Uint8Array.from({ length: 300_000 }, (_value, index) => index % 251);
    respondWith(200, 'image/jpeg', imageBytes);

    const posterBytes = await filmSource.fetchPoster(`${origin}/w342/alien.jpg`);

    expect(Buffer.compare(posterBytes, imageBytes)).toBe(0);
  });

  it('does not send the token to the image host', async () => {
    respondWith(200, 'image/jpeg', JPEG_BYTES);

    await filmSource.fetchPoster(`${origin}/w342/alien.jpg`);

    expect(requests[0]?.headers).not.toHaveProperty('authorization');
  });

  it('rejects an oversized poster', async () => {
    respondWith(200, 'image/jpeg', new Uint8Array(2_000_001));

    await expect(filmSource.fetchPoster(`${origin}/w342/alien.jpg`)).rejects.toThrow('exceeds 2000000 bytes');
  });

  it('rejects HTML from a captive portal', async () => {
    respondWith(200, 'text/html', '<h1>Sign in to Wi-Fi</h1>');

    await expect(filmSource.fetchPoster(`${origin}/w342/alien.jpg`)).rejects.toThrow('got Content-Type text/html');
  });

  it('rejects a missing poster', async () => {
    respondWith(404, 'text/plain', 'Not found');

    await expect(filmSource.fetchPoster(`${origin}/w342/alien.jpg`)).rejects.toThrow('HTTP status 404');
  });
});

it('sends nothing from the journal while a film is found and stored', async () => {
  const dependencies = await createTestDependencies({
    people: [buildPerson({ id: 'private-id', name: 'private-name' })],
    moments: [buildMoment({ note: 'private-note', placeName: 'private-place', personIds: ['private-id'] })],
  });
  respondWithMovies([ALIEN]);

  const results = await filmSource.search('Alien', new AbortController().signal);
  await Promise.all(results.map((result) => storeSearchResult({ ...dependencies, filmSource }, result)));

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'GET /3/search/movie?query=Alien',
    'GET /w342/alien.jpg',
  ]);
  expect(requests.flatMap((request) => request.rawHeaders).join()).not.toContain('private');
});
