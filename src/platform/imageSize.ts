export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its longer side is at most `maxDimension`. */
export function limitImageSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
