import type { Photo } from '@carnation/contract';
import { Image, type ImageProps } from 'expo-image';
import { memo, type ReactElement } from 'react';

interface RemotePhotoProps extends Pick<ImageProps, 'cachePolicy' | 'contentFit' | 'style'> {
  photo: Photo;
  size?: 'thumbnail' | 'full';
  /** The accessible description. Without it, the photo is decorative. */
  label?: string;
}

export const RemotePhoto = memo(
  ({
    photo,
    size = 'full',
    label = '',
    cachePolicy = 'memory-disk',
    contentFit = 'cover',
    style,
  }: RemotePhotoProps): ReactElement => {
    // Signed URLs change, so they cannot be the cache key.
    const cacheKey = `${photo.id}-${size}-${photo.isBlurred ? 'blurred' : 'clear'}`;
    return (
      <Image
        source={{ uri: size === 'full' ? photo.url : photo.thumbnailUrl, cacheKey }}
        recyclingKey={cacheKey}
        cachePolicy={cachePolicy}
        placeholder={{ thumbhash: photo.thumbhash }}
        placeholderContentFit={contentFit}
        contentFit={contentFit}
        transition={150}
        accessible={label !== ''}
        accessibilityLabel={label}
        style={style}
      />
    );
  },
);
