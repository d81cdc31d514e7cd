import type { FilePath, FileStore } from '../../src/types/adapters/fileStore';
import type { Sharing } from '../../src/types/adapters/media';
import { requestPermission } from './browserPermissions';

/** Sharing and saving to the photo library both download the file. */
export function createBrowserSharing(files: FileStore): Sharing {
  async function downloadFile(path: FilePath): Promise<void> {
    if (!(await files.getFileInfo(path))) {
      throw new Error(`No file exists at path ${path}`);
    }
    const link = document.createElement('a');
    link.href = files.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  return {
    shareFile: downloadFile,
    async saveToPhotoLibrary(path) {
      if ((await requestPermission('photoLibraryPermission')) !== 'granted') {
        return 'denied';
      }
      await downloadFile(path);
      return 'saved';
    },
  };
}
