import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface PhotoPreviewProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  uri: string;
  /** The accessible description. Without it, the photo is decorative. */
  label?: string;
}

/** A photo in a form or in the outbox. It is not cached, so that a discarded one leaves no copy. */
export function PhotoPreview({ uri, label = '', ...imageProps }: PhotoPreviewProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      accessible={label !== ''}
      accessibilityLabel={label}
      {...imageProps}
    />
  );
}
