import { createContext } from 'react';

/**
 * True inside a `SwipeRow` that is open or being dragged. A browser ends a mouse drag with a click
 * on the row, which the row has to ignore.
 */
export const SwipeContext = createContext(false);
