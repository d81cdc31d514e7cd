import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePath, FileStore } from '../types/adapters/fileStore';
import type { DocumentPicker } from '../types/adapters/system';
import { copyFromUri, moveFromUri } from './fileLocations';

/** iOS returns a private copy, and Android the content URI of the user's own file. */
const transferDocument = Platform.OS === 'ios' ? moveFromUri : copyFromUri;

export function createDeviceDocumentPicker(files: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      // The library's own copy runs on the main thread, which a backup of several gigabytes would block.
      // There is no type filter, because document providers disagree on the MIME type of a zip archive.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const sourceUri = assets?.[0]?.uri;
      if (!sourceUri) {
        return undefined;
      }
      const path: FilePath = `temp/picked/${randomUUID()}`;
      try {
        await transferDocument(sourceUri, path);
      } catch (error) {
        await files.deleteFile(path);
        throw error;
      }
      return path;
    },
  };
}
