import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useMedia } from '../../contexts/MediaContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getThumbnailMediaPath } from '../../domain/mediaPaths';
import type { Photo } from '../../types/entities';
import { MediaImage } from './MediaImage';

interface PhotoThumbnailProps {
  photo: Photo;
  style?: StyleProp<ViewStyle>;
}

/** Shows a photo's thumbnail, and rebuilds it once when it is missing, as it is after an import. */
export function PhotoThumbnail({ photo, style }: PhotoThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { rebuildThumbnail } = useMedia();
  const [rebuiltPhotoId, setRebuiltPhotoId] = useState<string>();
  const isRebuilt = rebuiltPhotoId === photo.id;

  async function handleError(): Promise<void> {
    try {
      await rebuildThumbnail(photo);
      setRebuiltPhotoId(photo.id);
    } catch {
      // The photo's own file is missing too, so the placeholder stays.
    }
  }

  return (
    <MediaImage
      key={isRebuilt ? 'rebuilt' : 'stored'}
      mediaPath={getThumbnailMediaPath(photo)}
      onError={isRebuilt ? undefined : handleError}
      style={[{ backgroundColor: colors.border }, style]}
    />
  );
}
