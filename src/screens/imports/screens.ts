export { ImportsScreen } from './history/ImportsScreen';
export { ImportScreen } from './ImportScreen';
