export type { ColorName, Tone } from './colors';
export * from './durations';
export * from './metrics';
export * from './typography';
export { usePalette } from './usePalette';
