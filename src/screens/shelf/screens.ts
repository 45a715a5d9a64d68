// One chunk, so that a photo taken as the connection drops can still open its result.
export { ShelfResultScreen } from './result/ShelfResultScreen';
export { VisitShelfScreen } from './VisitShelfScreen';
