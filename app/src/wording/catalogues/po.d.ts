// metro.config.js compiles a catalogue as it is bundled.
declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}
