import type { Page } from '@playwright/test';

interface StoredPhoto {
  width: number;
  height: number;
  hasExif: boolean;
}

/** Decodes every JPEG in the preview's file store, in path order. */
export function listStoredPhotos(page: Page): Promise<StoredPhoto[]> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('fondly-files'));
    const files: { blob: Blob }[] = await getResult(database.transaction('files').objectStore('files').getAll());
    const jpegs = files.map(({ blob }) => blob).filter((blob) => blob.type === 'image/jpeg');
    return Promise.all(
      jpegs.map(async (jpeg) => {
        const { width, height } = await createImageBitmap(jpeg);
        return { width, height, hasExif: (await jpeg.text()).includes('Exif') };
      }),
    );
  });
}
