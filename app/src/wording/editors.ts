import type { Words } from './words';

export const EDITOR_WORDS: Words<never> = {};
