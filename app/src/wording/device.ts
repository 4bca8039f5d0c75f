import type { Words } from './words';

export const DEVICE_WORDS: Words<never> = {};
