export const FILM_REQUEST_TIMEOUT_MS = 8000;

export interface FilmSearchResult {
  id: string;
  title: string;
  year?: number;
  posterUrl?: string;
}

/** The film database answered with an error status. Any other rejection means that it was not reached. */
export class FilmRequestRefusedError extends Error {
  constructor(status: number) {
    super(`Film request failed with HTTP status ${status}`);
  }
}

export interface FilmSource {
  search(query: string, signal: AbortSignal): Promise<FilmSearchResult[]>;
  /** Returns the image at a result's `posterUrl`. */
  fetchPoster(url: string): Promise<Uint8Array>;
}

export interface NetworkState {
  /** Reads the operating system's connection state and sends no request. */
  isConnected(): Promise<boolean>;
}
