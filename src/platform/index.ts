export * from './interfaces/files';
export type * from './interfaces/location';
export type * from './interfaces/media';
export type * from './interfaces/platform';
export type * from './interfaces/storage';
export type * from './interfaces/system';
export type * from './interfaces/views';
export { PlatformProvider, usePlatform } from './PlatformContext';
