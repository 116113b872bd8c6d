interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, to whole pixels with neither side above `maxDimension`. */
export function scaleToFit(size: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
