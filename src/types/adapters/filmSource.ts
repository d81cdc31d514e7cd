export interface FilmSearchResult {
  id: string;
  title: string;
  year?: number;
  posterUrl?: string;
}

export interface FilmSource {
  search(query: string, signal: AbortSignal): Promise<FilmSearchResult[]>;
  fetchPoster(url: string): Promise<Uint8Array>;
}

export interface NetworkState {
  /** Reads the operating system's connection state and sends no request. */
  isConnected(): Promise<boolean>;
}
