import type { FilePath, FileStore } from '../../src/types/adapters/fileStore';
import type { ImageResizer, PhotoPicker, PickedImage, Sharing, ViewCapture } from '../../src/types/adapters/media';

type LibraryImage = Omit<PickedImage, 'path'>;

export interface FakePhotoPicker extends PhotoPicker {
  /** What the user selects each time the picker opens. */
  selectedImages: LibraryImage[];
  /** What the user selected before Android destroyed the activity. */
  pendingImages: LibraryImage[];
}

export function createFakePhotoPicker(files: FileStore): FakePhotoPicker {
  let copyCount = 0;

  async function copyFromLibrary(image: LibraryImage): Promise<PickedImage> {
    copyCount += 1;
    const path: FilePath = `temp/picked/${copyCount}.heic`;
    await files.writeFile(path, `image ${copyCount}`);
    return { ...image, path };
  }

  const picker: FakePhotoPicker = {
    selectedImages: [],
    pendingImages: [],
    pickImages: (selectionLimit) => Promise.all(picker.selectedImages.slice(0, selectionLimit).map(copyFromLibrary)),
    takePendingImages: () => Promise.all(picker.pendingImages.splice(0).map(copyFromLibrary)),
  };
  return picker;
}

/** Copies the bytes and reports a 4:3 image of the maximum size. */
export function createFakeImageResizer(files: FileStore): ImageResizer {
  return {
    async resizeToJpeg({ sourcePath, targetPath, maxSideLength }) {
      await files.copyFile(sourcePath, targetPath);
      return { width: maxSideLength, height: Math.round(maxSideLength * 0.75) };
    },
  };
}

/** Writes a stub file whose text is the format and size, such as `jpg 1080x1920`. */
export function createFakeViewCapture(files: FileStore): ViewCapture {
  return {
    captureView: (_view, { targetPath, format, width, height }) =>
      files.writeFile(targetPath, `${format} ${width}x${height}`),
  };
}

export interface FakeSharing extends Sharing {
  sharedFiles: { path: FilePath; mimeType: string }[];
  photoLibraryPaths: FilePath[];
  isPhotoLibraryAllowed: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    photoLibraryPaths: [],
    isPhotoLibraryAllowed: true,
    async shareFile(path, mimeType) {
      sharing.sharedFiles.push({ path, mimeType });
    },
    async saveToPhotoLibrary(path) {
      if (!sharing.isPhotoLibraryAllowed) {
        return 'denied';
      }
      sharing.photoLibraryPaths.push(path);
      return 'saved';
    },
  };
  return sharing;
}
