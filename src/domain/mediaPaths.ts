import type { DirectoryPath, FilePath } from '../types/adapters/fileStore';
import type { Photo } from '../types/entities';
import type { Journal } from '../types/journal';

// A media path is what a record stores: a path relative to the journal's media directory.

export type MediaKind = 'photos' | 'avatars' | 'film-posters' | 'story-posters' | 'reels';

export const THUMBNAIL_DIRECTORY_NAME = 'thumbnails';

/** `fileId` must come from `createId`, never from user input or a server. */
export function buildMediaPath(kind: MediaKind, fileId: string): string {
  return `${kind}/${fileId}.${kind === 'reels' ? 'mp4' : 'jpg'}`;
}

/** Thumbnails are derived files: no record refers to them and backups omit them. */
export function getThumbnailMediaPath(photo: Pick<Photo, 'localUri'>): string {
  return `${THUMBNAIL_DIRECTORY_NAME}/${photo.localUri}`;
}

export function getMediaDirectory(journal: Pick<Journal, 'mediaDirectoryName'>): DirectoryPath {
  return `data/${journal.mediaDirectoryName}`;
}

export function resolveMediaPath(journal: Pick<Journal, 'mediaDirectoryName'>, mediaPath: string): FilePath {
  return `${getMediaDirectory(journal)}/${mediaPath}`;
}
