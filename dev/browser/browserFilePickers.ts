import { parse as parseExif } from 'exifr';

import type { FilePath } from '../../src/types/adapters/fileStore';
import type { PhotoPicker, PickedImage } from '../../src/types/adapters/media';
import type { DocumentPicker } from '../../src/types/adapters/system';
import type { BrowserFileStore } from './browserFileStore';
import { createId } from './createId';

interface ExifTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
}

/** Resolves to an empty array when the user cancels. */
function openFileChooser(attributes: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });

    function resolveSelection(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

async function copyToTempDirectory(files: BrowserFileStore, file: File): Promise<FilePath> {
  const path: FilePath = `temp/picked/${createId()}`;
  await files.writeBlob(path, file);
  return path;
}

/** Resolves to `undefined` for a file without readable EXIF data, which exifr reports by throwing. */
function readExifTags(file: File): Promise<ExifTags | undefined> {
  const options = { pick: ['DateTimeOriginal', 'OffsetTimeOriginal'], reviveValues: false };
  return parseExif(file, options).catch(() => undefined);
}

export function createBrowserPhotoPicker(files: BrowserFileStore): PhotoPicker {
  async function importImage(file: File): Promise<PickedImage> {
    const tags = await readExifTags(file);
    return {
      path: await copyToTempDirectory(files, file),
      exifDateTime: tags?.DateTimeOriginal,
      exifUtcOffset: tags?.OffsetTimeOriginal,
    };
  }

  return {
    async pickImages(selectionLimit) {
      const selectedFiles = await openFileChooser({ accept: 'image/*', multiple: selectionLimit > 1 });
      return Promise.all(selectedFiles.slice(0, selectionLimit).map(importImage));
    },
    takePendingImages: async () => [],
  };
}

export function createBrowserDocumentPicker(files: BrowserFileStore): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await openFileChooser({ accept: '', multiple: false });
      return file && copyToTempDirectory(files, file);
    },
  };
}
