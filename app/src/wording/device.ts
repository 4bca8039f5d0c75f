import { plural, t } from '@lingui/core/macro';
import type { PhotoProblems } from '@/domain/photos';
import type { DeviceProblems } from '@/platform/problems';
import type { Words } from './words';

export const DEVICE_WORDS: Words<keyof DeviceProblems | keyof PhotoProblems> = {
  notAPicture: () => t`This file is not a picture that can be read here. Choose a JPEG or a PNG.`,
  photoTooLarge: ({ megabytes }) => t`This file is over ${megabytes} MB. Choose a smaller picture.`,
  photosLeftOut: ({ most }) =>
    plural(most, {
      one: 'A contact can have # photo, so the rest were left out.',
      other: 'A contact can have up to # photos, so the rest were left out.',
    }),
  photoLost: () =>
    t`Diary was closed while you were choosing, and the photo did not reach it. Choose or take it again.`,
  pickerStuck: () =>
    t`The phone still thinks that its photo picker is open. Save, close Diary fully, and open it again.`,
  cannotEncrypt: () => t`This build of the app cannot encrypt, so it opens nothing. Install a full build.`,
  calendarDenied: () => t`Diary may not use the calendar. Allow it in the phone's settings, then try again.`,
};
