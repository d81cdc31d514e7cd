import * as z from 'zod';

import {
  FILM_REQUEST_TIMEOUT_MS,
  FilmRequestRefusedError,
  type FilmSearchResult,
  type FilmSource,
} from '../types/adapters/filmSource';

const API_BASE_URL = 'https://api.themoviedb.org/3';
const POSTER_BASE_URL = 'https://image.tmdb.org/t/p/w342';

/** A `w342` poster is tens of kilobytes. */
const MAX_POSTER_BYTE_COUNT = 2_000_000;

const movieSchema = z.object({
  id: z.int(),
  title: z.string(),
  release_date: z.string().nullish(),
  poster_path: z.string().nullish(),
});

const searchResponseSchema = z.object({ results: z.array(movieSchema) });

interface TmdbOptions {
  /** TMDB's "API Read Access Token". The 32-character API key is not a bearer token. */
  token: string;
  apiBaseUrl?: string;
  posterBaseUrl?: string;
}

/** The app's only network client. API reference: https://developer.themoviedb.org/reference/search-movie */
export function createTmdbFilmSource({
  token,
  apiBaseUrl = API_BASE_URL,
  posterBaseUrl = POSTER_BASE_URL,
}: TmdbOptions): FilmSource {
  return {
    async search(query, signal) {
      const url = `${apiBaseUrl}/search/movie?${new URLSearchParams({ query })}`;
      const response = await sendRequest(url, signal, { Accept: 'application/json', Authorization: `Bearer ${token}` });
      const { results } = searchResponseSchema.parse(await response.json());
      return results.map((movie) => toSearchResult(movie, posterBaseUrl));
    },

    async fetchPoster(url) {
      const response = await sendRequest(url, AbortSignal.timeout(FILM_REQUEST_TIMEOUT_MS));
      const contentType = response.headers.get('Content-Type');
      if (!response.body || !contentType?.startsWith('image/')) {
        throw new Error(`Poster response must be an image, got Content-Type ${contentType}`);
      }
      return readPosterBytes(response.body);
    },
  };
}

async function sendRequest(url: string, signal: AbortSignal, headers: Record<string, string> = {}): Promise<Response> {
  // By default Expo's fetch keeps cookies, and its native clients cache responses on disk.
  const response = await fetch(url, {
    signal,
    credentials: 'omit',
    headers: { ...headers, 'Cache-Control': 'no-store' },
  });
  if (!response.ok) {
    throw new FilmRequestRefusedError(response.status);
  }
  return response;
}

function toSearchResult(movie: z.infer<typeof movieSchema>, posterBaseUrl: string): FilmSearchResult {
  const yearText = movie.release_date?.match(/^\d{4}/)?.[0];
  return {
    id: String(movie.id),
    title: movie.title,
    year: yearText ? Number(yearText) : undefined,
    posterUrl: movie.poster_path ? `${posterBaseUrl}${movie.poster_path}` : undefined,
  };
}

/** Counts bytes as they arrive, because a chunked response declares no length. */
async function readPosterBytes(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const buffer = new Uint8Array(MAX_POSTER_BYTE_COUNT);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > MAX_POSTER_BYTE_COUNT) {
      await reader.cancel();
      throw new Error(`Poster response exceeds ${MAX_POSTER_BYTE_COUNT} bytes`);
    }
    buffer.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return buffer.slice(0, byteCount);
}
