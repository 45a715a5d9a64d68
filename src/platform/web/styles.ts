import type { CSSProperties } from 'react';

/** Covers the nearest positioned ancestor, which every React Native view is. */
export const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};
